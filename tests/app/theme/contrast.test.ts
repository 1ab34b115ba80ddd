import { categoryStyles, darkColors, fixedColors, gradients, lightColors } from '@/theme';

// The formulas of WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['text', 'textSecondary', 'icon', 'primary', 'error', 'success', 'warning'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => ['background', 'surface', 'fill'].map((area) => [text, area])),
  ...['text', 'icon', 'error', 'success', 'warning'].map((area) => ['inverse', area]),
  ['onPrimary', 'primary'],
];

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s reaches 4.5:1', (text, area) => {
    expect(getContrast(colors[text], colors[area])).toBeGreaterThanOrEqual(4.5);
  });

  test('an unchecked control reaches 3:1 on a panel', () => {
    expect(getContrast(colors.control, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ...Object.entries(gradients),
  ...Object.entries(categoryStyles).map(([name, style]) => [name, style.gradient]),
])('text reaches 4.5:1 on both stops of the %s gradient', (_name, { stops, foreground }) => {
  expect(Math.min(...stops.map((stop) => getContrast(foreground, stop)))).toBeGreaterThanOrEqual(
    4.5,
  );
});

test.each(Object.entries(categoryStyles))(
  'white reaches 4.5:1 on the %s colour',
  (_name, style) => {
    expect(getContrast(fixedColors.white, style.color)).toBeGreaterThanOrEqual(4.5);
  },
);
