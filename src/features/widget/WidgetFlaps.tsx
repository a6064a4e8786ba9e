import { FlexWidget, OverlapWidget, TextWidget } from 'react-native-android-widget';
import type { HexColor } from 'react-native-android-widget';

import type { WidgetEntry } from '@/core/services/types';
import { boardColors, fonts } from '@/theme/tokens';

import { getWidgetColor } from './WidgetText';

const FLAP_GAP = 2;
const FLAP_RADIUS = 3;
const MAX_ASPECT_RATIO = 1.6;

const FLAPS: Record<WidgetEntry['status'], { words: string[]; color: HexColor }> = {
  strike: { words: ['STRIKE'], color: getWidgetColor('danger') },
  noStrike: { words: ['NO', 'STRIKE'], color: getWidgetColor('success') },
  unavailable: { words: ['DATA', 'UNAVAILABLE'], color: boardColors.neutralLetter },
  locked: { words: ['PALETTA'], color: getWidgetColor('accent') },
};

interface FlapProps {
  letter: string;
  color: HexColor;
  width: number;
  height: number;
}

function Flap({ letter, color, width, height }: FlapProps) {
  return (
    <OverlapWidget
      style={{
        width,
        height,
        borderRadius: FLAP_RADIUS,
        overflow: 'hidden',
        backgroundColor: boardColors.flapBottom,
      }}
    >
      <FlexWidget style={{ width, height: height / 2, backgroundColor: boardColors.flapTop }} />
      <TextWidget
        text={letter}
        allowFontScaling={false}
        style={{
          width,
          height,
          color,
          fontFamily: fonts.bold,
          fontSize: Math.min(width * 0.95, height * 0.68),
          textAlign: 'center',
        }}
      />
    </OverlapWidget>
  );
}

interface WidgetFlapsProps {
  status: WidgetEntry['status'];
  width: number;
  maxHeight: number;
}

/** One row of flaps for each word of the status. */
export function WidgetFlaps({ status, width, maxHeight }: WidgetFlapsProps) {
  const { words, color } = FLAPS[status];
  const columnCount = Math.max(...words.map((word) => word.length));
  const flapWidth = Math.floor((width + FLAP_GAP) / columnCount) - FLAP_GAP;
  const rowHeight = (maxHeight + FLAP_GAP) / words.length - FLAP_GAP;
  const flapHeight = Math.floor(Math.min(rowHeight, flapWidth * MAX_ASPECT_RATIO));

  return (
    <FlexWidget style={{ flexGap: FLAP_GAP }}>
      {words.map((word) => (
        <FlexWidget key={word} style={{ flexDirection: 'row', flexGap: FLAP_GAP }}>
          {[...word.padEnd(columnCount)].map((letter, index) => (
            <Flap key={index} letter={letter} color={color} width={flapWidth} height={flapHeight} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
