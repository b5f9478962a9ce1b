import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services';
import { clearSession, startSession } from '@/services/session';

export interface CodeChallenge {
  email: string;
  expiresAtMs: number;
}

export function useRequestCode(): UseMutationResult<CodeChallenge, Error, string> {
  const { api, clock } = useServices();
  return useMutation({
    mutationFn: async (email) => {
      const { expiresInSeconds } = await api.auth.requestCode(email);
      return { email, expiresAtMs: clock.now().getTime() + expiresInSeconds * 1000 };
    },
  });
}

export function useSignIn(): UseMutationResult<void, Error, { email: string; code: string }> {
  const services = useServices();
  return useMutation({
    mutationFn: async ({ email, code }) => {
      const { token } = await services.api.auth.verifyCode(email, code);
      await startSession(services, token);
    },
  });
}

/** Clears this device even when the server cannot be reached to revoke the token. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await services.api.auth.deleteSession().catch(() => undefined);
      await clearSession(services);
    },
  });
}
