import { describe, expect, it } from 'vitest';
import { darkTheme, lightTheme } from '../../../src/theme/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const getLinearChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getLinearChannel(1) +
    0.7152 * getLinearChannel(3) +
    0.0722 * getLinearChannel(5)
  );
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairsBelow(
  minContrast: number,
  foregrounds: string[],
  backgrounds: string[],
): string[] {
  return foregrounds.flatMap(foreground =>
    backgrounds
      .filter(background => getContrast(foreground, background) < minContrast)
      .map(background => `${foreground} on ${background}`),
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  const surfaces = [
    colors.page,
    colors.surface,
    colors.surfaceAlt,
    colors.card,
  ];

  it('keeps text readable on every surface and tint', () => {
    const textColors = [
      colors.text,
      colors.textSecondary,
      colors.textMuted,
      colors.brandText,
      colors.dangerText,
    ];
    const tints = Object.values(tones).map(tone => tone.tint);
    expect(
      listPairsBelow(MIN_TEXT_CONTRAST, textColors, [...surfaces, ...tints]),
    ).toEqual([]);
  });

  it('keeps the text of each tone readable on its tint and on every surface', () => {
    const pairs = Object.values(tones).flatMap(tone =>
      listPairsBelow(MIN_TEXT_CONTRAST, [tone.text], [tone.tint, ...surfaces]),
    );
    expect(pairs).toEqual([]);
  });

  it('keeps labels readable on filled buttons', () => {
    expect(
      listPairsBelow(
        MIN_TEXT_CONTRAST,
        [colors.onBrand],
        [colors.brand, colors.danger],
      ),
    ).toEqual([]);
  });

  it('keeps the outline of a control visible', () => {
    expect(
      listPairsBelow(
        MIN_CONTROL_CONTRAST,
        [colors.borderStrong],
        [colors.page, colors.surface, colors.card],
      ),
    ).toEqual([]);
  });
});
