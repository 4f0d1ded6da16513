import { useCallback, useEffect, useState } from 'react';
import { useFirebase } from '../context/FirebaseContext';
import {
  SessionMonitor,
  type SessionState,
} from '../repositories/SessionMonitor';
import { useAdapters } from '../services/AdaptersContext';

/** Called once, at the root. Screens use `useSession`. */
export function useSessionState() {
  const firebase = useFirebase();
  const adapters = useAdapters();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const monitor = new SessionMonitor(firebase, adapters, setState);
    return () => monitor.close();
  }, [firebase, adapters, retryCount]);

  const retry = useCallback(() => {
    setState({ status: 'loading' });
    setRetryCount(count => count + 1);
  }, []);
  const signOut = useCallback(() => {
    // Firebase Auth may first finish a slow request, and the user's screens must not stay open meanwhile.
    setState({ status: 'loading' });
    return firebase.auth.signOut().catch(retry);
  }, [firebase, retry]);
  return { state, retry, signOut };
}
