import { useCallback, useState } from 'react';
import { QueueProvider } from '../context/QueueContext';
import { SessionProvider } from '../context/SessionProvider';
import type { useSessionState } from '../hooks/useSessionState';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import { NotEnabledScreen } from '../screens/auth/NotEnabledScreen';
import { ProfileUnavailableScreen } from '../screens/auth/ProfileUnavailableScreen';
import { createLazyScreen } from './createLazyScreen';
import { RootNavigator } from './RootNavigator';

const SignInScreen = createLazyScreen(() =>
  import('../screens/auth/SignInScreen').then(module => module.SignInScreen),
);

export function SessionGate({
  state,
  retry,
  signOut,
}: ReturnType<typeof useSessionState>) {
  const [hasSignedOut, setHasSignedOut] = useState(false);
  const handleSignOut = useCallback(() => {
    setHasSignedOut(true);
    return signOut();
  }, [signOut]);

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'notEnabled':
      return <NotEnabledScreen onSignOut={handleSignOut} />;
    case 'unavailable':
      return (
        <ProfileUnavailableScreen onRetry={retry} onSignOut={handleSignOut} />
      );
    case 'active':
      return (
        <SessionProvider
          key={state.user.id}
          user={state.user}
          cache={state.cache}
          signOut={handleSignOut}
        >
          <QueueProvider>
            <RootNavigator opensLaunchLink={!hasSignedOut} />
          </QueueProvider>
        </SessionProvider>
      );
  }
}
