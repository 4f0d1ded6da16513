import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TRAY_STATUSES,
  type IntakeEntry,
  type TrayStatus,
} from '../../../../domain/intake/IntakeEntry';
import { EntryRow } from '../../../components/intake/EntryRow';
import {
  ActionMenu,
  Button,
  IconButton,
  PagedList,
  Screen,
  SegmentedControl,
  Stack,
  type MenuAction,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useCheckSources } from '../../../hooks/intake/useCheckSources';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { buildTrayQuery } from '../../../repositories/intakeRepository';
import { useLayout } from '../../../theme/useLayout';
import { SelectionBar } from './SelectionBar';
import { TrayActivity } from './TrayActivity';
import { useEntrySelection } from './useEntrySelection';

export function TrayPane({ scannerActions }: { scannerActions: MenuAction[] }) {
  const { t } = useTranslation(['intake', 'common']);
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [status, setStatus] = useState<TrayStatus>('waiting');
  const list = usePagedQuery(buildTrayQuery(useSession().user, status));
  const selection = useEntrySelection(list.rows);
  const checkAction = useCheckSources();
  const { isSelecting, selectedEntries } = selection;
  useAndroidBack(isSelecting, selection.endSelection);

  const actions = isSelecting ? (
    <>
      <IconButton
        icon="select-all"
        label={t('tray.selectAll')}
        onPress={selection.selectAll}
      />
      <Button
        variant="text"
        label={t('common:actions.cancel')}
        onPress={selection.endSelection}
      />
    </>
  ) : (
    <>
      {isWide ? (
        <Button variant="text" {...checkAction} />
      ) : (
        <IconButton {...checkAction} />
      )}
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label={t('tray.select')}
        disabled={list.rows.length === 0}
        onPress={selection.startSelection}
      />
      {!isWide && <ActionMenu actions={scannerActions} />}
    </>
  );

  const header = (
    <Stack gap="sm">
      <SegmentedControl
        label={t('tray.title')}
        options={TRAY_STATUSES.map(value => ({
          value,
          label: t(`tray.status.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <TrayActivity />
    </Stack>
  );

  const renderEntry = (entry: IntakeEntry) => (
    <EntryRow
      entry={entry}
      checked={isSelecting ? selectedEntries.includes(entry) : undefined}
      onLongPress={() => selection.toggleEntry(entry)}
      onPress={() =>
        isSelecting
          ? selection.toggleEntry(entry)
          : navigation.navigate('IntakeEntry', { entryId: entry.id })
      }
    />
  );

  return (
    <Screen
      scroll={false}
      title={
        isSelecting
          ? t('tray.selected', { count: selectedEntries.length })
          : t('tray.title')
      }
      actions={actions}
      footer={
        isSelecting && (
          <SelectionBar
            status={status}
            entries={selectedEntries}
            onFinished={selection.endSelection}
          />
        )
      }
    >
      <PagedList
        list={{ ...list, items: list.rows }}
        header={header}
        getKey={entry => entry.id}
        renderItem={renderEntry}
        empty={{
          icon: status === 'waiting' ? 'tray' : 'archive-outline',
          title: t(`tray.empty.${status}.title`),
          message: t(`tray.empty.${status}.message`),
        }}
      />
    </Screen>
  );
}
