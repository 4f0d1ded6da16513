import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { APPROVER_ROLES } from '../../../../domain/forms/FormTemplate';
import { parseOrNull } from '../../../../domain/forms/IssueCollector';
import { parseAmountMinor } from '../../../../domain/forms/money';
import {
  getAmountFieldKey,
  type StepForm,
  type TemplateForm,
} from '../../../../domain/forms/TemplateForm';
import { useFormText } from '../../../components/forms/useFormText';
import {
  FormChoiceField,
  Section,
  SelectField,
  TextField,
} from '../../../components/ui';
import { useLanguage } from '../../../i18n/useLanguage';
import { ApprovalStepsField } from '../../organisation/ApprovalStepsField';

export function ApprovalSection({
  control,
}: {
  control: Control<TemplateForm>;
}) {
  const { t } = useTranslation(['forms', 'common']);
  const language = useLanguage();
  const { formatAmount } = useFormText();
  const [kind, fields, currency] = useWatch({
    control,
    name: ['kind', 'fields', 'currency'],
  });
  const { field: steps, formState } = useController({ control, name: 'steps' });
  const { field: amountField } = useController({
    control,
    name: 'amountFieldKey',
  });
  const amountFieldKey = getAmountFieldKey({
    kind,
    fields,
    amountFieldKey: amountField.value,
  });
  const amountOptions = fields
    .filter(({ type }) => type === 'number')
    .map(({ key, label }) => ({
      value: key,
      label: label || t('templates.untitledField'),
    }));

  function renderThreshold(step: StepForm, onChange: (step: StepForm) => void) {
    const index = steps.value.indexOf(step);
    const text = step.threshold ?? '';
    const amountMinor = parseOrNull(() =>
      parseAmountMinor(text, { language, currency }),
    );
    return (
      <TextField
        optional
        keyboardType="decimal-pad"
        label={t('templates.threshold', { stepNumber: index + 1, currency })}
        hint={
          amountMinor === null
            ? undefined
            : t('editor.readAs', { value: formatAmount(amountMinor, currency) })
        }
        error={formState.errors.steps?.[index]?.threshold?.message}
        value={text}
        onChangeText={threshold => onChange({ ...step, threshold })}
      />
    );
  }

  return (
    <Section title={t('templates.approval')}>
      <FormChoiceField
        control={control}
        name="approverRole"
        label={t('templates.approverRole')}
        hint={
          steps.value.length > 0 ? t('templates.approverRoleHint') : undefined
        }
        options={APPROVER_ROLES.map(value => ({
          value,
          label: t(`common:roles.${value}`),
        }))}
      />
      {kind !== 'purchase' &&
        amountOptions.length > 0 &&
        steps.value.length > 0 && (
          <SelectField
            label={t('templates.amountField')}
            options={[
              { value: '', label: t('templates.noAmountField') },
              ...amountOptions,
            ]}
            value={amountFieldKey ?? ''}
            onChange={key => amountField.onChange(key || null)}
          />
        )}
      <ApprovalStepsField
        value={steps.value}
        onChange={steps.onChange}
        emptyMessage={t('templates.noSteps')}
        showsErrors={formState.isSubmitted}
        renderExtraFields={
          kind === 'purchase' || amountFieldKey ? renderThreshold : undefined
        }
      />
    </Section>
  );
}
