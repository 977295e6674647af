import { BLUR_FILL_ALPHA, COLORS, getRgbChannels, mixColors } from '@/src/theme/colors';

/** The formula of WCAG 2. */
function computeContrast(...hexColors: string[]): number {
  const luminances = hexColors.map((hexColor) => {
    const [red = 0, green = 0, blue = 0] = getRgbChannels(hexColor)
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(COLORS))(
  'has terminal colours with a contrast of 4.5:1 in the %s theme',
  (_, colors) => {
    const unreadableColors = Object.entries(colors).filter(
      ([token, color]) =>
        token.startsWith('terminal') && computeContrast(color, colors.codeBackground) < 4.5,
    );

    expect(unreadableColors).toEqual([]);
  },
);

it('mixes colours channel by channel', () => {
  expect(mixColors('#0000FF', '#FF1400', 0.25)).toBe('#4005bf');
});

it.each([
  ['light', '#000000'],
  ['dark', '#FFFFFF'],
] as const)(
  'keeps the tab labels of the %s theme at a contrast of 4.5:1 over %s',
  (scheme, contentColor) => {
    const { surface, textBody } = COLORS[scheme];
    const fillColor = mixColors(contentColor, surface, BLUR_FILL_ALPHA);

    expect(computeContrast(textBody, fillColor)).toBeGreaterThanOrEqual(4.5);
  },
);
