import { useTranslation } from 'react-i18next';
import type { HalfDays } from '../../../../domain/forms/FormInput';
import { Checkbox, ChoiceField, Stack } from '../../ui';

const DAY_PARTS = ['wholeDay', 'morning', 'afternoon'] as const;

interface HalfDaysInputProps {
  isSingleDay: boolean;
  value: HalfDays;
  onChange(value: HalfDays): void;
}

function getDayPart({
  startsAtNoon,
  endsAtNoon,
}: HalfDays): (typeof DAY_PARTS)[number] | null {
  if (startsAtNoon) {
    return endsAtNoon ? null : 'afternoon';
  }
  return endsAtNoon ? 'morning' : 'wholeDay';
}

export function HalfDaysInput({
  isSingleDay,
  value,
  onChange,
}: HalfDaysInputProps) {
  const { t } = useTranslation('forms');
  if (isSingleDay) {
    return (
      <ChoiceField
        label={t('leave.dayPart')}
        options={DAY_PARTS.map(part => ({
          value: part,
          label: t(`leave.${part}`),
        }))}
        value={getDayPart(value)}
        onChange={part =>
          onChange({
            startsAtNoon: part === 'afternoon',
            endsAtNoon: part === 'morning',
          })
        }
      />
    );
  }
  return (
    <Stack gap="xxs">
      <Checkbox
        label={t('leave.startsAtNoon')}
        value={value.startsAtNoon}
        onChange={startsAtNoon => onChange({ ...value, startsAtNoon })}
      />
      <Checkbox
        label={t('leave.endsAtNoon')}
        value={value.endsAtNoon}
        onChange={endsAtNoon => onChange({ ...value, endsAtNoon })}
      />
    </Stack>
  );
}
