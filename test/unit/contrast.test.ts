import { describe, expect, test } from '@jest/globals';

import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palette';

/** WCAG 2 relative luminance of a #rrggbb color. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(['text', 'quiet', 'accentText'])(
    '%s reaches 4.5:1 on all 12 note colors, the page and the tint',
    (tone) => {
      expect(palette.noteColors).toHaveLength(12);
      for (const background of [...palette.noteColors, palette.page, palette.tint]) {
        expect(computeContrast(palette[tone], background)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test.each([
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
    ['danger', 'surface'],
    ['onMatch', 'match'],
    ['onToast', 'toast'],
    ['toastAccent', 'toast'],
  ])('%s reaches 4.5:1 on %s', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
