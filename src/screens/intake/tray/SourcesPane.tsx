import { useTranslation } from 'react-i18next';
import { SourceRow } from '../../../components/intake/SourceRow';
import {
  ErrorNotice,
  ListRow,
  Notice,
  Screen,
  Section,
  Stack,
  type MenuAction,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useMailSources } from '../../../hooks/intake/useMailSources';

export function SourcesPane({
  scannerActions,
}: {
  scannerActions: MenuAction[];
}) {
  const { t } = useTranslation('intake');
  const {
    data: sources,
    error,
    retry,
  } = useMailSources(useSession().user.siteIds);
  return (
    <Screen compact title={t('tray.sources')}>
      <ErrorNotice error={error} onRetry={retry} />
      <Stack gap="sm">
        {sources?.length === 0 && <Notice message={t('check.noSources')} />}
        {sources?.map(source => (
          <SourceRow key={source.id} source={source} />
        ))}
      </Stack>
      <Section flush title={t('tray.paper')}>
        {scannerActions.map(({ label, description, icon, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            onPress={onPress}
          />
        ))}
      </Section>
    </Screen>
  );
}
