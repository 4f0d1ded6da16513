import { useTranslation } from 'react-i18next';
import { THEME_MODES } from '../../../domain/common/Preferences';
import {
  ChoiceField,
  ErrorNotice,
  Section,
  SwitchRow,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePreferences } from '../../hooks/usePreferences';
import { useLanguageOptions } from '../letters/useLanguageOptions';

export function PreferenceSections() {
  const { t } = useTranslation(['shell', 'common']);
  const { preferences, updatePreferences, error } = usePreferences();
  const isOnline = useIsOnline();
  const languages = useLanguageOptions();
  return (
    <>
      {error && <ErrorNotice error={error} />}
      <Section title={t('account.display')}>
        <ChoiceField
          label={t('account.language')}
          options={languages}
          value={preferences.language}
          onChange={language => updatePreferences({ language })}
        />
        <ChoiceField
          label={t('account.theme')}
          options={THEME_MODES.map(value => ({
            value,
            label: t(`account.themes.${value}`),
          }))}
          value={preferences.themeMode}
          onChange={themeMode => updatePreferences({ themeMode })}
        />
      </Section>
      <Section title={t('account.notices')}>
        <SwitchRow
          label={t('account.digest')}
          description={t('account.digestHint')}
          value={preferences.isDigestEnabled}
          disabled={!isOnline}
          onChange={isDigestEnabled => updatePreferences({ isDigestEnabled })}
        />
      </Section>
    </>
  );
}
