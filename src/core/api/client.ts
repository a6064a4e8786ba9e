import { create as createAxios, type CreateAxiosDefaults } from 'axios';

import type { IsoDay } from '@/lib/days';

import {
  changesSchema,
  schoolStrikeListSchema,
  strikeListSchema,
  type Changes,
  type SchoolStrikeList,
  type StrikeList,
} from './schemas';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Each method rejects on a network error, a timeout, an HTTP error or an invalid body. */
export interface ApiClient {
  getStrikes(): Promise<StrikeList>;
  getSchoolStrikes(since: IsoDay): Promise<SchoolStrikeList>;
  getChanges(since: number): Promise<Changes>;
}

export function createApiClient(
  config: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>,
): ApiClient {
  const http = createAxios({ ...config, timeout: REQUEST_TIMEOUT_MS });

  async function getBody(path: string, since?: string | number): Promise<unknown> {
    const response = await http.get(path, { params: { since } });
    return response.data;
  }

  return {
    getStrikes: async () => strikeListSchema.parse(await getBody('/strikes')),
    getSchoolStrikes: async (since) =>
      schoolStrikeListSchema.parse(await getBody('/schools', since)),
    getChanges: async (since) => changesSchema.parse(await getBody('/changes', since)),
  };
}
