import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinLines } from '../../../../domain/common/text';
import { sendAcknowledgementContract } from '../../../../domain/correspondents/contracts';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import { Button, ErrorNotice, Notice, Text } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import type { ActionProps } from './ActionProps';

const DELIVERY_TONES = {
  sending: 'info',
  sent: 'success',
  failed: 'danger',
  unknown: 'warning',
} as const;

export function EmailAction({
  mailId,
  acknowledgement,
  language,
  onRecorded,
}: ActionProps) {
  const { t } = useTranslation('correspondents');
  const [delivery, setDelivery] = useState(acknowledgement.delivery);
  const sending = useCommand(sendAcknowledgementContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    onSuccess(result) {
      setDelivery(result);
      if (result?.state === 'sent') {
        onRecorded?.();
      }
    },
  });
  const address = acknowledgement.content?.correspondentEmail;
  const isResend = delivery?.state === 'unknown';
  const canSend = !delivery || delivery.state === 'failed' || isResend;

  if (!acknowledgement.hasEmailAddress) {
    return (
      <Text variant="bodySmall" color="muted">
        {t('errors.noEmailAddress')}
      </Text>
    );
  }
  return (
    <>
      {address ? (
        <Text variant="bodySmall" color="muted">
          {t('acknowledgement.recipient', { address })}
        </Text>
      ) : null}
      {delivery && (
        <Notice
          tone={DELIVERY_TONES[delivery.state]}
          message={joinLines(
            t(`acknowledgement.delivery.${delivery.state}`),
            'providerMessage' in delivery && delivery.providerMessage,
          )}
        />
      )}
      <ErrorNotice error={sending.error} />
      {canSend && (
        <Button
          icon="email-outline"
          label={t(
            delivery ? 'acknowledgement.sendAgain' : 'acknowledgement.send',
          )}
          busy={sending.isPending}
          onPress={() => sending.mutate({ mailId, language, isResend })}
        />
      )}
    </>
  );
}
