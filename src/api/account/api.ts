import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Account = Schema<'Account'>;
export type AccountUpdate = Schema<'AccountUpdate'>;
export type Consent = Account['consent'];
export type ConsentCategory = keyof Consent;

export interface AccountApi {
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(http: HttpClient): AccountApi {
  return {
    getAccount: () => http.get('/account'),
    updateAccount: (body) => http.patch('/account', { body }),
    deleteAccount: () => http.delete('/account'),
  };
}
