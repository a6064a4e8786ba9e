import { startTemporaryBackend } from '../scripts/lib/backend.mjs';
import { FIXED_CONTENT } from '../sources/fixedContent.mjs';

const listsByContent = new Map();

async function importContent(content) {
  const backend = await startTemporaryBackend({ ...FIXED_CONTENT, ...content });
  const [strikeList, schoolList] = await Promise.all(
    ['strikes', 'schools'].map(async (name) => (await fetch(`${backend.url}/${name}`)).json()),
  );
  await backend.stop();
  return { strikeList, schoolList };
}

/** Resolves to the real server's responses for FIXED_CONTENT with the fields of `content`. */
export function loadLists(content) {
  if (!listsByContent.has(content)) listsByContent.set(content, importContent(content));
  return listsByContent.get(content);
}

/** Returns a copy of `lists` as if the server had fetched both sources on the morning of `day`. */
export function redateLists(lists, day) {
  const copy = structuredClone(lists);
  for (const { snapshot } of Object.values(copy)) {
    Object.assign(snapshot, { listDate: day, fetchedAt: `${day}T04:30:00+00:00` });
  }
  return copy;
}
