import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createQueryClient } from '../api/createQueryClient';
import { SessionContext, type Session } from './SessionContext';

/** Each session has its own query client, so the next user gets none of its results. */
export function SessionProvider({
  user,
  cache,
  signOut,
  children,
}: PropsWithChildren<Session>) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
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
