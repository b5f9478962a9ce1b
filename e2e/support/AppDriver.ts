import { expect, type Page } from '@playwright/test';

import type { TabParamList } from '@/navigation/types';

import type { DevServer, DevUser } from './DevServer';
import { apiUrl, previewUrl } from './environment';

/** Actions that the tests of several areas share. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly server: DevServer,
    private readonly allowConsoleError: (pattern: RegExp) => void,
  ) {}

  /** Launches the app signed in as `user`, at a deep link's `path`. */
  async open(user: Pick<DevUser, 'token'>, path = '/'): Promise<void> {
    // Any document of the origin gives access to its storage; this one does not start the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate((token) => {
      localStorage.clear();
      localStorage.setItem('sessionToken', token);
    }, user.token);
    await this.page.goto(path);
  }

  /** Goes from Welcome to the code screen. */
  async requestCode(email: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Sign in' }).click();
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.page.getByRole('button', { name: 'Send code' }).click();
    await expect(this.page.getByText('Check your email')).toBeVisible();
  }

  /** Signs in from Welcome with the emailed code. */
  async signIn(email: string): Promise<void> {
    await this.requestCode(email);
    await this.page.getByRole('textbox', { name: 'Six-digit code' }).fill(await this.server.getSignInCode(email));
    await expect(this.page.getByText('Check your email')).toBeHidden();
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Cuts the network. The app itself still loads, as an installed one does. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    this.allowConsoleError(/ERR_INTERNET_DISCONNECTED|WebSocket/);
    if (isOn) {
      await this.page.route(`${previewUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    }
    await this.page.context().setOffline(isOn);
  }

  /** Answers the API requests whose path matches the glob `path` with `status`. Undo it with `page.unrouteAll()`. */
  async failRequests(path: string, status: number): Promise<void> {
    this.allowConsoleError(new RegExp(`status of ${status}`));
    await this.page.route(`${apiUrl}${path}`, (route) =>
      route.fulfill({ status, json: { code: 'injected_failure', message: `HTTP ${status}` } }),
    );
  }

  /** Leaves the API requests whose path matches the glob `path` unanswered, to show a loading state. */
  async holdRequests(path: string): Promise<void> {
    await this.page.route(`${apiUrl}${path}`, () => undefined);
  }
}
