import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Account = Schema<'Account'>;
export type AccountUpdate = Schema<'AccountUpdate'>;

export interface AccountApi {
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
}

export function createAccountApi(http: HttpClient): AccountApi {
  return {
    getAccount: () => http.get('/account'),
    updateAccount: (body) => http.patch('/account', { body }),
  };
}
