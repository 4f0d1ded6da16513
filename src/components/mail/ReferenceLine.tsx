import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text, type IconName } from '../ui';

interface ReferenceLineProps {
  reference: string;
  icon: IconName;
  iconLabel: string;
  isUrgent?: boolean;
  isRestricted?: boolean;
}

/** The first line of a row card. */
export function ReferenceLine({
  reference,
  icon,
  iconLabel,
  isUrgent,
  isRestricted,
}: ReferenceLineProps) {
  const { t } = useTranslation('mail');
  return (
    <Row gap="xs">
      <Icon name={icon} size="sm" color="muted" label={iconLabel} />
      <Stack fill>
        <Text variant="eyebrow" color="muted">
          {reference}
        </Text>
      </Stack>
      {isUrgent && (
        <>
          <Icon name="flag" size="xs" color="danger" />
          <Text variant="captionStrong" color="danger">
            {t('priority.urgent')}
          </Text>
        </>
      )}
      {isRestricted && (
        <Icon name="lock" size="sm" label={t('confidentiality.restricted')} />
      )}
    </Row>
  );
}
