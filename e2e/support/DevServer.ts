import { type APIRequestContext, expect, type Page } from '@playwright/test';

import type { Account } from '@/api/account/api';
import type { Car } from '@/api/cars/api';

import { apiUrl, controlUrl } from './environment';

export interface CarOptions {
  model?: Car['model'];
  name?: string;
  socPct?: number;
  capacityKwh?: number;
  position?: Account['home'];
  /** False leaves the car without any telemetry. */
  hasState?: boolean;
  historyDays?: number;
}

/** server/dev/control/schemas.py has the defaults: a subscriber with consent, a home, tariffs and one parked car. */
export interface UserOptions {
  email?: string;
  timezone?: string;
  units?: Account['units'];
  consent?: Partial<Account['consent']> | null;
  subscription?: 'trial' | 'active' | 'grace' | 'expired' | null;
  home?: Account['home'];
  quietHours?: { start: string; end: string };
  tariffs?: object[];
  cars?: CarOptions[];
}

export interface DevUser {
  id: string;
  email: string;
  token: string;
  cars: Pick<Car, 'id' | 'vin' | 'name' | 'model'>[];
  /** The id of the first car. */
  carId: string;
}

/** A CarSimulator method and its arguments in camelCase, such as `{ step: 'drive', km: 12 }`. */
export interface SimulatorStep {
  step: string;
  [argument: string]: unknown;
}

export interface ClockAdvance {
  seconds?: number;
  minutes?: number;
  hours?: number;
  days?: number;
  /** Moves on to the next occurrence of this HH:MM. */
  localTime?: string;
}

export interface Email {
  recipient: string;
  subject: string;
  body: string;
  code: string | null;
}

const REQUEST_TIMEOUT_MS = 100_000;
/** Long enough to fire the app's interval timers, so that displayed ages follow a jump of the clock. */
const TIMER_FLUSH_MS = 15_000;

/** The dev control API. Each call that moves the server's clock also moves the page's. */
export class DevServer {
  constructor(
    private readonly request: APIRequestContext,
    private readonly page: Page,
  ) {}

  /** Calls any endpoint of the control API. */
  sendControlRequest<Body>(method: string, path: string, data?: object): Promise<Body> {
    return this.fetchJson(`${controlUrl}${path}`, { method, data });
  }

  /** Calls the real API as `user`, as another device would. */
  sendApiRequest<Body>(user: Pick<DevUser, 'token'>, method: string, path: string, data?: object): Promise<Body> {
    return this.fetchJson(`${apiUrl}${path}`, { method, data, headers: { Authorization: `Bearer ${user.token}` } });
  }

  async reset(now: Date): Promise<void> {
    await this.sendControlRequest('DELETE', '/dev/data');
    await this.sendControlRequest('PUT', '/dev/clock', { now });
    await this.page.clock.install({ time: now });
  }

  async createUser(options: UserOptions = {}): Promise<DevUser> {
    const user = await this.sendControlRequest<DevUser>('POST', '/dev/users', options);
    await this.syncPageClock();
    return { ...user, carId: user.cars[0]?.id ?? '' };
  }

  /** Resolves when the server has processed the steps' telemetry. */
  async runSteps(carId: string, steps: SimulatorStep[]): Promise<void> {
    await this.sendControlRequest('POST', `/dev/cars/${carId}/steps`, { steps });
    await this.syncPageClock();
  }

  async triggerAlert(carId: string, type: string): Promise<void> {
    await this.sendControlRequest('POST', `/dev/cars/${carId}/alerts`, { type });
    await this.syncPageClock();
  }

  async advanceClock(advance: ClockAdvance): Promise<void> {
    await this.sendControlRequest('POST', '/dev/clock/advance', advance);
    await this.syncPageClock();
  }

  /** For the rest of the test, real time does not move the server's clock. */
  async pauseClock(): Promise<void> {
    await this.sendControlRequest('POST', '/dev/clock/pause');
  }

  async getNow(): Promise<Date> {
    return new Date((await this.sendControlRequest<{ now: string }>('GET', '/dev/clock')).now);
  }

  async syncPageClock(): Promise<void> {
    const now = await this.getNow();
    await this.page.clock.setSystemTime(now.getTime() - TIMER_FLUSH_MS);
    await this.page.clock.fastForward(TIMER_FLUSH_MS);
  }

  /** Newest first. */
  async getEmails(recipient: string): Promise<Email[]> {
    const path = `/dev/mail?to=${encodeURIComponent(recipient)}`;
    return (await this.sendControlRequest<{ emails: Email[] }>('GET', path)).emails;
  }

  async getSignInCode(recipient: string): Promise<string> {
    const code = (await this.getEmails(recipient)).find((email) => email.code)?.code;
    if (!code) {
      throw new Error(`No sign-in code was sent to ${recipient}`);
    }
    return code;
  }

  private async fetchJson<Body>(url: string, options: Parameters<APIRequestContext['fetch']>[1]): Promise<Body> {
    const response = await this.request.fetch(url, { ...options, timeout: REQUEST_TIMEOUT_MS });
    await expect(response).toBeOK();
    return response.status() === 204 ? (undefined as Body) : response.json();
  }
}
