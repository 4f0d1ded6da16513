import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../../domain/common/calendar';
import {
  exportFormsContract,
  exportPeriodSchema,
} from '../../../../domain/forms/contracts';
import { getStartOfYear } from '../../../../domain/forms/leave';
import {
  Button,
  ErrorNotice,
  FormDateField,
  IconButton,
  Sheet,
} from '../../../components/ui';
import { useShareDownload } from '../../../hooks/useShareDownload';
import { useLanguage } from '../../../i18n/useLanguage';

function ExportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const today = toCalendarDate(new Date());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(exportPeriodSchema),
    defaultValues: { startDate: getStartOfYear(today), endDate: today },
  });
  const { mutate, isPending, error } = useShareDownload(exportFormsContract);
  const exportPeriod = handleSubmit(period =>
    mutate({ period, language }, { onSuccess: onClose }),
  );
  return (
    <Sheet
      visible
      title={t('fulfilment.export')}
      subtitle={t('fulfilment.period')}
      onClose={onClose}
      footer={
        <Button
          icon="download-outline"
          label={t('fulfilment.export')}
          busy={isPending}
          onPress={exportPeriod}
        />
      }
    >
      <FormDateField
        control={control}
        name="startDate"
        label={t('range.startDate')}
      />
      <FormDateField
        control={control}
        name="endDate"
        label={t('range.endDate')}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}

export function ExportButton() {
  const { t } = useTranslation('forms');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('fulfilment.export')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
