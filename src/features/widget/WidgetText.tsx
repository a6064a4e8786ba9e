import { TextWidget, type HexColor } from 'react-native-android-widget';

import { darkColors, fonts, type ColorName } from '@/theme/tokens';

const VARIANTS = {
  overline: { fontFamily: fonts.bold, fontSize: 11, letterSpacing: 0.9 },
  figure: { fontFamily: fonts.bold, fontSize: 19 },
  label: { fontFamily: fonts.bold, fontSize: 15 },
  caption: { fontFamily: fonts.medium, fontSize: 12 },
};

interface WidgetTextProps {
  text: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  maxLines?: number;
}

/** The board is dark in both themes. */
export function getWidgetColor(name: ColorName): HexColor {
  return darkColors[name] as HexColor;
}

export function WidgetText(props: WidgetTextProps) {
  const { text, variant = 'caption', color = 'textMuted', maxLines = 1 } = props;
  return (
    <TextWidget
      text={variant === 'overline' ? text.toUpperCase() : text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the widget's size, so scaled text would push the list date out of it.
      allowFontScaling={false}
      style={{ ...VARIANTS[variant], color: getWidgetColor(color) }}
    />
  );
}
