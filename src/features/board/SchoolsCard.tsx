import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { TURNOUT_SENTENCE } from '@/core/schools';
import { useSchools } from '@/core/useSchools';

export function SchoolsCard() {
  const { answer, headline, checkedLabel, listStatus } = useSchools();
  const isLoading = answer === 'unavailable' && listStatus.isLoading;
  return (
    <RowCard>
      <Row
        icon="school"
        color={answer === 'strike' ? 'danger' : 'text'}
        title={isLoading ? 'Checking school strikes…' : headline}
        subtitle={`${TURNOUT_SENTENCE} Public-sector dashboard, ${checkedLabel}.`}
        onPress={() => router.push('/schools')}
      />
    </RowCard>
  );
}
