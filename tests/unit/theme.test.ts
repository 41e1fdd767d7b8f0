import { gradients, themes, tints, tones } from '@/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio as WCAG 2 defines it. */
function getContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => getLuminance(parseChannels(color)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger', 'success', 'warning'].flatMap((text) => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['text', 'header'],
  ['text', 'track'],
  ['text', 'raised'],
  ['primary', 'raised'],
  ['primary', 'tabBar'],
  ['textSecondary', 'tabBar'],
  ['textSecondary', 'divider'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['keyPillText', 'keyPill'],
  ['navy', 'amber'],
  ['navy', 'white'],
  ['teal', 'white'],
  ['white', 'badge'],
];

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'card'])('keeps the border of a field visible on %s', (background) => {
    expect(getContrast(colors.fieldBorder, colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

it.each([...gradients.balance, ...gradients.paymentComplete, ...gradients.night])(
  'keeps white text readable on the gradient stop %s',
  (stop) => {
    expect(getContrast(themes.light.colors.white, stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it.each(Object.entries(tints))('keeps navy readable on the %s tint', (_name, tint) => {
  expect(getContrast(themes.light.colors.navy, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
