import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { toMailTarget } from '../../../../domain/mail/MailTarget';
import {
  MAX_ADDRESS_LENGTH,
  MAX_FAX_LENGTH,
} from '../../../../domain/mail/schemas';
import { CommentSheet } from '../../../components/mail/CommentSheet';
import { useMailOptions } from '../../../components/mail/useMailOptions';
import { FormChoiceField, FormTextField } from '../../../components/ui';
import { useDispatchMove } from './useDispatchMove';

type ChannelForm = Pick<
  MailItem,
  'channel' | 'correspondentAddress' | 'correspondentFax'
>;

export function ChangeChannelSheet({
  item,
  onClose,
}: {
  item: MailItem;
  onClose(): void;
}) {
  const { t } = useTranslation('letters');
  const { submitMove, isPending, error } = useDispatchMove(
    toMailTarget(item),
    onClose,
  );
  const options = useMailOptions().channels.filter(
    ({ value }) => value !== 'email' || item.correspondentEmail !== null,
  );
  const { control, getValues, formState } = useForm<ChannelForm>({
    defaultValues: {
      channel: item.channel === 'email' ? 'paper' : item.channel,
      correspondentAddress: item.correspondentAddress,
      correspondentFax: item.correspondentFax,
    },
  });
  const channel = useWatch({ control, name: 'channel' });
  return (
    <CommentSheet
      title={t('dispatch.changeChannel.label')}
      subtitle={item.reference}
      description={t('dispatch.changeChannel.description')}
      submitLabel={t('dispatch.changeChannel.label')}
      hasUnsavedInput={formState.isDirty}
      busy={isPending}
      error={error}
      onSubmit={comment =>
        submitMove({ action: 'changeChannel', ...getValues(), comment })
      }
      onClose={onClose}
    >
      <FormChoiceField
        control={control}
        name="channel"
        label={t('fields.channel')}
        options={options}
      />
      {channel === 'fax' && (
        <FormTextField
          control={control}
          name="correspondentFax"
          label={t('fields.fax')}
          inputMode="tel"
          maxLength={MAX_FAX_LENGTH}
        />
      )}
      {(channel === 'paper' || channel === 'hand') && (
        <FormTextField
          multiline
          control={control}
          name="correspondentAddress"
          label={t('fields.address')}
          maxLength={MAX_ADDRESS_LENGTH}
        />
      )}
    </CommentSheet>
  );
}
