import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DEFAULT_PREFERENCES } from '../../domain/common/Preferences';
import { i18n, resolveLanguage } from '../i18n/i18n';
import { readDevicePreferences } from '../repositories/preferencesRepository';
import { useAdapters } from '../services/AdaptersContext';
import { usePreferencesState } from '../store/preferencesState';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Applies the language and theme. It renders nothing until the device's preferences are read. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { keyValueStore, deviceLanguage } = useAdapters();
  const [{ language, themeMode }, setPreferences] = usePreferencesState();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    readDevicePreferences(keyValueStore).then(storedPreferences => {
      setPreferences(
        storedPreferences ?? {
          ...DEFAULT_PREFERENCES,
          language: resolveLanguage(deviceLanguage.getLanguageTag()),
        },
      );
      setIsRestored(true);
    });
  }, [keyValueStore, deviceLanguage, setPreferences]);

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={themeMode}>{isRestored && children}</ThemeProvider>
    </I18nextProvider>
  );
}
