import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createQueryClient } from '../api/createQueryClient';
import { useStableValue } from '../hooks/useStableValue';
import { SessionContext, type Session } from './SessionContext';

/** Each session has its own query client, so the next user gets none of its results. */
export function SessionProvider({
  user: latestUser,
  cache,
  signOut,
  children,
}: PropsWithChildren<Session>) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  // The server's profile usually equals the cached one, and then no screen needs to render again.
  const user = useStableValue(latestUser);
  const session = useMemo(
    () => ({ user, cache, signOut }),
    [user, cache, signOut],
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
