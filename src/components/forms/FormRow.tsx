import { useTranslation } from 'react-i18next';
import type { FormRequest } from '../../../domain/forms/FormRequest';
import { useFormatters } from '../../i18n/useFormatters';
import { ReferenceLine } from '../mail/ReferenceLine';
import { Row, RowCard, Text } from '../ui';
import { KIND_ICONS, STATUS_TONES } from './formAppearance';
import { FormStatusChip } from './FormStatusChip';
import { useFormText } from './useFormText';

interface FormRowProps {
  form: FormRequest;
  /** Replaces the holder or the date on the last line. */
  note?: string;
  active: boolean;
  onPress(): void;
}

export function FormRow({ form, note, active, onPress }: FormRowProps) {
  const { t } = useTranslation('forms');
  const { formatDate } = useFormatters();
  const { summarizeForm, describeHolder } = useFormText();
  const summary = summarizeForm(form);
  return (
    <RowCard tone={STATUS_TONES[form.status]} active={active} onPress={onPress}>
      <ReferenceLine
        reference={
          form.status === 'draft' ? t('list.notSubmitted') : form.reference
        }
        icon={KIND_ICONS[form.kind]}
        iconLabel={t(`kinds.${form.kind}`)}
      />
      <Text variant="bodyStrong" numberOfLines={2}>
        {form.templateName}
      </Text>
      {summary ? (
        <Text variant="bodySmall" color="secondary" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
      <Row wrap justify="space-between">
        <FormStatusChip status={form.status} />
        <Text variant="caption" color="muted">
          {note ?? describeHolder(form) ?? formatDate(form.updatedAt)}
        </Text>
      </Row>
    </RowCard>
  );
}
