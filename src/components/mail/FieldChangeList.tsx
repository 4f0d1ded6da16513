import { useTranslation } from 'react-i18next';
import { describeFieldChange } from '../../../domain/mail/describeEvent';
import type { FieldChange } from '../../../domain/mail/RoutingEvent';
import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../ui';

interface FieldChangeListProps {
  changes: readonly FieldChange[];
  timeZone: string;
}

/** The values before and after a correction. */
export function FieldChangeList({ changes, timeZone }: FieldChangeListProps) {
  const { t } = useTranslation('mail');
  const { formatDate } = useFormatters();

  return changes.map((change, index) => (
    <Text key={index} selectable variant="bodySmall" color="secondary">
      {describeFieldChange(t, change, { formatDate, timeZone })}
    </Text>
  ));
}
