import { useEffect } from 'react';
import { Linking } from 'react-native';

import { type CheckRequest, openCheck } from '@/store/checkRequest';

const CHECK_LINK_PATTERN = /^[^?#]*\/check\/?(?:\?([^#]*))?(?:#|$)/i;
/** Longer than any car's id or name. It keeps a message that quotes the value short. */
const MAX_PARAMETER_LENGTH = 80;

function readParameter(parameters: URLSearchParams, name: string): string | undefined {
  return parameters.get(name)?.trim().slice(0, MAX_PARAMETER_LENGTH) || undefined;
}

/** Returns null when `url` is not a check link. */
export function parseCheckLink(url: string): CheckRequest | null {
  const match = CHECK_LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const parameters = new URLSearchParams(match[1]);
  return {
    topic: readParameter(parameters, 'topic'),
    car: readParameter(parameters, 'car'),
    shouldSpeak: ['true', '1'].includes(readParameter(parameters, 'speak')?.toLowerCase() ?? ''),
  };
}

function handleLink(url: string | null | undefined): void {
  const request = url ? parseCheckLink(url) : null;
  if (request) {
    openCheck(request);
  }
}

/** Opens the answer sheet for the link that launched the app, and for each later one. */
export function useCheckLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
