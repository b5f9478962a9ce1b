import type { ComponentType } from 'react';

export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  /** Called before each top-level navigation, redirects included. Returning false cancels it. */
  shouldNavigate: (url: string) => boolean;
  onLoad: () => void;
  onError: () => void;
}

export interface WebBrowser {
  /** An embedded page that starts without cookies. */
  WebView: ComponentType<WebViewProps>;
  /** Opens url in the app that claims it, or else in the system browser. */
  openUrl: (url: string) => Promise<void>;
}
