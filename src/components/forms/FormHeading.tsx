import type { SubmittedForm } from '../../../domain/forms/FormRequest';
import { IconCircle, Row, Stack, Text } from '../ui';
import { KIND_ICONS, STATUS_TONES } from './formAppearance';
import { FormStatusChip } from './FormStatusChip';
import { useFormText } from './useFormText';

export function FormHeading({ form }: { form: SubmittedForm }) {
  const holder = useFormText().describeHolder(form);
  return (
    <Stack gap="smd">
      <Row gap="smd">
        <IconCircle
          size="lg"
          icon={KIND_ICONS[form.kind]}
          tone={STATUS_TONES[form.status]}
        />
        <Stack fill gap="xxs">
          <Text role="heading" variant="title">
            {form.templateName}
          </Text>
          <Text
            variant="bodySmall"
            color="secondary"
          >{`${form.requesterName} · ${form.unitName}`}</Text>
        </Stack>
      </Row>
      <Row wrap>
        <FormStatusChip status={form.status} />
        {holder && (
          <Text variant="label" color="secondary">
            {holder}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
