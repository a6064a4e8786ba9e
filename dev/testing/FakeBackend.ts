import { AxiosError, type AxiosAdapter } from 'axios';

import type { ApiStrike, Changes, SchoolStrike, Snapshot } from '@/core/api/schemas';

import { buildSchoolList, buildStrikeList } from '../fixtures/builders';

export type Fault = 'offline' | 'timeout' | 'serverError' | 'emptyBody' | 'malformedBody' | 'hang';

type ChangeIds = Partial<Omit<Changes, 'cursor'>>;

/** Answers the real API client's requests from memory, as an axios adapter. */
export class FakeBackend {
  strikes: ApiStrike[] = [];
  schoolStrikes: SchoolStrike[] = [];
  snapshot: Partial<Snapshot> = {};
  fault: Fault | null = null;
  /** Limits `fault` to one path. */
  faultPath: string | null = null;
  readonly requestedPaths: string[] = [];
  private readonly changeLog: ChangeIds[] = [];

  /** Replaces the list and logs `changes`, as a refresh on the server does. */
  publish(strikes: ApiStrike[], changes: ChangeIds): void {
    this.strikes = strikes;
    this.changeLog.push(changes);
  }

  private getBody(path: string, since: number): unknown {
    const cursor = this.changeLog.length;
    if (path === '/strikes') return { ...buildStrikeList(this.strikes, this.snapshot), cursor };
    if (path === '/schools') return buildSchoolList(this.schoolStrikes, this.snapshot);
    const listIds = (kind: keyof ChangeIds) =>
      this.changeLog.slice(since).flatMap((changes) => changes[kind] ?? []);
    return {
      cursor,
      new: listIds('new'),
      updated: listIds('updated'),
      cancelled: listIds('cancelled'),
      removed: listIds('removed'),
    };
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const path = config.url ?? '';
    this.requestedPaths.push(path);
    const data = JSON.stringify(this.getBody(path, config.params.since));
    const response = { data, status: 200, statusText: 'OK', headers: {}, config };
    switch ((this.faultPath ?? path) === path ? this.fault : null) {
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'timeout':
        throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED);
      case 'serverError':
        throw new AxiosError('Request failed with status code 500', AxiosError.ERR_BAD_RESPONSE);
      case 'emptyBody':
        return { ...response, data: '' };
      case 'malformedBody':
        return { ...response, data: data.slice(0, -10) };
      case 'hang':
        return new Promise(() => {});
      case null:
        return response;
    }
  };
}
