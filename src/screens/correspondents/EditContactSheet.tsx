import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  contactSchema,
  editCorrespondentContract,
} from '../../../domain/correspondents/contracts';
import {
  CONTACT_FIELDS,
  getContact,
  type Correspondent,
} from '../../../domain/correspondents/Correspondent';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Sheet,
  showToast,
  Text,
  useConfirmDiscard,
} from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';

const INPUT_PROPS = {
  correspondentName: { autoCapitalize: 'words' },
  correspondentOrg: { optional: true, autoCapitalize: 'words' },
  correspondentEmail: {
    optional: true,
    autoCapitalize: 'none',
    inputMode: 'email',
  },
  correspondentAddress: {
    optional: true,
    autoCapitalize: 'words',
    multiline: true,
    minLineCount: 2,
  },
  correspondentFax: { optional: true, inputMode: 'tel' },
} as const;

export interface EntrySheetProps {
  entry: Correspondent;
  onSaved(correspondentId: string): void;
  onClose(): void;
}

export function EditContactSheet({ entry, onSaved, onClose }: EntrySheetProps) {
  const { t } = useTranslation(['correspondents', 'mail', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: getContact(entry),
  });
  const editing = useCommand(editCorrespondentContract, {
    onSuccess({ correspondentId }) {
      onSaved(correspondentId);
      showToast(t('edit.done'));
    },
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const saveContact = handleSubmit(contact =>
    editing.mutate({ correspondentId: entry.id, contact }),
  );

  const footer = (
    <>
      <ErrorNotice error={editing.error} />
      <Button
        label={t('common:actions.save')}
        busy={editing.isPending}
        onPress={saveContact}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('edit.title')}
      footer={footer}
      onClose={requestClose}
    >
      <Text variant="bodySmall" color="secondary">
        {t('edit.description')}
      </Text>
      {CONTACT_FIELDS.map(field => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`mail:fields.${field}`)}
          autoCorrect={false}
          onSubmitEditing={
            field === CONTACT_FIELDS.at(-1) ? () => saveContact() : undefined
          }
          {...INPUT_PROPS[field]}
        />
      ))}
    </Sheet>
  );
}
