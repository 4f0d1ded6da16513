import { useTranslation } from 'react-i18next';
import type { SubmittedForm } from '../../../../domain/forms/FormRequest';
import { findPeriodField } from '../../../../domain/forms/FormTemplate';
import { listFieldFiles } from '../../../../domain/forms/listFieldFiles';
import { useFormText } from '../../../components/forms/useFormText';
import { LabelValue, Section, Text } from '../../../components/ui';
import { AttachmentGallery } from '../../files/AttachmentGallery';

export function ValuesSection({ form }: { form: SubmittedForm }) {
  const { t } = useTranslation('forms');
  const { formatValue, formatDayCount } = useFormText();
  const { template, values, files, leave } = form;
  const filledFields = template.fields.filter(
    ({ key }) => values[key] !== null,
  );
  if (filledFields.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.values')}>
      {filledFields.map(field =>
        field.type === 'attachment' ? (
          <LabelValue key={field.key} label={field.label}>
            <AttachmentGallery
              files={listFieldFiles(values[field.key], files)}
              isRestricted={false}
            />
          </LabelValue>
        ) : (
          <LabelValue
            key={field.key}
            label={field.label}
            value={formatValue(form, field)}
          >
            {leave && field === findPeriodField(template.fields) && (
              <Text variant="bodyStrong" color="brand">
                {formatDayCount(leave.dayCount)}
              </Text>
            )}
          </LabelValue>
        ),
      )}
    </Section>
  );
}
