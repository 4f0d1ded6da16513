import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDateInTimeZone } from '../../../../domain/common/calendar';
import { parseOrNull } from '../../../../domain/forms/IssueCollector';
import {
  buildLeave,
  getLeaveBalance,
  getYear,
  listOverlaps,
} from '../../../../domain/forms/leave';
import { parseDateRange } from '../../../../domain/forms/validateForm';
import type { Site } from '../../../../domain/organisation/Site';
import { DateRangeInput } from '../../../components/forms/fields/DateRangeInput';
import { HalfDaysInput } from '../../../components/forms/fields/HalfDaysInput';
import type { FieldInputProps } from '../../../components/forms/fields/useFieldInput';
import {
  OverlapNotice,
  useBalanceText,
} from '../../../components/forms/leaveParts';
import { useFormText } from '../../../components/forms/useFormText';
import { Notice, Stack } from '../../../components/ui';
import { useOwnAbsences } from '../../../hooks/forms/useOwnAbsences';

/** The dates of a leave, with its half days, its working days and the user's other leave. */
export function LeavePeriodInput({
  control,
  field,
  site,
}: FieldInputProps & { site: Site }) {
  const { t } = useTranslation('forms');
  const { formatDayCount } = useFormText();
  const describeBalance = useBalanceText();
  const value = useWatch({ control, name: `values.${field.key}`, exact: true });
  const { field: halfDays } = useController({ control, name: 'halfDays' });

  const range = parseOrNull(() => parseDateRange(value));
  const leave =
    range &&
    parseOrNull(() => buildLeave({ ...range, ...halfDays.value }, site));
  const startDate =
    range?.startDate ?? getDateInTimeZone(Date.now(), site.timeZone);
  const absences = useOwnAbsences(startDate);

  return (
    <Stack gap="smd">
      <DateRangeInput control={control} field={field} />
      {range && (
        <HalfDaysInput
          isSingleDay={range.startDate === range.endDate}
          value={halfDays.value}
          onChange={halfDays.onChange}
        />
      )}
      <Notice
        tone="brand"
        icon="calendar-check-outline"
        title={leave ? formatDayCount(leave.dayCount) : undefined}
        message={
          absences
            ? describeBalance(getLeaveBalance(absences, getYear(startDate)))
            : t('leave.calendarHint')
        }
      />
      {leave && absences && (
        <OverlapNotice
          title={t('leave.ownOverlap')}
          overlaps={listOverlaps(leave, absences)}
        />
      )}
    </Stack>
  );
}
