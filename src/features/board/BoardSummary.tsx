import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { BoardPanel, PanelDivider } from '@/components/BoardPanel';
import { SectionTitle } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListStatusBanner } from '@/components/ListStatusBanner';
import { screenStyles } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { TimeZoneNote } from '@/components/TimeZoneNote';
import type { ListStatus } from '@/core/hooks';
import { formatNumericDay } from '@/lib/days';
import { formatCount, joinDetails } from '@/lib/text';

import { BoardAd } from './BoardAd';
import type { BoardContext } from './boardText';
import { DayTile } from './DayTile';
import type { Board } from './deriveBoard';
import { SchoolsCard } from './SchoolsCard';
import { WeekCard } from './WeekCard';

function EmptySchedule({ status }: { status: ListStatus }) {
  if (status.isLoading) return <SkeletonRows />;
  return status.isFresh ? (
    <EmptyState
      icon="calendar-check-outline"
      title="Nothing scheduled"
      message="Strikes are normally listed at least 10 days ahead. Pull down to check again."
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title="No up-to-date list"
      message="Check your connection and pull down to try again, or open the official list."
    />
  );
}

interface Props {
  board: Board;
  context: BoardContext;
  status: ListStatus;
  showsHidden: boolean;
  onToggleHidden: () => void;
}

/** Everything above the scheduled rows. */
export function BoardSummary({ board, context, status, showsHidden, onToggleHidden }: Props) {
  const { isLoading, isFresh, snapshot } = status;
  const hiddenCount = formatCount(board.hidden.length, 'strike');
  const listAge = !isFresh && snapshot?.listDate && `as of ${formatNumericDay(snapshot.listDate)}`;
  return (
    <View style={screenStyles.stack}>
      <ListStatusBanner status={status} />
      <TimeZoneNote />
      <BoardPanel>
        <DayTile name="Today" status={board.today} context={context} isLoading={isLoading} />
        <PanelDivider />
        <DayTile
          name="Tomorrow"
          status={board.tomorrow}
          context={context}
          isLoading={isLoading}
          isExplainedAbove={board.today.answer === 'unavailable'}
        />
      </BoardPanel>
      {board.hidden.length > 0 && (
        <Banner
          tone="neutral"
          icon={showsHidden ? 'eye-outline' : 'eye-off-outline'}
          message={`${hiddenCount} ${showsHidden ? 'shown' : 'hidden'} at companies you don’t follow`}
          action={{ label: showsHidden ? 'Hide' : 'Show', onPress: onToggleHidden }}
        />
      )}
      {snapshot && <WeekCard week={board.week} />}
      <SchoolsCard />
      <BoardAd />
      <SectionTitle>{joinDetails(['Scheduled', listAge])}</SectionTitle>
      {board.scheduled.length === 0 && <EmptySchedule status={status} />}
    </View>
  );
}
