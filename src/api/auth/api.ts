import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export interface AuthApi {
  requestCode(email: string): Promise<Schema<'CodeResponse'>>;
  verifyCode(email: string, code: string): Promise<Schema<'SignInResponse'>>;
  deleteSession(): Promise<void>;
}

/** Signing out does not wait long for a server that may be unreachable. */
const SIGN_OUT_TIMEOUT_MS = 3_000;

export function createAuthApi(http: HttpClient): AuthApi {
  return {
    requestCode: (email) => http.post('/auth/code', { body: { email } }),
    verifyCode: (email, code) => http.post('/auth/verify', { body: { email, code } }),
    deleteSession: () => http.delete('/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS }),
  };
}
