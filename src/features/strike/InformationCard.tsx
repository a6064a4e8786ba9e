import { RowCard, SectionTitle } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { LinkRow, Row } from '@/components/Row';

export interface InformationRow {
  icon: IconName;
  title: string;
  subtitle?: string;
  url?: string;
}

export function InformationCard({ title, rows }: { title?: string; rows: InformationRow[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      {title && <SectionTitle>{title}</SectionTitle>}
      <RowCard>
        {rows.map(({ url, ...row }, index) =>
          url ? <LinkRow key={index} url={url} {...row} /> : <Row key={index} {...row} />,
        )}
      </RowCard>
    </>
  );
}
