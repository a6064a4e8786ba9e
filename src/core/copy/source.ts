import type { Snapshot } from '@/core/api/schemas';
import { formatNumericDay } from '@/lib/days';

export interface SourceCredit {
  name: string;
  url: string;
}

/** Credited until a downloaded snapshot supplies the name and address. */
export const TRANSPORT_SOURCE: SourceCredit = {
  name: 'Ministry of Infrastructure and Transport',
  url: 'https://scioperi.mit.gov.it/scioperi',
};

export const TRANSPORT_LICENCE: SourceCredit = {
  name: 'CC BY 3.0 IT',
  url: 'https://creativecommons.org/licenses/by/3.0/it/',
};

export const SCHOOLS_SOURCE: SourceCredit = {
  name: 'Department of Public Administration',
  url: 'https://crusc-gepas.perlapa.gov.it/home',
};

export const INDEPENDENCE_STATEMENT =
  'Not run by, and not representing, any ministry or government body.';

export const DISCLAIMER = 'Strikes can change: check the official source and your operator.';

export const LOADING_SENTENCE = 'Checking the official list…';

export function getSourceCredit(snapshot: Snapshot | null, fallback: SourceCredit): SourceCredit {
  return snapshot ? { name: snapshot.sourceName, url: snapshot.sourceUrl } : fallback;
}

/** "Source: Ministry of Infrastructure and Transport, list of 14/01." */
export function formatSourceLine(snapshot: Snapshot | null, fallback = TRANSPORT_SOURCE): string {
  const { name } = getSourceCredit(snapshot, fallback);
  if (!snapshot?.listDate) return `Source: ${name}.`;
  return `Source: ${name}, list of ${formatNumericDay(snapshot.listDate)}.`;
}

export function formatUnavailableSentence(snapshot: Snapshot | null): string {
  if (!snapshot?.listDate) return 'We couldn’t download the official list, so we can’t say.';
  const listDate = formatNumericDay(snapshot.listDate);
  return `We couldn’t update the list, so we can’t say. The last one is from ${listDate}.`;
}

/** Joins the paragraphs of a message and ends it with the source, list date and link. */
export function formatSharedText(
  paragraphs: readonly string[],
  snapshot: Snapshot | null,
  isFresh: boolean,
): string {
  const credit = [
    ...(isFresh ? [] : ['The list could not be updated, so this may be out of date.']),
    formatSourceLine(snapshot),
    getSourceCredit(snapshot, TRANSPORT_SOURCE).url,
    'Times are Italian time. Strikes can change: check with your operator. Sent from Paletta.',
  ];
  return [...paragraphs, credit.join('\n')].join('\n\n');
}
