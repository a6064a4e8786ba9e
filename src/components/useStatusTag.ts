import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getNoWindowReason } from '@/core/copy/entries';
import { useStores } from '@/core/hooks';
import type { Entry } from '@/core/strikes/entries';
import { getLiveStatus, type LiveStatus } from '@/core/strikes/liveStatus';

import type { TagProps } from './Tag';

const LIVE_STATUS_LOOKS: Record<LiveStatus['kind'], Omit<TagProps, 'label'>> = {
  happening: { tone: 'danger', hasDot: true },
  later: { tone: 'warning' },
  ended: { tone: 'neutral' },
  cancelled: { tone: 'success' },
  removed: { tone: 'success', isOutlined: true },
};

/** Returns an entry's status chip. The minute tick re-renders the caller only when it changes. */
export function useStatusTag(entry: Entry): TagProps | null {
  const status = useStore(
    useStores().session,
    useShallow(({ now }) => getLiveStatus(entry, now)),
  );
  if (status) return { label: status.label, ...LIVE_STATUS_LOOKS[status.kind] };
  const reason = getNoWindowReason(entry);
  return reason && { label: reason.tag, isOutlined: true };
}
