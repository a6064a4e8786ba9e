import type { IconName } from '@/components/Icon';
import { formatBand } from '@/core/copy/guarantees';
import { getMainWindows } from '@/core/copy/hours';
import {
  getDayGuarantees,
  getGuaranteeKey,
  isItaloStrike,
  isLocalTransitWindow,
  isMainLineWindow,
  type Guarantee,
} from '@/core/guarantees/guarantees';
import { ITALO_URL, TRENITALIA_GUARANTEES_URL } from '@/core/guarantees/links';
import type { Entry } from '@/core/strikes/entries';
import { listWindowDays } from '@/core/strikes/windows';
import { getUnique, groupBy } from '@/lib/collections';
import { formatWeekday, type IsoDay } from '@/lib/days';
import { joinWords, uncapitalize } from '@/lib/text';

import type { StrikeDetail } from './findStrikeDetail';
import type { InformationRow } from './InformationCard';

const ASK_OPERATOR_ROW: InformationRow = {
  icon: 'shield-outline',
  title: 'Ask your operator',
  subtitle: 'Each operator has its own guaranteed hours, and we don’t have them for this service.',
};

function createGuaranteeRow(guarantee: Guarantee, days: readonly IsoDay[]): InformationRow {
  const { kind, operator, service, sourceName, url } = guarantee;
  const bands = joinWords(guarantee.bands.map(formatBand));
  const source = operator?.isPressReported
    ? 'As reported by the press, not by the operator.'
    : `Source: ${sourceName}.`;
  const hours = {
    rail: `Guaranteed ${bands} on ${joinWords(getUnique(days.map(formatWeekday)))}, for the trains on the operator’s list.`,
    flight: `Departures scheduled ${bands} are protected.`,
    local: `Usually run ${bands}.`,
  };
  return {
    icon: 'shield-check',
    title: operator ? `${operator.name} ${uncapitalize(service)}` : service,
    subtitle: [hours[kind], operator?.note, source].filter(Boolean).join(' '),
    url,
  };
}

function listLongDistanceRows({ notices }: Entry): InformationRow[] {
  const strikes = notices
    .filter(({ strike, windows }) => windows.some((window) => isMainLineWindow(strike, window)))
    .map(({ strike }) => strike);
  // Trenord runs only regional trains.
  const hasTrenitalia = strikes.some(
    (strike) => !isItaloStrike(strike) && strike.company !== 'Trenord',
  );
  const hasItalo = strikes.some(
    ({ company, companies }) =>
      company === null || company === 'RFI' || companies.includes('Italo'),
  );
  const icon: IconName = 'format-list-checks';
  return [
    hasTrenitalia && {
      icon,
      title: 'Frecce and Intercity',
      subtitle: 'Only the trains on Trenitalia’s list are guaranteed.',
      url: TRENITALIA_GUARANTEES_URL,
    },
    hasItalo && {
      icon,
      title: 'Italo',
      subtitle: 'Italo publishes a list of guaranteed trains for each strike.',
      url: ITALO_URL,
    },
  ].filter((row) => row !== false);
}

export function listEntryGuarantees({ entry, places }: StrikeDetail) {
  const dayGuarantees = listWindowDays(entry.windows).flatMap((day) =>
    getDayGuarantees(entry.notices, day, places).map((guarantee) => ({ day, guarantee })),
  );
  return [...groupBy(dayGuarantees, ({ guarantee }) => getGuaranteeKey(guarantee)).values()].map(
    (matches) => ({ guarantee: matches[0].guarantee, days: matches.map(({ day }) => day) }),
  );
}

export function listGuaranteeRows(detail: StrikeDetail): InformationRow[] {
  const guarantees = listEntryGuarantees(detail);
  const listRows = (kind: Guarantee['kind']) =>
    guarantees
      .filter(({ guarantee }) => guarantee.kind === kind)
      .map(({ guarantee, days }) => createGuaranteeRow(guarantee, days));
  const rows = [
    ...listRows('rail'),
    ...listLongDistanceRows(detail.entry),
    ...listRows('local'),
    ...listRows('flight'),
  ];
  const lacksLocalBands =
    listRows('local').length === 0 &&
    detail.entry.notices.some(({ strike, windows }) =>
      getMainWindows(windows).some((window) => isLocalTransitWindow(strike, window)),
    );
  const stopsPassengers = detail.entry.windows.some(({ sector }) => sector !== 'freight');
  const needsAskOperator = lacksLocalBands || (stopsPassengers && rows.length === 0);
  return needsAskOperator ? [...rows, ASK_OPERATOR_ROW] : rows;
}
