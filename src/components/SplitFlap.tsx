import { useEffect } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { boardColors, fonts } from '@/theme/tokens';

const SETTLE_DURATION_MS = 650;
/** The share of the whole animation that one flap's turn takes. */
const TURN_SHARE = 0.4;

/** `SIZES` are for this screen width. A narrower screen scales them down. */
const REFERENCE_WIDTH = 390;

const SIZES = {
  large: { height: 52, fontSize: 28, gap: 3, borderRadius: 5 },
  medium: { height: 38, fontSize: 19, gap: 3, borderRadius: 4 },
  small: { height: 24, fontSize: 12, gap: 2, borderRadius: 3 },
};

type FlapSize = keyof typeof SIZES;

interface FlapProps {
  letter: string;
  color: string;
  size: FlapSize;
  progress: SharedValue<number>;
  /** The value of `progress` at which this flap starts to turn. */
  start: number;
}

/** A blank upper leaf falls to the hinge, then the lower leaf falls from it with the letter. */
function Flap({ letter, color, size, progress, start }: FlapProps) {
  const scale = Math.min(1, useWindowDimensions().width / REFERENCE_WIDTH);
  // An even height puts the hinge on a whole point, so the letter's halves meet.
  const height = 2 * Math.round((SIZES[size].height * scale) / 2);
  const fontSize = SIZES[size].fontSize * scale;
  const { borderRadius } = SIZES[size];
  const middle = start + TURN_SHARE / 2;
  const end = start + TURN_SHARE;
  const upperLeafStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: interpolate(progress.get(), [start, middle], [1, 0], Extrapolation.CLAMP) },
    ],
  }));
  const lowerLeafStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: interpolate(progress.get(), [middle, end], [0, 1], Extrapolation.CLAMP) },
    ],
  }));
  const letterStyle = [styles.letter, { color, fontSize, height, lineHeight: height }];
  return (
    <View style={[styles.flap, { height, borderRadius }]}>
      <View style={[styles.half, styles.upper]}>
        <Text allowFontScaling={false} style={letterStyle}>
          {letter}
        </Text>
      </View>
      <Animated.View style={[styles.half, styles.upper, styles.upperLeaf, upperLeafStyle]} />
      <Animated.View style={[styles.half, styles.lowerLeaf, lowerLeafStyle]}>
        <Text allowFontScaling={false} style={[letterStyle, { top: -height / 2 }]}>
          {letter}
        </Text>
      </Animated.View>
    </View>
  );
}

interface LineProps {
  text: string;
  color: string;
  size: FlapSize;
}

function FlapLine({ text, color, size }: LineProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: SETTLE_DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View aria-hidden style={[styles.line, { gap: SIZES[size].gap }]}>
      {[...text].map((letter, index) => (
        <Flap
          key={index}
          letter={letter}
          color={color}
          size={size}
          progress={progress}
          start={(index / text.length) * (1 - TURN_SHARE)}
        />
      ))}
    </View>
  );
}

interface Props {
  lines: readonly { text: string; color: string }[];
  columnCount: number;
  size: FlapSize;
  /** What a screen reader says instead of the letters. */
  label: string;
}

/** Each line turns when it is first shown and when its text changes. */
export function SplitFlap({ lines, columnCount, size, label }: Props) {
  return (
    <View accessible role="heading" accessibilityLabel={label} style={styles.lines}>
      {lines.map(({ text, color }, index) => (
        <FlapLine
          key={`${index}:${text}`}
          text={text.padEnd(columnCount)}
          color={color}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row' },
  flap: { flex: 1, overflow: 'hidden', backgroundColor: boardColors.flapBottom },
  half: { position: 'absolute', left: 0, right: 0, height: '50%', overflow: 'hidden' },
  upper: { top: 0, backgroundColor: boardColors.flapTop },
  upperLeaf: { transformOrigin: 'bottom' },
  lowerLeaf: { bottom: 0, transformOrigin: 'top', backgroundColor: boardColors.flapBottom },
  letter: {
    position: 'absolute',
    left: 0,
    right: 0,
    fontFamily: fonts.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
