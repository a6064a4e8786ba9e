import type { StoreApi } from 'zustand/vanilla';

import type { Snapshot } from '@/core/api/schemas';
import type { CachedList } from '@/core/strikes/freshness';

/**
 * Returns a function that downloads a list into `store` and resolves to whether it succeeded.
 * A failure keeps the cached list, and the outcome of a request is dropped after a later one's.
 */
export function createListFetcher<List extends { snapshot: Snapshot }>(
  store: StoreApi<CachedList<List>>,
  requestList: () => Promise<List>,
): () => Promise<boolean> {
  let lastStartedIndex = 0;
  let lastAppliedIndex = 0;

  return async () => {
    const requestIndex = ++lastStartedIndex;
    const list = await requestList().catch(() => null);
    // A server that has never read its source has no list, which must not erase the cached one.
    const hasList = list !== null && list.snapshot.listDate !== null;
    if (requestIndex > lastAppliedIndex) {
      lastAppliedIndex = requestIndex;
      store.setState(hasList ? { list, hasRequestFailed: false } : { hasRequestFailed: true });
    }
    return hasList;
  };
}
