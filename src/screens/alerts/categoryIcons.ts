import type { AlertCategory } from '@/api/alerts/api';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const CATEGORY_ICONS: Record<AlertCategory, { icon: IconName; tone: Tone }> = {
  charge: { icon: 'flash-outline', tone: 'success' },
  security: { icon: 'lock-closed-outline', tone: 'accent' },
  tires: { icon: 'disc-outline', tone: 'info' },
  battery: { icon: 'battery-half-outline', tone: 'success' },
  software: { icon: 'hardware-chip-outline', tone: 'neutral' },
};
