// Stands in for both official sources, in their formats.
import { createJsonResponse, startHttpServer } from '../scripts/lib/http.mjs';
import { renderMinistryPage } from './ministry.mjs';
import { selectSchoolsPage } from './schools.mjs';

const MINISTRY_PATH = '/scioperi';
const SCHOOLS_PATH = '/api/Public/Scioperi/Pubblicati';

function getResponse({ pathname, searchParams }, { listDay, rows, schoolStrikes }) {
  if (pathname === MINISTRY_PATH) {
    const body = renderMinistryPage(rows, listDay, searchParams);
    return { contentType: 'text/html; charset=utf-8', body };
  }
  if (pathname !== SCHOOLS_PATH) return { status: 404 };
  if (!searchParams.has('pageNumber') || !searchParams.has('pageSize')) return { status: 400 };
  return createJsonResponse(selectSchoolsPage(schoolStrikes, searchParams));
}

/**
 * `getContent` returns `{ listDay, rows, schoolStrikes }` for each request: rows as in
 * ministry.mjs, school strikes as in schools.mjs. Resolves to the server's two settings.
 */
export async function startSources(getContent) {
  const server = await startHttpServer((url) => getResponse(url, getContent()));
  return { MINISTRY_URL: server.url + MINISTRY_PATH, SCHOOLS_URL: server.url + SCHOOLS_PATH };
}
