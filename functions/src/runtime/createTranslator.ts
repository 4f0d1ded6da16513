import { createInstance } from 'i18next';
import type { Language } from '../../../domain/common/Preferences';

type StripPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;
type TextParams = Record<string, string | number>;

/** Returns a translate function over flat i18next resources. Output is plain text, so nothing is escaped. */
export function createTranslator<Key extends string>(texts: {
  en: Record<Key, string>;
  fr: Record<NoInfer<Key>, string>;
}) {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: texts.en }, fr: { translation: texts.fr } },
    interpolation: { escapeValue: false },
    initAsync: false,
    showSupportNotice: false,
  });
  const translate = i18n.t as (key: string, options: object) => string;
  return (
    language: Language,
    key: StripPlural<Key>,
    params: TextParams = {},
  ): string => translate(key, { ...params, lng: language });
}
