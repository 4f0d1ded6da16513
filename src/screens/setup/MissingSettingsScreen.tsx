import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState, Screen, Text } from '../../components/ui';
import { i18n } from '../../i18n/i18n';
import { ThemeProvider } from '../../theme/ThemeProvider';

/** Takes the place of App in a build that lacks settings, so it mounts its own providers. */
export function MissingSettingsScreen({
  settingNames,
}: {
  settingNames: string[];
}) {
  const { t } = useTranslation('common', { i18n });
  return (
    <SafeAreaProvider>
      <ThemeProvider mode="system">
        <Screen>
          <EmptyState
            icon="cog-off-outline"
            tone="warning"
            title={t('setup.title')}
            message={t('setup.message')}
          >
            {settingNames.map(name => (
              <Text key={name} variant="label" selectable>
                {name}
              </Text>
            ))}
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
