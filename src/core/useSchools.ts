import { useMemo } from 'react';
import { useStore } from 'zustand';

import { formatNumericDay } from '@/lib/days';

import { getSourceCredit, SCHOOLS_SOURCE } from './copy/source';
import { ALL_ITALY, type Place } from './geography';
import { useListStatus, useSelectedArea, useStores, useToday } from './hooks';
import { listSchoolDays, summarizeSchoolDays } from './schools';

const WHOLE_COUNTRY: Place = { region: ALL_ITALY, province: null };

export function useSchools() {
  const cache = useStore(useStores().schools);
  const listStatus = useListStatus(cache);
  const place = useSelectedArea() ?? WHOLE_COUNTRY;
  const today = useToday();
  const days = useMemo(
    () => listSchoolDays(cache.list?.strikes ?? [], place, today),
    [cache.list, place, today],
  );
  const listDate = listStatus.snapshot?.listDate;
  return {
    days,
    listStatus,
    ...summarizeSchoolDays(days, today, listStatus.isFresh),
    source: getSourceCredit(listStatus.snapshot, SCHOOLS_SOURCE),
    checkedLabel: listDate ? `checked ${formatNumericDay(listDate)}` : 'not downloaded yet',
  };
}
