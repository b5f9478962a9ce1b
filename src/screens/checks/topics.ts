import type { CheckTopic } from '@/api/checks/api';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const TOPIC_STYLES: Record<CheckTopic, { icon: IconName; tone: Tone }> = {
  status: { icon: 'car-sport-outline', tone: 'accent' },
  battery: { icon: 'battery-half-outline', tone: 'success' },
  locks: { icon: 'lock-closed-outline', tone: 'accent' },
  charging: { icon: 'flash-outline', tone: 'success' },
  tires: { icon: 'disc-outline', tone: 'info' },
};

export const TOPICS = Object.keys(TOPIC_STYLES) as CheckTopic[];
