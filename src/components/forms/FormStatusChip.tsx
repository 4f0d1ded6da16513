import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../../domain/forms/FormRequest';
import { Chip } from '../ui';
import { STATUS_TONES } from './formAppearance';

export function FormStatusChip({ status }: { status: FormStatus }) {
  const { t } = useTranslation('forms');
  return <Chip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
