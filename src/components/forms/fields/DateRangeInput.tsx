import { useTranslation } from 'react-i18next';
import {
  toDateRange,
  type DateRange,
} from '../../../../domain/forms/FormInput';
import { Columns, DateField, FieldError, Stack, Text } from '../../ui';
import { useFieldInput, type FieldInputProps } from './useFieldInput';

const DATE_COLUMN_WIDTH = 150;
const CLEARABLE_DATE_COLUMN_WIDTH = 200;

export function DateRangeInput(props: FieldInputProps) {
  const { t } = useTranslation('forms');
  const { value, onChange, onBlur, fieldProps } = useFieldInput(props);
  const { label, optional, error } = fieldProps;
  const { startDate, endDate } = toDateRange(value);

  function changeRange(range: DateRange): void {
    onChange(range);
    onBlur();
  }

  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text variant="bodyStrong">{label}</Text>
      <Columns
        minColumnWidth={
          optional ? CLEARABLE_DATE_COLUMN_WIDTH : DATE_COLUMN_WIDTH
        }
      >
        <DateField
          label={t('range.startDate')}
          optional={optional}
          value={startDate || null}
          onChange={date =>
            changeRange({
              startDate: date ?? '',
              endDate: endDate || (date ?? ''),
            })
          }
        />
        <DateField
          label={t('range.endDate')}
          optional={optional}
          value={endDate || null}
          onChange={date => changeRange({ startDate, endDate: date ?? '' })}
        />
      </Columns>
      {error && <FieldError message={error} />}
    </Stack>
  );
}
