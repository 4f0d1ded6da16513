import { useTranslation } from 'react-i18next';
import { getDateInTimeZone } from '../../../domain/common/calendar';
import type { FieldChange } from '../../../domain/mail/RoutingEvent';
import { useFormatters } from '../../i18n/useFormatters';
import { Text, type ChoiceOption } from '../ui';
import { useMailOptions } from './useMailOptions';

type ChangedField = FieldChange['field'];

interface FieldChangeListProps {
  changes: readonly FieldChange[];
  timeZone: string;
}

/** The values before and after a correction. */
export function FieldChangeList({ changes, timeZone }: FieldChangeListProps) {
  const { t } = useTranslation('mail');
  const { formatDate } = useFormatters();
  const { channels, priorities, confidentialities } = useMailOptions();
  const optionsByField: Partial<Record<ChangedField, ChoiceOption<string>[]>> =
    {
      channel: channels,
      priority: priorities,
      confidentiality: confidentialities,
    };

  const formatValue = (field: ChangedField, value: FieldChange['after']) => {
    if (typeof value === 'number') {
      return formatDate(getDateInTimeZone(value, timeZone));
    }
    if (!value) {
      return t('timeline.emptyValue');
    }
    if (field === 'letterDate' || field === 'dueDate') {
      return formatDate(value);
    }
    return (
      optionsByField[field]?.find(option => option.value === value)?.label ??
      value
    );
  };

  return changes.map(({ field, before, after }, index) => (
    <Text key={index} selectable variant="bodySmall" color="secondary">
      {field === 'attachment'
        ? t('timeline.addedFile', { fileName: after })
        : t('timeline.change', {
            field: t(`fields.${field}`),
            before: formatValue(field, before),
            after: formatValue(field, after),
          })}
    </Text>
  ));
}
