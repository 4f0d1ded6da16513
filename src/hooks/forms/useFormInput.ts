import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { fitInput, type FormInput } from '../../../domain/forms/FormInput';
import type { FormLayout } from '../../../domain/forms/FormTemplate';
import { validateForm } from '../../../domain/forms/validateForm';
import type { Site } from '../../../domain/organisation/Site';
import { useLanguage } from '../../i18n/useLanguage';
import { useStableValue } from '../useStableValue';
import { useIssueResolver } from './useIssueResolver';

/** The state of a form being filled in. Its error messages are translated. If the layout changes, the values that still fit are kept. */
export function useFormInput(
  { kind, fields }: FormLayout,
  site: Site,
  initialInput: FormInput,
) {
  const language = useLanguage();
  const layout = useStableValue({ kind, fields });
  const [defaultValues] = useState(() => fitInput(layout, initialInput));
  const listIssues = (input: FormInput) =>
    validateForm(layout, input, { language, site }).issues;

  const resolver = useIssueResolver(listIssues);
  const form = useForm<FormInput>({
    defaultValues,
    resolver,
    mode: 'onTouched',
    shouldFocusError: false,
  });

  useEffect(() => {
    form.reset(fitInput(layout, form.getValues()), { keepFieldsRef: true });
  }, [form, layout]);

  return { form, layout, listIssues };
}
