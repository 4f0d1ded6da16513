import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useRef } from 'react';
import {
  requestCodeContract,
  verifyCodeContract,
} from '../../domain/auth/contracts';
import { useApi } from '../context/ApiContext';
import { useFirebase } from '../context/FirebaseContext';
import { useLanguage } from '../i18n/useLanguage';

export function useRequestCode() {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) =>
      api.call(requestCodeContract, { email, language }),
  });
}

export function useVerifyCode(email: string) {
  const api = useApi();
  const { auth } = useFirebase();
  // A code works once, so a retry after a failed token exchange must reuse its token.
  const verifiedRef = useRef<{ code: string; token: string } | null>(null);
  return useMutation({
    mutationFn: async (code: string) => {
      if (verifiedRef.current?.code !== code) {
        const { token } = await api.call(verifyCodeContract, { email, code });
        verifiedRef.current = { code, token };
      }
      await signInWithCustomToken(auth, verifiedRef.current.token);
    },
    gcTime: 0,
  });
}
