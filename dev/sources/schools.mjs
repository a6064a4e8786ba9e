// The public-sector strike dashboard's API.
//
// A school strike is `{ day, title }`, optionally with `staff`, `unions` and `isCancelled`.
import { createHash } from 'node:crypto';

import { formatDay } from './days.mjs';

const MAX_PAGE_SIZE = 50;
const DEFAULT_STAFF = 'Personale docente, educativo e ATA delle scuole statali';

function deriveUuid(text) {
  const digest = createHash('md5').update(text).digest('hex');
  return digest.replace(/(.{8})(.{4})(.{4})(.{4})(.{12})/, '$1-$2-$3-$4-$5');
}

function toRecord({ day, title, staff = DEFAULT_STAFF, unions = ['COBAS SCUOLA'], isCancelled }) {
  return {
    id: deriveUuid(`${day} ${title} ${unions}`),
    denominazioneSciopero: `${title} del ${formatDay(day, 'd MMMM yyyy')}`,
    statoSciopero: { descrizione: isCancelled ? 'REVOCATO' : 'PUBBLICATO' },
    dateSciopero: [
      { data: Date.parse(day), sigleSindacaliCheIndicono: unions, soggettiCoinvolti: staff },
    ],
  };
}

/** Returns the page that `query` selects, newest first. */
export function selectSchoolsPage(schoolStrikes, query) {
  const pageSize = Math.min(Number(query.get('pageSize')), MAX_PAGE_SIZE);
  const offset = (Number(query.get('pageNumber')) - 1) * pageSize;
  return schoolStrikes
    .toSorted((first, second) => second.day.localeCompare(first.day))
    .slice(offset, offset + pageSize)
    .map(toRecord);
}
