import { useState } from 'react';

import { AnswerFlaps, getFlapAnswer } from '@/components/AnswerFlaps';
import { PanelHeading, PanelSection } from '@/components/BoardPanel';
import { TextButton } from '@/components/Button';
import { OfficialListLink } from '@/components/SourceFooter';
import { Text } from '@/components/Text';
import { LOADING_SENTENCE } from '@/core/copy/source';
import { useNow } from '@/core/hooks';
import type { DayStatus } from '@/core/strikes/dayStatus';
import { formatDay } from '@/lib/days';

import { formatDaySentence, type BoardContext } from './boardText';
import { TileEntry } from './TileEntry';
import { TodayTimeline } from './TodayTimeline';

const COLLAPSED_ENTRY_COUNT = 3;

function DaySentence({ status, context }: { status: DayStatus; context: BoardContext }) {
  return <Text>{formatDaySentence(status, context, useNow())}</Text>;
}

interface Props {
  name: 'Today' | 'Tomorrow';
  status: DayStatus;
  context: BoardContext;
  isLoading: boolean;
  /** The tile above already explains why the data is unavailable. */
  isExplainedAbove?: boolean;
}

export function DayTile({ name, status, context, isLoading, isExplainedAbove = false }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const answer = getFlapAnswer(status.answer, isLoading);
  const isToday = name === 'Today';
  const entries = isExpanded ? status.entries : status.entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const remainingCount = status.entries.length - entries.length;

  function renderSummary() {
    if (answer === 'loading') return <Text color="textMuted">{LOADING_SENTENCE}</Text>;
    if (answer === 'unavailable' && isExplainedAbove) {
      return <OfficialListLink snapshot={context.snapshot} />;
    }
    return <DaySentence status={status} context={context} />;
  }

  return (
    <PanelSection>
      <PanelHeading title={name} detail={formatDay(status.day)} />
      <AnswerFlaps subject={name} answer={answer} />
      {renderSummary()}
      {entries.map((entry) => (
        <TileEntry
          key={entry.id}
          entry={entry}
          day={status.day}
          isToday={isToday}
          place={context.area}
        />
      ))}
      {remainingCount > 0 && (
        <TextButton label={`Show ${remainingCount} more`} onPress={() => setIsExpanded(true)} />
      )}
      {isToday && answer === 'strike' && <TodayTimeline status={status} place={context.area} />}
    </PanelSection>
  );
}
