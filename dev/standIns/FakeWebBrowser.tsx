import { useEffect } from 'react';
import { View } from 'react-native';

import type { WebBrowser, WebViewProps } from '@/platform/webView';

/** Lets a test act as the embedded page. */
export class FakeWebBrowser implements WebBrowser {
  readonly openedUrls: string[] = [];
  readonly WebView = createWebView((props) => (this.page = props));
  /** The props of the web view that rendered last. */
  page: WebViewProps | undefined;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

function createWebView(onRender: (props: WebViewProps) => void) {
  return function FakeWebView(props: WebViewProps) {
    useEffect(() => void onRender(props));
    return <View aria-label={props.accessibilityLabel} />;
  };
}
