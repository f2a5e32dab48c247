import { hex as getContrastRatio } from 'wcag-contrast';

import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  const textPairs = [
    ...['text', 'textSecondary', 'primary'].flatMap(foreground =>
      ['page', 'surface', 'inset', 'tint'].map(background => [
        foreground,
        background,
      ]),
    ),
    ['onPrimary', 'primary'],
    ['onBand', 'band'],
    ['onBanner', 'banner'],
    ['textSecondary', 'disabled'],
  ];
  const tones = Object.keys(colors).filter(role => colors[role].foreground);

  test.each(textPairs)('%s is legible on %s', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(tones)('the %s tone is legible', tone => {
    expect(
      getContrastRatio(colors[tone].foreground, colors[tone].background),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
