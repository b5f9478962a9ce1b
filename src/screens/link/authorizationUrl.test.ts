import { classifyNavigation } from './authorizationUrl';

const authorization = {
  url: 'https://auth.tesla.com/oauth2/v3/authorize?state=s',
  redirectUri: 'https://joulebook.test/tesla/callback',
};

test.each(['https://auth.tesla.com/oauth2/v3/authorize/mfa', 'https://tesla.com/support', 'about:blank'])(
  'allows %s',
  (url) => {
    expect(classifyNavigation(url, authorization)).toEqual({ kind: 'allowed' });
  },
);

test.each([
  'http://auth.tesla.com/',
  'https://nottesla.com/',
  'https://auth.tesla.com.other.test/',
  'https://auth.tesla.com@other.test/',
  'https://joulebook.test/tesla/callback-other?code=c&state=s',
  'https://other.test/tesla/callback?code=c&state=s',
  'mailto:support@other.test',
  'not a url',
])('blocks %s', (url) => {
  expect(classifyNavigation(url, authorization)).toEqual({ kind: 'blocked' });
});

test('reads the code and state from the redirect', () => {
  const navigation = classifyNavigation(`${authorization.redirectUri}?code=EU_a%2Bb&state=s`, authorization);

  expect(navigation).toEqual({ kind: 'granted', result: { code: 'EU_a+b', state: 's' } });
});

test('treats a redirect without a code as a denial', () => {
  const navigation = classifyNavigation(`${authorization.redirectUri}?error=access_denied&state=s`, authorization);

  expect(navigation).toEqual({ kind: 'denied' });
});
