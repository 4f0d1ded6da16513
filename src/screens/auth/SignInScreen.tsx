import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onBack={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={address => setProgress({ email: address, isCodeSent: true })}
    />
  );
}
