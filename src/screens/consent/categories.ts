import type { ConsentCategory } from '@/api/account/api';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const CONSENT_CATEGORIES: { category: ConsentCategory; icon: IconName; tone: Tone }[] = [
  { category: 'location', icon: 'location-outline', tone: 'accent' },
  { category: 'trips', icon: 'map-outline', tone: 'info' },
  { category: 'diagnostics', icon: 'pulse-outline', tone: 'success' },
  { category: 'usage', icon: 'stats-chart-outline', tone: 'neutral' },
];

export const FULL_CONSENT = { location: true, trips: true, diagnostics: true, usage: true };
