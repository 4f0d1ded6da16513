import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestCodeContract } from '../../../domain/auth/contracts';
import { Button, ErrorNotice, FormTextField } from '../../components/ui';
import { useRequestCode } from '../../hooks/useSignIn';
import { AuthFrame } from './AuthFrame';

const emailFormSchema = requestCodeContract.input.pick({ email: true });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) {
      requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  });

  return (
    <AuthFrame title={t('email.title')} message={t('email.intro')}>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {requestCode.error && (
        <ErrorNotice error={requestCode.error} onRetry={submitEmail} />
      )}
      <Button
        label={t('email.submit')}
        busy={requestCode.isPending}
        onPress={submitEmail}
      />
    </AuthFrame>
  );
}
