import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegistrationReceipt } from '../../../../domain/mail/contracts';
import {
  Button,
  Columns,
  IconCircle,
  LabelValue,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { AcknowledgementSheet } from '../../correspondents/acknowledgement/AcknowledgementSheet';
import { useDeleteMail } from '../detail/useDeleteMail';

/** The version of an item that nobody has touched since its registration. */
const REGISTERED_VERSION = 1;

interface RegistrationReceiptViewProps {
  receipt: RegistrationReceipt;
  onRegisterAnother: () => void;
  onDone: () => void;
}

/** Stands in for Mail Detail when the clerk can't read what they registered. */
export function RegistrationReceiptView({
  receipt,
  onRegisterAnother,
  onDone,
}: RegistrationReceiptViewProps) {
  const { t } = useTranslation(['mail', 'common', 'correspondents']);
  const { formatDateTime } = useFormatters();
  const { deleteMail, isPending } = useDeleteMail(onDone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const footer = (
    <Row wrap>
      <Button
        grow
        variant="outline"
        label={t('receipt.registerAnother')}
        onPress={onRegisterAnother}
      />
      <Button grow label={t('common:actions.done')} onPress={onDone} />
    </Row>
  );
  return (
    <Screen title={t('receipt.title')} onBack={onDone} footer={footer}>
      <Section>
        <Stack align="center" gap="sm">
          <IconCircle icon="lock-check-outline" tone="brand" size="xl" />
          <Text selectable role="heading" variant="headline" align="center">
            {receipt.reference}
          </Text>
          <Text color="secondary" align="center">
            {t('receipt.message')}
          </Text>
        </Stack>
      </Section>
      <Section>
        <Columns>
          <LabelValue
            label={t('receipt.registeredAt')}
            value={formatDateTime(receipt.registeredAt)}
          />
          <LabelValue
            label={t('fields.ownerUnit')}
            value={receipt.ownerUnitName}
          />
        </Columns>
      </Section>
      {receipt.canAcknowledge && (
        <Button
          variant="outline"
          icon="receipt-text-check-outline"
          label={t('correspondents:acknowledgement.label')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {!isAcknowledged && (
        <Button
          variant="dangerText"
          label={t('receipt.delete')}
          busy={isPending}
          onPress={() =>
            deleteMail({
              id: receipt.mailId,
              reference: receipt.reference,
              version: REGISTERED_VERSION,
            })
          }
        />
      )}
      {isSheetOpen && (
        <AcknowledgementSheet
          mailId={receipt.mailId}
          onRecorded={() => setIsAcknowledged(true)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
