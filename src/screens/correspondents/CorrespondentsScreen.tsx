import { useTranslation } from 'react-i18next';
import { getContact } from '../../../domain/correspondents/Correspondent';
import { ContactRow } from '../../components/correspondents/ContactRow';
import {
  Chip,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  SplitView,
  Stack,
  type EmptyStateProps,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useNameSearch } from '../../hooks/admin/useNameSearch';
import { useSite } from '../../hooks/organisation/useSite';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import { buildCorrespondentSearch } from '../../repositories/correspondentRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useSearchText } from '../admin/useSearchText';
import { CorrespondentPane } from './CorrespondentPane';

function SiteChip({ siteId }: { siteId: string }) {
  const site = useSite(siteId).data;
  return <Stack>{site && <Chip label={site.code} />}</Stack>;
}

interface DirectoryPaneProps {
  openId: string | null;
  onOpen(correspondentId: string): void;
}

function DirectoryPane({ openId, onOpen }: DirectoryPaneProps) {
  const { t } = useTranslation(['correspondents', 'common']);
  const styles = useStyles();
  const { siteIds } = useSession().user;
  const { searchText, fieldProps } = useSearchText();
  const list = useNameSearch(buildCorrespondentSearch(siteIds, searchText));
  const empty: EmptyStateProps = searchText
    ? {
        icon: 'magnify',
        tone: 'neutral',
        title: t('common:list.noMatches'),
        message: t('common:list.noMatchesHint'),
      }
    : {
        icon: 'card-account-mail-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      };

  return (
    <Screen title={t('title')} scroll={false}>
      <Stack style={styles.search}>
        <SearchField label={t('search')} {...fieldProps} />
      </Stack>
      <PagedList
        flush
        list={list}
        empty={empty}
        getKey={entry => entry.id}
        renderItem={entry => (
          <ContactRow
            contact={getContact(entry)}
            trailing={siteIds.length > 1 && <SiteChip siteId={entry.siteId} />}
            active={entry.id === openId}
            onPress={() => onOpen(entry.id)}
          />
        )}
      />
    </Screen>
  );
}

export function CorrespondentsScreen() {
  const { t } = useTranslation('correspondents');
  const navigation = useAppNavigation();
  const pane = useDetailPane<string>(correspondentId =>
    navigation.navigate('CorrespondentDetail', { correspondentId }),
  );

  return (
    <SplitView
      keepSecondary={pane.coversList}
      primary={
        <DirectoryPane openId={pane.selectedItem} onOpen={pane.openItem} />
      }
      secondary={
        pane.selectedItem ? (
          <CorrespondentPane
            correspondentId={pane.selectedItem}
            onReplaced={pane.openItem}
            onBack={pane.coversList ? pane.closePane : undefined}
          />
        ) : (
          <EmptyState
            icon="card-account-mail-outline"
            tone="neutral"
            title={t('noSelection.title')}
            message={t('noSelection.message')}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
}));
