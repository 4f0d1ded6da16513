import { useTranslation } from 'react-i18next';
import { derivePaperLabel } from '../../../domain/offline/paperLabel';
import { PaperLabelChip } from '../../components/offline/PaperLabelChip';
import { Row, RowCard, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import type { SentEntry } from '../../sync/QueueEntry';

export function SentEntryRow({ entry: { id, receipt } }: { entry: SentEntry }) {
  const { t } = useTranslation('offline');
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const openMail = () =>
    navigation.navigate('MailDetail', { mailId: receipt.mailId });
  return (
    <RowCard tone="success" onPress={receipt.canRead ? openMail : undefined}>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{receipt.reference}</Text>
        <PaperLabelChip label={derivePaperLabel(id)} />
      </Row>
      <Text variant="bodySmall" color="secondary">
        {t('registeredAt', {
          time: formatDateTime(receipt.registeredAt),
          unit: receipt.ownerUnitName,
        })}
      </Text>
    </RowCard>
  );
}
