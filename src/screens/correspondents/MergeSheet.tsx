import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeCorrespondentsContract } from '../../../domain/correspondents/contracts';
import {
  CORRESPONDENTS,
  getContact,
  type Correspondent,
} from '../../../domain/correspondents/Correspondent';
import { describeContact } from '../../components/correspondents/ContactRow';
import {
  Button,
  ErrorNotice,
  PickerList,
  Sheet,
  showToast,
  Text,
} from '../../components/ui';
import { useFirestore } from '../../context/FirebaseContext';
import { useCommand } from '../../hooks/useCommand';
import { buildCorrespondentSearch } from '../../repositories/correspondentRepository';
import {
  readNamePage,
  type NameCursor,
} from '../../repositories/organisation/nameSearch';
import { useFilteredSource } from '../organisation/pickerParts';
import type { EntrySheetProps } from './EditContactSheet';

/** The other entries of the duplicate's site. */
function useSurvivorSource(duplicate: Correspondent) {
  const firestore = useFirestore();
  return useFilteredSource<Correspondent, NameCursor>(
    {
      queryKey: [CORRESPONDENTS.name, duplicate.siteId],
      loadPage: (searchText, cursor) =>
        readNamePage(
          firestore,
          buildCorrespondentSearch([duplicate.siteId], searchText),
          cursor,
        ),
      describeItem: entry => ({
        id: entry.id,
        title: getContact(entry).correspondentName,
        subtitle: describeContact(getContact(entry)),
      }),
    },
    entry => entry.id !== duplicate.id,
  );
}

export function MergeSheet({ entry, onSaved, onClose }: EntrySheetProps) {
  const { t } = useTranslation('correspondents');
  const source = useSurvivorSource(entry);
  const [survivor, setSurvivor] = useState<Correspondent | null>(null);
  const merging = useCommand(mergeCorrespondentsContract, {
    onSuccess({ correspondentId }) {
      onSaved(correspondentId);
      showToast(t('merge.done'));
    },
  });

  const footer = survivor && (
    <>
      <Text variant="bodySmall" color="secondary">
        {t('merge.consequence', {
          duplicate: getContact(entry).correspondentName,
          survivor: getContact(survivor).correspondentName,
        })}
      </Text>
      <ErrorNotice error={merging.error} />
      <Button
        label={t('merge.label')}
        busy={merging.isPending}
        onPress={() =>
          merging.mutate({ survivorId: survivor.id, duplicateId: entry.id })
        }
      />
    </>
  );

  return (
    <Sheet
      visible
      scroll={false}
      title={t('merge.title')}
      subtitle={t('merge.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      <PickerList
        source={source}
        selectedId={survivor?.id}
        onSelect={setSurvivor}
      />
    </Sheet>
  );
}
