import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/common/calendar';
import {
  exportRegisterContract,
  registerRequestSchema,
  type RegisterRequest,
} from '../../../domain/reports/contracts';
import { getPeriods, PERIOD_NAMES } from '../../../domain/reports/periods';
import { useMailOptions } from '../../components/mail/useMailOptions';
import {
  Button,
  ChoiceField,
  Columns,
  ErrorNotice,
  FormChoiceField,
  FormDateField,
  Section,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/useLanguage';
import { useLanguageOptions } from '../letters/useLanguageOptions';
import { FormSiteField } from '../organisation/SitePicker';

const MIN_DATE_FIELD_WIDTH = 150;

export function RegisterForm({ onStarted }: { onStarted(): void }) {
  const { t } = useTranslation(['reports', 'mail']);
  const { siteIds } = useSession().user;
  const { directions } = useMailOptions();
  const language = useLanguage();
  const languages = useLanguageOptions();
  const periods = getPeriods(toCalendarDate(new Date(useNow())));
  const [periodName, setPeriodName] =
    useState<keyof typeof periods>('thisYear');
  const { control, handleSubmit, setValue, watch } = useForm<RegisterRequest>({
    resolver: zodResolver(registerRequestSchema),
    defaultValues: {
      siteId: siteIds[0] ?? '',
      direction: 'in',
      language,
      ...periods.thisYear,
    },
  });
  const exporting = useCommand(exportRegisterContract, {
    onSuccess: onStarted,
  });
  const [fromDate, toDate] = watch(['fromDate', 'toDate']);
  const period = periods[periodName];
  const hasCustomDates =
    fromDate !== period.fromDate || toDate !== period.toDate;

  function choosePeriod(name: keyof typeof periods): void {
    setPeriodName(name);
    setValue('fromDate', periods[name].fromDate);
    setValue('toDate', periods[name].toDate, { shouldValidate: true });
  }

  return (
    <Section title={t('form.title')} description={t('form.description')}>
      <FormSiteField
        includesInactive
        control={control}
        name="siteId"
        label={t('mail:fields.site')}
        siteIds={siteIds}
      />
      <FormChoiceField
        control={control}
        name="direction"
        label={t('mail:fields.direction')}
        options={directions}
      />
      <ChoiceField
        label={t('form.period')}
        options={PERIOD_NAMES.map(value => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={hasCustomDates ? null : periodName}
        onChange={choosePeriod}
      />
      <Columns minColumnWidth={MIN_DATE_FIELD_WIDTH}>
        <FormDateField
          control={control}
          name="fromDate"
          label={t('form.fromDate')}
        />
        <FormDateField
          control={control}
          name="toDate"
          label={t('form.toDate')}
        />
      </Columns>
      <FormChoiceField
        control={control}
        name="language"
        label={t('form.language')}
        options={languages}
      />
      <ErrorNotice error={exporting.error} />
      <Button
        icon="book-open-outline"
        label={t('form.submit')}
        busy={exporting.isPending}
        onPress={handleSubmit(request => exporting.mutate({ request }))}
      />
    </Section>
  );
}
