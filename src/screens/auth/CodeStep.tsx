import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CODE_LIFETIME_MINUTES,
  signInCodeSchema,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import {
  Button,
  ErrorNotice,
  Notice,
  Stack,
  TextField,
  useFormField,
} from '../../components/ui';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { useErrorText } from '../../i18n/useErrorText';
import { AuthFrame } from './AuthFrame';

const codeFormSchema = verifyCodeContract.input.pick({ code: true });

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation('auth');
  const { describeError } = useErrorText();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(email);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const field = useFormField({ control, name: 'code' });

  const submitCode = handleSubmit(({ code }) => {
    if (!verifyCode.isPending) {
      requestCode.reset();
      verifyCode.mutate(code);
    }
  });

  function handleChange(code: string) {
    field.onChange(code);
    if (signInCodeSchema.safeParse(code).success) {
      submitCode();
    } else if (verifyCode.isError) {
      verifyCode.reset();
    }
  }

  function resendCode() {
    reset();
    verifyCode.reset();
    requestCode.mutate(email);
  }

  return (
    <AuthFrame
      title={t('code.title')}
      message={t('code.intro', { email, minutes: CODE_LIFETIME_MINUTES })}
    >
      <TextField
        ref={field.ref}
        label={t('code.label')}
        value={field.value}
        error={verifyCode.error ? describeError(verifyCode.error) : field.error}
        onChangeText={handleChange}
        onSubmitEditing={() => submitCode()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {requestCode.isSuccess && (
        <Notice tone="success" message={t('code.resent')} />
      )}
      {requestCode.error && <ErrorNotice error={requestCode.error} />}
      <Button
        label={t('signIn')}
        busy={verifyCode.isPending}
        onPress={submitCode}
      />
      <Stack gap="xxs">
        <Button
          variant="text"
          label={t('code.resend')}
          busy={requestCode.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label={t('code.changeEmail')} onPress={onBack} />
      </Stack>
    </AuthFrame>
  );
}
