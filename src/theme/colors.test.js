import {
  createHeroColors,
  createSelectionColors,
  DARK_COLORS,
  LIGHT_COLORS,
  TONES,
} from './colors.js';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minContrast, colors, pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minContrast;
  });
}

const tones = Object.values(TONES);
const CARD_TEXT_PAIRS = [
  ['text', 'surface'],
  ...tones.flatMap(({ text, tint }) => [
    [text, tint],
    [text, 'surface'],
  ]),
];
const SCREEN_TEXT_PAIRS = [
  ...CARD_TEXT_PAIRS,
  ...tones.map(({ text }) => [text, 'background']),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['textSecondary', 'primaryTint'],
  ['terminalTextSecondary', 'terminal'],
  ['terminalError', 'terminalErrorTint'],
  ['onHighlight', 'highlight'],
];
const TOAST_TEXT_PAIRS = [
  ['text', 'surfaceMuted'],
  ['primaryText', 'surfaceMuted'],
];
const GRAPHIC_PAIRS = [['inputBorder', 'surface'], ...tones.map(({ fill }) => [fill, 'surface'])];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
  test('text has a contrast of at least 4.5', () => {
    expect(listPairsBelow(4.5, colors, SCREEN_TEXT_PAIRS)).toEqual([]);
  });

  test('text on a hero card has a contrast of at least 4.5', () => {
    expect(listPairsBelow(4.5, createHeroColors(colors), CARD_TEXT_PAIRS)).toEqual([]);
  });

  test('a badge on a selected row has a contrast of at least 4.5', () => {
    expect(listPairsBelow(4.5, createSelectionColors(colors), CARD_TEXT_PAIRS)).toEqual([]);
  });

  test('text on a toast has a contrast of at least 4.5', () => {
    expect(listPairsBelow(4.5, createHeroColors(colors), TOAST_TEXT_PAIRS)).toEqual([]);
  });

  test('charts and input borders have a contrast of at least 3', () => {
    expect(listPairsBelow(3, colors, GRAPHIC_PAIRS)).toEqual([]);
  });
});
