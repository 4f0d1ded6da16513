import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

export function PaperLabelChip({ label }: { label: string }) {
  const { t } = useTranslation('offline');
  return <Chip icon="tag-outline" label={t('paperLabel', { label })} />;
}
