import { darkColors, fills, getScoreFill, lightColors, toRgbChannels } from './colors';

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = ['foreground', 'muted', 'link', 'success', 'warning', 'danger'] as const;

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = toRgbChannels(color)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_TOKENS)('%s text is readable on the background', (token) => {
    expect(getContrast(colors[token], colors.background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TEXT_TOKENS)('%s text is readable on a surface', (token) => {
    expect(getContrast(colors[token], colors.surface)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('text is readable on the accent', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(fills))('text is readable on the %s fill', (_name, fill) => {
    expect(getContrast(colors.onFill, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each([
  [4, fills.teal],
  [3.9, fills.yellow],
  [3, fills.yellow],
  [2.9, fills.coral],
])('a score of %d has its color', (score, expectedFill) => {
  expect(getScoreFill(score)).toBe(expectedFill);
});
