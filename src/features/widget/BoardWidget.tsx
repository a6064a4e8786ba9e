/**
 * The Android widget. react-native-android-widget calls these components as plain functions, so
 * they use no hooks or fragments and never return null. Sizes are in dp.
 */
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { FlexWidget, IconWidget } from 'react-native-android-widget';

import type { WidgetEntry } from '@/core/services/types';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { boardColors, radius, spacing } from '@/theme/tokens';

import { WidgetFlaps } from './WidgetFlaps';
import { getWidgetColor, WidgetText } from './WidgetText';

const BOARD_URL = 'paletta:///';
const MIN_MEDIUM_WIDTH = 250;
/** Below this height, the flaps take the space of the area's name. */
const MIN_AREA_LABEL_HEIGHT = 110;
/** The next strike's height with two lines each for its title and hours. */
const MIN_WRAPPING_HEIGHT = 128;
/** Includes the font padding that Android adds to a line of 12 dp Inter. */
const LINE_HEIGHT = 17;

const STATUS_LABELS = { strike: 'Strike', noStrike: 'No strike', unavailable: 'Data unavailable' };

function formatAccessibilityLabel(entry: WidgetEntry): string {
  if (entry.status === 'locked') return `Paletta. ${entry.footer}`;
  const { areaLabel, dayLabel, status, nextStrike, nextStrikePlaceholder, footer } = entry;
  const nextStrikeText = nextStrike
    ? `${nextStrike.dayLabel}, ${nextStrike.title}, ${nextStrike.hours}`
    : nextStrikePlaceholder;
  return [areaLabel, dayLabel, STATUS_LABELS[status], `Next strike: ${nextStrikeText}`, footer]
    .filter(Boolean)
    .join('. ');
}

interface ContentProps {
  entry: WidgetEntry;
  width: number;
  height: number;
}

function TodayColumn(props: ContentProps & { hasNextStrikeLine: boolean }) {
  const { entry, width, height, hasNextStrikeLine } = props;
  const hasAreaLabel = height >= MIN_AREA_LABEL_HEIGHT || !hasNextStrikeLine;
  const lineCount = 2 + Number(hasAreaLabel) + Number(hasNextStrikeLine);
  const flapsHeight = height - lineCount * LINE_HEIGHT - spacing.sm;

  return (
    <FlexWidget style={{ width, height, justifyContent: 'space-between' }}>
      <FlexWidget>
        {hasAreaLabel && <WidgetText variant="overline" color="accent" text={entry.areaLabel} />}
        <WidgetText variant="overline" text={entry.dayLabel} />
      </FlexWidget>
      <WidgetFlaps status={entry.status} width={width} maxHeight={flapsHeight} />
      <FlexWidget>
        {hasNextStrikeLine && (
          <WidgetText
            color={entry.nextStrike ? 'danger' : 'textMuted'}
            text={`Next: ${entry.nextStrike?.dayLabel ?? entry.nextStrikePlaceholder}`}
          />
        )}
        <WidgetText text={entry.footer} />
      </FlexWidget>
    </FlexWidget>
  );
}

function NextStrikeColumn({ entry, width, height }: ContentProps) {
  const { nextStrike, nextStrikePlaceholder } = entry;
  const isCompact = height < MIN_WRAPPING_HEIGHT;
  const flexGap = isCompact ? 0 : 2;
  const maxLines = isCompact ? 1 : 2;

  return (
    <FlexWidget style={{ width, flexGap }}>
      <WidgetText variant="overline" text="Next strike" />
      {nextStrike ? (
        <FlexWidget style={{ flexGap }}>
          <WidgetText variant="figure" color="danger" text={nextStrike.dayLabel} />
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: spacing.xs }}>
            <IconWidget
              font="MaterialDesignIcons"
              icon={String.fromCodePoint(glyphs[SECTOR_ICONS[nextStrike.sector]])}
              size={17}
              style={{ color: getWidgetColor('text') }}
            />
            <WidgetText variant="label" color="text" text={nextStrike.title} maxLines={maxLines} />
          </FlexWidget>
          <WidgetText text={nextStrike.hours} maxLines={maxLines} />
        </FlexWidget>
      ) : (
        <WidgetText variant="label" color="text" text={nextStrikePlaceholder} />
      )}
    </FlexWidget>
  );
}

function MediumContent({ entry, width, height }: ContentProps) {
  const columnProps = { entry, width: (width - spacing.lg) / 2, height };
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: spacing.lg }}>
      <TodayColumn {...columnProps} hasNextStrikeLine={false} />
      <NextStrikeColumn {...columnProps} />
    </FlexWidget>
  );
}

function LockedContent({ entry, width, height }: ContentProps) {
  return (
    <FlexWidget style={{ width, height, justifyContent: 'center', flexGap: spacing.sm }}>
      <WidgetFlaps status="locked" width={width} maxHeight={height / 3} />
      <WidgetText color="text" text={entry.footer} maxLines={4} />
    </FlexWidget>
  );
}

function Content(props: ContentProps & { isMedium: boolean }) {
  if (props.entry.status === 'locked') return <LockedContent {...props} />;
  if (props.isMedium) return <MediumContent {...props} />;
  return <TodayColumn {...props} hasNextStrikeLine />;
}

/** Both widgets are resizable, so `width` selects the layout. */
export function BoardWidget({ entry, width, height }: ContentProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: BOARD_URL }}
      accessibilityLabel={formatAccessibilityLabel(entry)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.md,
        borderRadius: radius.board,
        backgroundColor: boardColors.panel,
      }}
    >
      <Content
        entry={entry}
        width={width - 2 * spacing.md}
        height={height - 2 * spacing.md}
        isMedium={width >= MIN_MEDIUM_WIDTH}
      />
    </FlexWidget>
  );
}
