import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../domain/common/Preferences';

export function useLanguageOptions() {
  const { t } = useTranslation();
  return LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) }));
}
