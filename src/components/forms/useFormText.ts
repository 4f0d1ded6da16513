import { useMemo } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { createFormText } from './createFormText';

export function useFormText() {
  const language = useLanguage();
  return useMemo(() => createFormText(language), [language]);
}
