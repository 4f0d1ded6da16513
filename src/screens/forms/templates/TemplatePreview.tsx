import { useDeferredValue } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BLANK_INPUT } from '../../../../domain/forms/FormInput';
import {
  parseTemplateForm,
  type TemplateForm,
} from '../../../../domain/forms/TemplateForm';
import type { Site } from '../../../../domain/organisation/Site';
import { Text } from '../../../components/ui';
import { useFormInput } from '../../../hooks/forms/useFormInput';
import { useLanguage } from '../../../i18n/useLanguage';
import { DraftFilesProvider } from '../editor/DraftFilesProvider';
import { FormFields } from '../editor/FormFields';

/** The template being edited, rendered and validated by the same code as Form Editor. */
export function TemplatePreview({
  control,
  site,
}: {
  control: Control<TemplateForm>;
  site: Site;
}) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const definition = useWatch({
    control,
    compute: (values: TemplateForm) =>
      parseTemplateForm(values, language).definition,
  });
  const { name, kind, fields } = useDeferredValue(definition);
  const labelledFields = fields.map(field => ({
    ...field,
    label: field.label.trim() || t('templates.untitledField'),
  }));
  const { form, layout } = useFormInput(
    { kind, fields: labelledFields },
    site,
    BLANK_INPUT,
  );
  return (
    <DraftFilesProvider writer={null} storedFiles={[]}>
      {name.trim() ? (
        <Text role="heading" variant="title">
          {name}
        </Text>
      ) : null}
      <FormFields control={form.control} layout={layout} site={site} />
    </DraftFilesProvider>
  );
}
