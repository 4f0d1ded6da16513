import { useTranslation } from 'react-i18next';
import { dismissCopyContract } from '../../../../domain/mail/contracts';
import type { MailSummary } from '../../../../domain/mail/MailSummary';
import { Button, Row, showToast } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { useErrorText } from '../../../i18n/useErrorText';

export function DismissCopyButton({ mail }: { mail: MailSummary }) {
  const { t } = useTranslation('mail');
  const { describeError } = useErrorText();
  const command = useCommand(dismissCopyContract, {
    onError: error => showToast(describeError(error), 'danger'),
  });
  return (
    <Row justify="flex-end">
      <Button
        variant="text"
        label={t('copy.dismiss')}
        accessibilityLabel={t('copy.dismissLabel', {
          reference: mail.reference,
        })}
        busy={command.isPending}
        onPress={() => command.mutate({ mailId: mail.id })}
      />
    </Row>
  );
}
