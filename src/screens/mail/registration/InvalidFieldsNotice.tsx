import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';

const SELF_LABELLED_FIELDS = [
  'subject',
  'letterDate',
  'externalRef',
  'correspondentName',
  'correspondentOrg',
  'correspondentEmail',
  'correspondentFax',
  'correspondentAddress',
  'dueDate',
] as const;

/** Names the invalid fields beside the Save button, because they may be scrolled out of view. */
export function InvalidFieldsNotice({
  form: { control },
}: {
  form: RegistrationForm;
}) {
  const { t } = useTranslation('mail');
  const { errors } = useFormState({ control });
  const isOutgoing = useWatch({ control, name: 'direction' }) === 'out';
  const labels = [
    ...SELF_LABELLED_FIELDS.map(field => errors[field] && t(`fields.${field}`)),
    errors.receivedAt &&
      t(isOutgoing ? 'fields.sentDate' : 'fields.receivedAt'),
    errors.sendingUnitId && t('fields.sendingUnit'),
    errors.ownerUnitId &&
      t(isOutgoing ? 'fields.sendingUnit' : 'fields.targetUnit'),
  ].filter(Boolean);
  return (
    labels.length > 0 && (
      <Notice
        tone="danger"
        message={t('register.checkFields', { fields: labels.join(', ') })}
      />
    )
  );
}
