import { defineCollection } from './collection';

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** Written by its owner. The document id is the user id. */
export interface Preferences {
  language: Language;
  themeMode: ThemeMode;
  isDigestEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'en',
  themeMode: 'system',
  isDigestEnabled: true,
};

export const PREFERENCES = defineCollection<Preferences>('preferences');
