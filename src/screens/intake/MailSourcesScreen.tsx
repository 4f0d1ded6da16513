import { useTranslation } from 'react-i18next';
import { SourceRow } from '../../components/intake/SourceRow';
import {
  FloatingButton,
  IconButton,
  PagedList,
  Screen,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useCheckSources } from '../../hooks/intake/useCheckSources';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildMailSourcesQuery } from '../../repositories/intakeRepository';

export function MailSourcesScreen({ navigation }: ScreenProps<'MailSources'>) {
  const { t } = useTranslation('intake');
  const list = usePagedQuery(buildMailSourcesQuery(useSession().user.siteIds));
  const checkAction = useCheckSources();
  const hasSources = list.rows.length > 0;
  const addAction = {
    label: t('sources.add'),
    onPress: () => navigation.navigate('MailSourceEditor'),
  };
  return (
    <Screen
      scroll={false}
      title={t('sources.title')}
      onBack={navigation.goBack}
      actions={hasSources && <IconButton {...checkAction} />}
    >
      <PagedList
        readable
        hasFloatingButton
        list={{ ...list, items: list.rows }}
        getKey={source => source.id}
        renderItem={source => (
          <SourceRow
            source={source}
            onPress={() =>
              navigation.navigate('MailSourceEditor', { sourceId: source.id })
            }
          />
        )}
        empty={{
          icon: 'email-sync-outline',
          title: t('sources.emptyTitle'),
          message: t('sources.emptyMessage'),
          action: addAction,
        }}
      />
      {hasSources && <FloatingButton {...addAction} />}
    </Screen>
  );
}
