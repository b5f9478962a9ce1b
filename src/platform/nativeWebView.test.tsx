import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeWebBrowser } from './nativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function renderWebView() {
  const onError = jest.fn();
  await render(
    <nativeWebBrowser.WebView
      url="https://auth.example.com"
      accessibilityLabel="Sign-in page"
      shouldNavigate={() => false}
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
  return { webView: screen.getByLabelText('Sign-in page'), onError };
}

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s is reported as an error', async (eventName) => {
  const { webView, onError } = await renderWebView();

  await fireEvent(webView, eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});

// Android omits isTopFrame in its synchronous call.
test.each([
  [true, false],
  [undefined, false],
  [false, true],
])('with isTopFrame %s, loading a refused URL is allowed: %s', async (isTopFrame, expectedResult) => {
  const { webView } = await renderWebView();

  expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://example.com', isTopFrame })).toBe(expectedResult);
});
