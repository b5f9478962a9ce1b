import type { TeslaAuthorization, TeslaAuthorizationResult } from '@/api/tesla/api';

export type Navigation =
  | { kind: 'allowed' }
  | { kind: 'blocked' }
  | { kind: 'denied' }
  | { kind: 'granted'; result: TeslaAuthorizationResult };

const TESLA_HOSTNAME_PATTERN = /(^|\.)tesla\.com$/;

/** Decides what the web view does with `url`: only Tesla's pages load, and the redirect URI ends the flow. */
export function classifyNavigation(url: string, authorization: TeslaAuthorization): Navigation {
  if (url === 'about:blank') {
    return { kind: 'allowed' };
  }
  if (!URL.canParse(url)) {
    return { kind: 'blocked' };
  }
  const { origin, pathname, protocol, hostname, searchParams } = new URL(url);
  const redirectUrl = new URL(authorization.redirectUri);
  if (origin === redirectUrl.origin && pathname === redirectUrl.pathname) {
    const code = searchParams.get('code');
    const state = searchParams.get('state');
    return code && state ? { kind: 'granted', result: { code, state } } : { kind: 'denied' };
  }
  const isTeslaPage = protocol === 'https:' && TESLA_HOSTNAME_PATTERN.test(hostname);
  return { kind: isTeslaPage || origin === new URL(authorization.url).origin ? 'allowed' : 'blocked' };
}
