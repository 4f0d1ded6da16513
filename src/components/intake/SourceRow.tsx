import { useTranslation } from 'react-i18next';
import type { MailSource, SourceKind } from '../../../domain/intake/MailSource';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormatters } from '../../i18n/useFormatters';
import { Chip, Icon, Row, RowCard, Stack, Text, type IconName } from '../ui';

export const SOURCE_ICONS: Record<SourceKind, IconName> = {
  email: 'at',
  fax: 'fax',
  scanner: 'scanner',
};

const HEALTH_TONES = {
  paused: 'neutral',
  failing: 'danger',
  unchecked: 'info',
  working: 'success',
} as const;

function getHealth({
  active,
  lastError,
  lastCheckedAt,
}: MailSource): keyof typeof HEALTH_TONES {
  if (!active) {
    return 'paused';
  }
  if (lastError) {
    return 'failing';
  }
  return lastCheckedAt === null ? 'unchecked' : 'working';
}

export function SourceRow({
  source,
  onPress,
}: {
  source: MailSource;
  onPress?: () => void;
}) {
  const { t } = useTranslation('intake');
  const { formatDateTime } = useFormatters();
  const { describeDetails } = useErrorText();
  const { kind, lastError, lastSuccessAt } = source;
  const health = getHealth(source);
  return (
    <RowCard tone={HEALTH_TONES[health]} onPress={onPress}>
      <Row gap="xs">
        <Icon name={SOURCE_ICONS[kind]} size="sm" color="muted" />
        <Stack fill>
          <Text variant="eyebrow" color="muted">
            {t(`sources.kind.${kind}`)}
          </Text>
        </Stack>
        <Chip
          tone={HEALTH_TONES[health]}
          label={t(`sources.health.${health}`)}
        />
      </Row>
      <Text variant="bodyStrong" numberOfLines={2}>
        {source.name}
      </Text>
      {lastError && (
        <Text variant="bodySmall" color="danger">
          {describeDetails(lastError)}
        </Text>
      )}
      {lastSuccessAt !== null && (
        <Text variant="bodySmall" color="muted">
          {t('sources.lastSuccess', { time: formatDateTime(lastSuccessAt) })}
        </Text>
      )}
    </RowCard>
  );
}
