import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  siteFieldsSchema,
  timeZoneSchema,
  type SiteFields,
} from '../../../../domain/admin/schemas';
import type { Language } from '../../../../domain/common/Preferences';
import { useLanguage } from '../../../i18n/useLanguage';

function buildNewSiteFields(language: Language): SiteFields {
  const deviceTimeZone = timeZoneSchema.safeParse(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const defaults = siteFieldsSchema
    .omit({ name: true, code: true })
    .parse({ timeZone: deviceTimeZone.data ?? 'UTC', language });
  return { ...defaults, name: '', code: '' };
}

/** A new site starts with the device's time zone and the admin's language. */
export function useSiteForm(fields: Partial<SiteFields> | null) {
  const language = useLanguage();
  const [defaultValues] = useState(() => ({
    ...buildNewSiteFields(language),
    ...fields,
  }));
  return useForm({ resolver: zodResolver(siteFieldsSchema), defaultValues });
}

export type SiteControl = ReturnType<typeof useSiteForm>['control'];
