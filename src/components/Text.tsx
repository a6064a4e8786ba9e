import { Text as NativeText, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isStruckThrough?: boolean;
  /** Gives digits equal widths, for times that line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStruckThrough = false,
  isTabular = false,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isStruckThrough && { textDecorationLine: 'line-through' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
