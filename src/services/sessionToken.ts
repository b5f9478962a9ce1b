import type { Adapters } from './Services';

/** app-intents/ChecksClient.swift reads the Keychain item with this key. */
export const SESSION_TOKEN_KEY = 'sessionToken';

export function getSessionToken({ secureStorage }: Pick<Adapters, 'secureStorage'>): Promise<string | null> {
  return secureStorage.getItem(SESSION_TOKEN_KEY);
}
