import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebBrowser, WebViewProps } from './webView';

// The library hands a URL outside originWhitelist to the system. With every origin listed, shouldNavigate decides.
const ALL_ORIGINS = ['*'];

function NativeWebView({ url, accessibilityLabel, shouldNavigate, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      incognito
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      // Subframes are exempt because a sign-in page embeds a third party's captcha.
      onShouldStartLoadWithRequest={(request) => request.isTopFrame === false || shouldNavigate(request.url)}
      onLoad={onLoad}
      onError={onError}
      // The system can end the page's process while the user is in an authenticator app, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

export const nativeWebBrowser: WebBrowser = {
  WebView: NativeWebView,
  openUrl: (url) => Linking.openURL(url),
};
