// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  DEFAULT_PREFERENCES,
  LANGUAGES,
  type Language,
} from '../../domain/common/Preferences';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The supported language of a BCP 47 tag, or the default language. */
export function resolveLanguage(localeTag: string): Language {
  const languageCode = localeTag.split('-')[0];
  return (
    LANGUAGES.find(language => language === languageCode) ??
    DEFAULT_PREFERENCES.language
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: DEFAULT_PREFERENCES.language,
  fallbackLng: DEFAULT_PREFERENCES.language,
  defaultNS: 'common',
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
  initAsync: false,
  showSupportNotice: false,
});
