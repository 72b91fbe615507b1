import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getLanguage } from '../../locales/i18n';
import { completeSignIn } from '../../services/account/access';
import { api } from '../../services/api/client';
import { getDevice } from '../../services/device';

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { body: { email, language: getLanguage() } }),
    meta: { showsOwnError: true },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => completeSignIn(await api.post('/auth/verify', { body: { email, code } })),
    meta: { showsOwnError: true },
  });
}

export function useGoogleSignIn(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const idToken = await getDevice().requestGoogleIdToken?.();
      if (idToken) await completeSignIn(await api.post('/auth/google', { body: { idToken } }));
    },
  });
}
