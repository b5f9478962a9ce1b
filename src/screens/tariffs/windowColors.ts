import type { WindowLabel } from '@/api/tariffs/api';
import type { ColorName } from '@/theme';

export const WINDOW_COLORS: Record<WindowLabel, Record<'graphic' | 'band' | 'text', ColorName>> = {
  peak: { graphic: 'chartPeak', band: 'chartPeakBand', text: 'accentText' },
  offpeak: { graphic: 'chartOffPeak', band: 'chartOffPeakBand', text: 'infoText' },
};
