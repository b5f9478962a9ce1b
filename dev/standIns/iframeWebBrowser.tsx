import { useEffect, useRef } from 'react';

import type { WebBrowser, WebViewProps } from '@/platform/webView';

/** A cross-origin iframe hides its navigations, so the fake Tesla's callback page posts its own URL. */
function IframeWebView({ url, accessibilityLabel, shouldNavigate, onLoad }: WebViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<{ navigatedTo?: string }>): void {
      if (source === iframeRef.current?.contentWindow && data.navigatedTo) {
        shouldNavigate(data.navigatedTo);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldNavigate]);

  return <iframe ref={iframeRef} src={url} title={accessibilityLabel} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}

export const iframeWebBrowser: WebBrowser = {
  WebView: IframeWebView,
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
};
