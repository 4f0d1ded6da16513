import { useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  const showEmailStep = () => setProgress({ email, isCodeSent: false });
  useAndroidBack(isCodeSent, showEmailStep);
  return isCodeSent ? (
    <CodeStep email={email} onBack={showEmailStep} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={address => setProgress({ email: address, isCodeSent: true })}
    />
  );
}
