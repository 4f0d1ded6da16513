import { useTranslation } from 'react-i18next';
import type { Purchase } from '../../../domain/forms/purchase';
import { Divider, Row, Section, Stack, Text } from '../ui';
import { useFormText } from './useFormText';

export function PurchaseTotal({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('forms');
  const { formatAmount } = useFormText();
  return (
    <Row wrap justify="space-between">
      <Text variant="bodyStrong">{t('purchase.total')}</Text>
      <Text variant="title">
        {formatAmount(purchase.totalMinor, purchase.currency)}
      </Text>
    </Row>
  );
}

export function PurchaseSection({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('forms');
  const { formatAmount, formatLinePrice } = useFormText();
  return (
    <Section title={t('purchase.lines')}>
      {purchase.lines.map((line, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Stack fill gap="xxs">
            <Text selectable>{line.description}</Text>
            <Text variant="bodySmall" color="muted">
              {formatLinePrice(line, purchase.currency)}
            </Text>
          </Stack>
          <Text>{formatAmount(line.totalMinor, purchase.currency)}</Text>
        </Row>
      ))}
      <Divider />
      <PurchaseTotal purchase={purchase} />
    </Section>
  );
}
