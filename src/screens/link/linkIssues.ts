import type { Car } from '@/api/cars/api';
import type { CarLink, TeslaVehicle } from '@/api/tesla/api';
import type { IconName } from '@/components';

/** A reason why a car sends no data, or less than the user allowed. */
export type LinkIssue =
  | Exclude<TeslaVehicle['eligibility'], 'ready'>
  | Exclude<CarLink['status'], 'active' | 'pending'>
  | 'location_scope_missing';

export type SetupIssue = 'key_missing' | 'key_limit_reached' | 'streaming_disabled';

interface IssueStyle {
  tone: 'warning' | 'error';
  icon: IconName;
  action?: 'addKey' | 'showSteps' | 'reconnect' | 'check';
}

export const ISSUE_STYLES: Record<LinkIssue, IssueStyle> = {
  key_missing: { tone: 'warning', icon: 'key-outline', action: 'addKey' },
  key_limit_reached: { tone: 'warning', icon: 'key-outline', action: 'showSteps' },
  streaming_disabled: { tone: 'warning', icon: 'toggle-outline', action: 'showSteps' },
  unsupported_firmware: { tone: 'warning', icon: 'cloud-download-outline', action: 'check' },
  unsupported_hardware: { tone: 'error', icon: 'close-circle-outline' },
  unsupported_model: { tone: 'error', icon: 'close-circle-outline' },
  not_owner: { tone: 'error', icon: 'close-circle-outline' },
  max_configs: { tone: 'warning', icon: 'apps-outline', action: 'check' },
  rejected: { tone: 'warning', icon: 'warning-outline', action: 'check' },
  not_in_account: { tone: 'error', icon: 'unlink-outline', action: 'reconnect' },
  unlinked: { tone: 'error', icon: 'unlink-outline', action: 'reconnect' },
  subscription_lapsed: { tone: 'error', icon: 'pause-circle-outline' },
  token_expired: { tone: 'error', icon: 'unlink-outline', action: 'reconnect' },
  location_scope_missing: { tone: 'warning', icon: 'location-outline', action: 'reconnect' },
};

export function isSetupIssue(issue: string | undefined): issue is SetupIssue {
  return issue === 'key_missing' || issue === 'key_limit_reached' || issue === 'streaming_disabled';
}

/** `link` is undefined while it loads, when the car's own status can already show an expired link. */
export function getLinkIssue(car: Car, link: CarLink | undefined): LinkIssue | undefined {
  if (car.status === 'token_expired') {
    return 'token_expired';
  }
  if (link && link.status !== 'active' && link.status !== 'pending') {
    return link.status;
  }
  return link?.isLocationScopeMissing ? 'location_scope_missing' : undefined;
}
