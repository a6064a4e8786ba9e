import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, switchThumbColor } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Row, type RowProps } from './Row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...props }: Props) {
  function toggleSwitch(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: switchThumbColor,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
