import type { Theme, Tone } from '../../theme/theme';

const COLOR_NAMES = {
  primary: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  brand: 'brandText',
  danger: 'dangerText',
  onBrand: 'onBrand',
  onInverse: 'onInverse',
  onMedia: 'onMedia',
} as const;

export type ForegroundColor = keyof typeof COLOR_NAMES;

export interface ForegroundProps {
  color?: ForegroundColor;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

export function getForegroundColor(
  theme: Theme,
  { color = 'primary', tone }: ForegroundProps,
): string {
  return tone ? theme.tones[tone].text : theme.colors[COLOR_NAMES[color]];
}
