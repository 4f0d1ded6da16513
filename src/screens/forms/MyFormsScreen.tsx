import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listFulfillingUnitIds } from '../../../domain/forms/access';
import {
  EmptyState,
  Screen,
  SegmentedControl,
  SplitView,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { buildFulfilmentQuery } from '../../repositories/formsRepository';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FormDetailPane } from './FormDetailPane';
import { ExportButton } from './list/ExportButton';
import { FulfilmentList } from './list/FulfilmentList';
import { OwnFormsList } from './list/OwnFormsList';

const LISTS = { own: OwnFormsList, fulfilment: FulfilmentList };
const LIST_NAMES = ['own', 'fulfilment'] as const;

function useHasFormsToFulfil(): boolean {
  const { user } = useSession();
  const canFulfil = listFulfillingUnitIds(user).length > 0;
  const { data } = useLiveQuery(canFulfil ? buildFulfilmentQuery(user) : null, {
    limit: 1,
  });
  return Boolean(data?.length);
}

export function MyFormsScreen() {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasFormsToFulfil = useHasFormsToFulfil();
  const [listName, setListName] = useState<keyof typeof LISTS>('own');
  const {
    selectedItem: openFormId,
    coversList,
    openItem,
    closePane,
  } = useDetailPane<string>(formId =>
    navigation.navigate('FormDetail', { formId }),
  );
  const List = LISTS[listName];

  const listPane = (
    <Screen
      scroll={false}
      title={t('list.title')}
      actions={listName === 'fulfilment' && <ExportButton />}
    >
      {(hasFormsToFulfil || listName === 'fulfilment') && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('list.tabs')}
            options={LIST_NAMES.map(value => ({
              value,
              label: t(`list.${value}`),
            }))}
            value={listName}
            onChange={setListName}
          />
        </View>
      )}
      <List openFormId={openFormId} onOpenForm={openItem} />
    </Screen>
  );
  const detailPane = openFormId ? (
    <FormDetailPane
      formId={openFormId}
      onBack={coversList ? closePane : undefined}
    />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      tone="neutral"
      title={t('list.noSelection')}
      message={t('list.noSelectionHint')}
    />
  );
  return (
    <SplitView
      keepSecondary={coversList}
      primary={listPane}
      secondary={detailPane}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.md, paddingTop: spacing.smd },
}));
