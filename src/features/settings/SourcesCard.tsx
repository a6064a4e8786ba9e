import { RowCard } from '@/components/Card';
import { LinkRow } from '@/components/Row';
import { getSourceCredit, TRANSPORT_LICENCE, TRANSPORT_SOURCE } from '@/core/copy/source';
import { useStrikeList } from '@/core/hooks';
import { useSchools } from '@/core/useSchools';
import { formatNumericDay } from '@/lib/days';

export function SourcesCard() {
  const { snapshot } = useStrikeList();
  const schools = useSchools();
  const transport = getSourceCredit(snapshot, TRANSPORT_SOURCE);
  const licence = snapshot?.licence ?? TRANSPORT_LICENCE;
  const listDate = snapshot?.listDate;
  const listLabel = listDate ? `list of ${formatNumericDay(listDate)}` : 'not downloaded yet';
  return (
    <RowCard>
      <LinkRow
        icon="train"
        title="Transport strikes"
        subtitle={`${transport.name}, ${listLabel}`}
        url={transport.url}
      />
      <LinkRow
        icon="creative-commons"
        title={`Licence: ${licence.name}`}
        subtitle="Paletta processes the ministry’s list and summarises it in English"
        url={licence.url}
      />
      <LinkRow
        icon="school"
        title="School strikes"
        subtitle={`${schools.source.name}, ${schools.checkedLabel}`}
        url={schools.source.url}
      />
    </RowCard>
  );
}
