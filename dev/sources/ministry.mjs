// The ministry's list page.
//
// A row is `{ day, sector, staff, hours }`, optionally with `endDay`, `unions`, `relevance`, `note`,
// `region`, `province` and `isCancelled`. Text values are Italian, as the ministry types them.
import { addDays, formatDay } from './days.mjs';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const NOTICE_DAY_COUNT = 30;
const DATE_FORMAT = 'dd/MM/yyyy';
const CANCELLED_STATUS = 'Revocato (include le azioni di revoca, sospensione e differimento)';
const COLUMNS = ['inizio', 'fine', 'sindacato', 'settore', 'categoria', 'modalita', 'rilevanza'];

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The server pairs edited rows by their received time, so it differs between rows of one day. */
function getReceivedTime({ staff, unions = '' }) {
  const checksum = [...(staff + unions)].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1439,
    0,
  );
  return new Date(checksum * 60_000).toISOString().slice(11, 16);
}

function getAttributes(row) {
  const noticeDate = formatDay(addDays(row.day, -NOTICE_DAY_COUNT), DATE_FORMAT);
  return {
    inizio: formatDay(row.day, DATE_FORMAT),
    fine: formatDay(row.endDay ?? row.day, DATE_FORMAT),
    sindacato: row.unions ?? 'FILT-CGIL/FIT-CISL',
    settore: row.sector,
    categoria: row.staff,
    modalita: row.hours,
    rilevanza: row.relevance ?? (row.province ? 'Locale' : row.region ? 'Regionale' : 'Nazionale'),
    proclamazione: noticeDate,
    ricezione: `${noticeDate} ${getReceivedTime(row)}`,
    note: row.note ?? '',
    stato: row.isCancelled ? CANCELLED_STATUS : 'In Programma',
    regione: row.region ?? 'Italia',
    provincia: row.province ?? 'Tutte',
  };
}

function renderRow(row) {
  const values = getAttributes(row);
  const attributes = Object.keys(values).map((key) => `data-${key}="${escapeHtml(values[key])}"`);
  const cells = COLUMNS.map((key) => `<td>${escapeHtml(values[key])}</td>`);
  return `<tr ${attributes.join(' ')}>${cells.join('')}</tr>`;
}

function renderFooter({ offset, endOffset, rowCount, nextQuery }) {
  if (offset === 0 && endOffset === rowCount) return '';
  const range = `<span>${offset + 1}</span> to <span>${endOffset}</span>`;
  const link = `<a href="?${escapeHtml(nextQuery.toString())}" rel="next">»</a>`;
  return `<p>Showing ${range} of <span>${rowCount}</span> results</p>
${endOffset < rowCount ? link : ''}`;
}

/** Renders the page that `query` selects from the `rows` that have not ended by `listDay`. */
export function renderMinistryPage(rows, listDay, query) {
  const listedRows = rows
    .filter((row) => (row.endDay ?? row.day) >= listDay)
    .filter((row) => query.get('stato') === 'all' || !row.isCancelled);
  const pageNumber = Number(query.get('page')) || 1;
  const pageSize = Math.min(Number(query.get('per_page')) || DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);
  const offset = (pageNumber - 1) * pageSize;
  const pageRows = listedRows.slice(offset, offset + pageSize);
  const footer = renderFooter({
    offset,
    endOffset: offset + pageRows.length,
    rowCount: listedRows.length,
    nextQuery: new URLSearchParams({ ...Object.fromEntries(query), page: pageNumber + 1 }),
  });
  return `<!DOCTYPE html>
<html lang="it"><body><main>
<h4>Prospetto degli scioperi dei trasporti aggiornato alla data: ${formatDay(listDay, DATE_FORMAT)}</h4>
<table>
<thead><tr>${COLUMNS.map((key) => `<th>${key}</th>`).join('')}</tr></thead>
<tbody>
${pageRows.map(renderRow).join('\n') || '<tr><td>Nessuno sciopero trovato.</td></tr>'}
</tbody>
</table>
${footer}
</main></body></html>`;
}
