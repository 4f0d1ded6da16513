import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDateInTimeZone } from '../../../../domain/common/calendar';
import type { DispatchLabel } from '../../../../domain/mail/contracts';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { formatPostalAddress } from '../../../components/letters/buildLetterDocument';
import { CommentSheet } from '../../../components/mail/CommentSheet';
import {
  Columns,
  FormDateField,
  FormTextField,
  LabelValue,
  showToast,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useDispatchMove } from './useDispatchMove';

interface ConfirmDispatchSheetProps {
  /** Only what a clerk may see of a restricted letter. */
  item: DispatchLabel & Pick<MailItem, 'id' | 'timeZone'>;
  onClose(): void;
}

export function ConfirmDispatchSheet({
  item,
  onClose,
}: ConfirmDispatchSheetProps) {
  const { t } = useTranslation(['letters', 'mail']);
  const today = getDateInTimeZone(useNow(), item.timeZone);
  const { control, getValues, formState } = useForm({
    defaultValues: { sentDate: today, trackingNumber: '' },
  });
  const { submitMove, isPending, error } = useDispatchMove(
    { mailId: item.id, version: item.version },
    () => {
      onClose();
      showToast(t('result.dispatched', { reference: item.reference }));
    },
  );
  const channelLines = [
    t(`mail:channel.${item.channel}`),
    item.channel === 'fax' && item.correspondentFax,
  ];
  return (
    <CommentSheet
      title={t('dispatch.confirmDispatch.label')}
      subtitle={item.reference}
      submitLabel={t('dispatch.confirmDispatch.label')}
      hasUnsavedInput={formState.isDirty}
      busy={isPending}
      error={error}
      onSubmit={comment =>
        submitMove({ action: 'confirmDispatch', ...getValues(), comment })
      }
      onClose={onClose}
    >
      <Columns minColumnWidth={160}>
        <LabelValue
          label={t('fields.recipient')}
          value={formatPostalAddress(item)}
        />
        <LabelValue
          label={t('fields.channel')}
          value={channelLines.filter(Boolean).join('\n')}
        />
      </Columns>
      <Columns>
        <FormDateField
          control={control}
          name="sentDate"
          label={t('dispatch.sentDate')}
          maximumDate={today}
        />
        <FormTextField
          optional
          control={control}
          name="trackingNumber"
          label={t('dispatch.trackingNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
    </CommentSheet>
  );
}
