import { boardColors, darkColors, lightColors } from './tokens';

const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'danger', 'success', 'warning'];
const PAIRS = [
  ...['background', 'surface', 'surfaceRaised'].flatMap((fill) =>
    TEXT_COLORS.map((text) => [text, fill]),
  ),
  ...['danger', 'success', 'warning'].map((tone) => [tone, `${tone}Container`]),
  ['onAccent', 'accent'],
];

it.each(PAIRS)('%s on %s is readable in both themes', (text, fill) => {
  const contrasts = [darkColors, lightColors].map((colors) =>
    getContrast(colors[text], colors[fill]),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

it.each(TEXT_COLORS)('%s is readable on a flap', (text) => {
  expect(getContrast(darkColors[text], boardColors.flapTop)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
