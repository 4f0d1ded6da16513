import { useTranslation } from 'react-i18next';
import { removeDuplicates } from '../../../../domain/common/arrays';
import {
  DateField,
  FormMultiChoiceField,
  IconButton,
  Row,
  Section,
  Stack,
  Text,
  useFormField,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import type { SiteControl } from './useSiteForm';
import { useWeekdayName } from './useWeekdayName';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function HolidaysField({ control }: { control: SiteControl }) {
  const { t } = useTranslation('admin');
  const { formatLongDate, formatWeekday } = useFormatters();
  const {
    value: holidays = [],
    onChange,
    error,
  } = useFormField({ control, name: 'holidays' });
  return (
    <Stack gap="xs">
      <DateField
        label={t('fields.holidays')}
        placeholder={t('sites.addHoliday')}
        value={null}
        error={error}
        onChange={date =>
          date && onChange(removeDuplicates([...holidays, date]).sort())
        }
      />
      {holidays.map(date => (
        <Row key={date}>
          <Stack fill>
            <Text>{`${formatWeekday(date)} ${formatLongDate(date)}`}</Text>
          </Stack>
          <IconButton
            icon="close"
            label={t('editor.remove', { name: formatLongDate(date) })}
            onPress={() =>
              onChange(holidays.filter(holiday => holiday !== date))
            }
          />
        </Row>
      ))}
    </Stack>
  );
}

export function CalendarSection({ control }: { control: SiteControl }) {
  const { t } = useTranslation('admin');
  const getWeekdayName = useWeekdayName();
  return (
    <Section
      title={t('sites.calendar')}
      description={t('sites.calendarDescription')}
    >
      <FormMultiChoiceField
        control={control}
        name="weekendDays"
        label={t('fields.weekendDays')}
        options={WEEKDAYS_FROM_MONDAY.map(day => ({
          value: day,
          label: getWeekdayName(day),
        }))}
      />
      <HolidaysField control={control} />
    </Section>
  );
}
