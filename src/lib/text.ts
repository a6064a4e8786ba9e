/** Folds case, accents, punctuation and spacing, so that "Forlì-Cesena" equals "forli cesena". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Whether `query` matches one of `names` from the start of any of its words. */
export function matchesQuery(names: readonly string[], query: string): boolean {
  const foldedQuery = foldText(query);
  return names.some((name) => {
    const words = name.split(/[\s'’-]/).map(foldText);
    return words.some((_, index) => words.slice(index).join('').startsWith(foldedQuery));
  });
}

/** Moves first the items with a name that starts with `query`: Rome before Emilia-Romagna. */
export function rankByQuery<Item extends { names: readonly string[] }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const foldedQuery = foldText(query);
  const getRank = ({ names }: Item) =>
    names.some((name) => foldText(name).startsWith(foldedQuery)) ? 0 : 1;
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Replaces control and bidirectional-override characters, which can reorder or hide text. */
export function replaceControlCharacters(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]+/g, ' ');
}

/** "a", "a and b" or "a, b and c" */
export function joinWords(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Like `joinWords`, but ends in "and 3 more" when several words follow the first `maxCount`. */
export function joinFirstWords(words: readonly string[], maxCount: number): string {
  if (words.length <= maxCount + 1) return joinWords(words);
  return joinWords([...words.slice(0, maxCount), `${words.length - maxCount} more`]);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalize(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** "1 strike" or "3 strikes" */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that have text with a middle dot. */
export function joinDetails(parts: readonly (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
