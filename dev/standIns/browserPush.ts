import type { LocalAlert } from '@/push/Push';
import type { Clock } from '@/services';

import { FakePush } from './FakePush';

const STORAGE_KEY = 'fakePush';
const POLL_INTERVAL_MS = 500;
const TRAY_STYLE =
  'position:fixed;top:8px;left:8px;right:8px;z-index:1000;max-width:420px;margin:auto;display:grid;gap:8px';
const BANNER_STYLE =
  'display:flex;align-items:flex-start;border-radius:20px;background:#2A2A38;box-shadow:0 8px 24px #0005';
const BUTTON_STYLE =
  'border:0;background:none;color:#FFF;padding:12px 16px;font:14px/19px system-ui;text-align:left;cursor:pointer';

/** The preview's notifications. `confirm` stands in for the system's permission prompt. */
export const browserPush = new FakePush('undetermined', () =>
  window.confirm('Allow Joulebook to send you notifications?') ? 'granted' : 'denied',
);

function createElement(tagName: string, cssText: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

function createBanner(alert: LocalAlert): HTMLElement {
  const title = createElement('strong', 'display:block', alert.title);
  const openButton = createElement('button', `${BUTTON_STYLE};flex:1`, title, alert.body);
  const dismissButton = createElement('button', BUTTON_STYLE, '✕');
  const banner = createElement('div', BANNER_STYLE, openButton, dismissButton);
  dismissButton.ariaLabel = 'Dismiss notification';
  banner.dataset.testid = 'notification';
  banner.onclick = () => banner.remove();
  openButton.onclick = () => browserPush.tapAlert(alert);
  return banner;
}

/** A phone keeps the permission and the scheduled alerts when the app restarts, so the preview does on a reload. */
function persistAcrossReloads(): void {
  const state = localStorage.getItem(STORAGE_KEY) ?? '{}';
  Object.assign(
    browserPush,
    JSON.parse(state, (key, value) => (key === 'showAt' ? new Date(value) : value)),
  );
  window.addEventListener('pagehide', () => {
    const { permission, scheduledAlerts, tokens } = browserPush;
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ permission, scheduledAlerts, tokens }));
  });
}

/** Draws each alert of `browserPush` as a banner over the page, once it is due by `clock`. */
export function startBrowserPush(clock: Clock): void {
  persistAcrossReloads();
  const tray = document.body.appendChild(createElement('div', TRAY_STYLE));
  browserPush.onReceive(() => tray.prepend(...browserPush.shownAlerts.slice(-1).map(createBanner)));
  setInterval(() => {
    browserPush.replayDueAlerts(clock.now());
    // A sign-out empties shownAlerts.
    if (browserPush.shownAlerts.length === 0) tray.replaceChildren();
  }, POLL_INTERVAL_MS);
}
