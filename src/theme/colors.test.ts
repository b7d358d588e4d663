import { darkColors, lightColors, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textSecondary', 'primaryText', 'success', 'warning', 'danger'].flatMap((foreground) => [
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
  ['onPrimary', 'primary'],
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps every text colour of the %s theme legible', (_theme, colors) => {
  const illegiblePairs = TEXT_PAIRS.filter(
    ([text, container]) => calculateContrastRatio(colors[text], colors[container]) < MIN_CONTRAST_RATIO,
  );

  expect(illegiblePairs).toEqual([]);
});
