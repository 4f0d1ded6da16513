import { useTranslation } from 'react-i18next';
import type { Offer } from '../../../domain/reading/listOffers';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Chip, Row, Stack, Text, Touchable } from '../ui';

interface OfferRowProps {
  offer: Offer;
  onAccept(): void;
}

export function OfferRow({ offer, onAccept }: OfferRowProps) {
  const { t } = useTranslation('reading');
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const field = t(`fields.${offer.field}`);
  const value =
    offer.field === 'letterDate' ? formatLongDate(offer.value) : offer.value;
  const description = (
    <Stack fill gap="xxs">
      <Text variant="bodySmall" color="muted">
        {field}
      </Text>
      <Text>{value}</Text>
      {offer.status === 'blocked' && (
        <Text variant="bodySmall" color="muted">
          {t('offer.blocked')}
        </Text>
      )}
    </Stack>
  );

  if (offer.status !== 'available') {
    return (
      <Row style={styles.row}>
        {description}
        {offer.status === 'accepted' && (
          <Chip label={t('offer.accepted')} icon="check" tone="success" />
        )}
      </Row>
    );
  }
  return (
    <Touchable
      accessibilityLabel={t('offer.acceptLabel', { field, value })}
      onPress={() => onAccept()}
      style={styles.row}
    >
      {description}
      <Text variant="bodyStrong" color="brand">
        {t('offer.accept')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: sizes.field,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
