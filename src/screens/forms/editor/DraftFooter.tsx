import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormInput } from '../../../../domain/forms/FormInput';
import { Button, ErrorNotice, Notice, Row, Text } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface DraftFooterProps {
  control: Control<FormInput>;
  isRetired: boolean;
  isSubmitting: boolean;
  error: Error | null;
  onSave(): void;
  onSubmit(): void;
}

export function DraftFooter({
  control,
  isRetired,
  isSubmitting,
  error,
  onSave,
  onSubmit,
}: DraftFooterProps) {
  const { t } = useTranslation('forms');
  const isOnline = useIsOnline();
  const { errors, isSubmitted } = useFormState({ control });
  return (
    <>
      {isRetired ? (
        <Notice tone="warning" message={t('errors.templateRetired')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="bodySmall" color="danger" align="center">
          {t('editor.checkFields')}
        </Text>
      )}
      {!isOnline && (
        <Text variant="bodySmall" color="secondary" align="center">
          {t('editor.offline')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="outline"
          label={t('editor.saveDraft')}
          disabled={isSubmitting}
          onPress={onSave}
        />
        <Button
          grow
          icon="send-outline"
          label={t('editor.submit')}
          busy={isSubmitting}
          disabled={isRetired || !isOnline}
          onPress={onSubmit}
        />
      </Row>
    </>
  );
}
