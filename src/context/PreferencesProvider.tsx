import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  DEFAULT_PREFERENCES,
  type Language,
} from '../../domain/common/Preferences';
import { i18n, resolveLanguage } from '../i18n/i18n';
import { readDevicePreferences } from '../repositories/preferencesRepository';
import { useAdapters } from '../services/AdaptersContext';
import { usePreferencesState } from '../store/preferencesState';
import { ThemeProvider } from '../theme/ThemeProvider';

/** `changeLanguage` re-renders every translated component, even if `language` is unchanged. */
function applyLanguage(language: Language): void {
  if (i18n.language !== language) {
    i18n.changeLanguage(language);
  }
}

/** Applies the language and theme. It renders nothing until the device's preferences are read. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { keyValueStore, deviceLanguage } = useAdapters();
  const [{ language, themeMode }, setPreferences] = usePreferencesState();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    readDevicePreferences(keyValueStore).then(storedPreferences => {
      const preferences = storedPreferences ?? {
        ...DEFAULT_PREFERENCES,
        language: resolveLanguage(deviceLanguage.getLanguageTag()),
      };
      // The effect below would run only after the first render of `children`.
      applyLanguage(preferences.language);
      setPreferences(preferences);
      setIsRestored(true);
    });
  }, [keyValueStore, deviceLanguage, setPreferences]);

  useEffect(() => {
    applyLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={themeMode}>{isRestored && children}</ThemeProvider>
    </I18nextProvider>
  );
}
