import { useId } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { formatInterval } from '@/core/copy/hours';
import type { Timeline } from '@/core/guarantees/timeline';
import { MINUTES_PER_DAY } from '@/lib/days';
import type { Interval } from '@/lib/intervals';
import { radius, spacing, timelineColors } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Text } from './Text';

type Layer = keyof Timeline;

/** In drawing order: a later layer covers an earlier one. */
const LAYERS: readonly Layer[] = ['guaranteed', 'varies', 'strike'];
const LAYER_LABELS: Record<Layer, string> = {
  strike: 'Strike',
  guaranteed: 'Guaranteed',
  varies: 'Hours vary',
};
const AXIS_HOURS = ['00', '06', '12', '18', '24'];

function toPercentage(minuteCount: number): DimensionValue {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}

function getPosition({ from, to }: Interval) {
  return { left: toPercentage(from), width: toPercentage(to - from) };
}

function LayerFill({ layer }: { layer: Layer }) {
  const colors = useColors();
  const patternId = useId();
  if (layer !== 'varies') {
    return <View style={[styles.fill, { backgroundColor: timelineColors[layer] }]} />;
  }
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
          <Rect width={8} height={8} fill={colors.dangerContainer} />
          <Path d="M-2 2l4-4M0 8l8-8M6 10l4-4" stroke={colors.danger} strokeWidth={2.5} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

function formatTimeline(timeline: Timeline): string {
  return LAYERS.filter((layer) => timeline[layer].length > 0)
    .reverse()
    .map((layer) => `${LAYER_LABELS[layer]} ${timeline[layer].map(formatInterval).join(', ')}`)
    .join('. ');
}

interface Props {
  timeline: Timeline;
  /** Marks the current time or a departure. */
  markerMinute?: number;
  /** Names the sector for screen readers, where only an icon does on screen. */
  subject?: string;
}

export function DayTimeline({ timeline, markerMinute, subject }: Props) {
  const colors = useColors();
  const label = formatTimeline(timeline);
  return (
    <View
      accessible
      role="img"
      aria-hidden={label === ''}
      accessibilityLabel={subject ? `${subject}: ${label}` : label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {LAYERS.flatMap((layer) =>
        timeline[layer].map((interval) => (
          <View key={`${layer}:${interval.from}`} style={[styles.segment, getPosition(interval)]}>
            <LayerFill layer={layer} />
          </View>
        )),
      )}
      {markerMinute !== undefined && (
        <View
          style={[
            styles.segment,
            styles.marker,
            {
              left: toPercentage(markerMinute),
              backgroundColor: colors.text,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

export function TimelineAxis() {
  return (
    <View aria-hidden style={styles.axis}>
      {AXIS_HOURS.map((hour) => (
        <Text key={hour} variant="small" color="textMuted" isTabular maxFontSizeMultiplier={1.4}>
          {hour}
        </Text>
      ))}
    </View>
  );
}

/** Explains the layers that appear in `timelines`. */
export function TimelineLegend({ timelines }: { timelines: readonly Timeline[] }) {
  const layers = (['strike', 'guaranteed', 'varies'] as const).filter((layer) =>
    timelines.some((timeline) => timeline[layer].length > 0),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {layers.map((layer) => (
        <View key={layer} style={styles.legendItem}>
          <View style={styles.swatch}>
            <LayerFill layer={layer} />
          </View>
          <Text variant="caption" color="textMuted">
            {LAYER_LABELS[layer]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 18, borderRadius: radius.small, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  marker: { width: 4, marginLeft: -2, borderLeftWidth: 1, borderRightWidth: 1 },
  fill: { flex: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 11, height: 11, borderRadius: 3, overflow: 'hidden' },
});
