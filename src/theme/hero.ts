import { darkColors, type Colors } from './colors';

export interface HeroGradient {
  colors: readonly [string, string, string];
  locations: readonly [number, number, number];
  glowColor: string;
  glowOpacity: number;
  textSecondary: string;
}

export type HeroVariant = 'default' | 'charging' | 'asleep' | 'recap';

export const heroGradients: Record<HeroVariant, HeroGradient> = {
  default: {
    colors: ['#0B0F1A', '#1B1442', '#2A1766'],
    locations: [0, 0.6, 1],
    glowColor: '#7C3AED',
    glowOpacity: 0.66,
    textSecondary: '#C3C2DE',
  },
  charging: {
    colors: ['#0B0F1A', '#0C1E25', '#0C302D'],
    locations: [0, 0.6, 1],
    glowColor: '#10B981',
    glowOpacity: 0.42,
    textSecondary: '#B2C9C8',
  },
  asleep: {
    colors: ['#0B0F1A', '#171C2C', '#242A3F'],
    locations: [0, 0.6, 1],
    glowColor: '#64748B',
    glowOpacity: 0.4,
    textSecondary: '#B4BCCC',
  },
  recap: {
    colors: ['#5B21B6', '#2E1672', '#0F1026'],
    locations: [0, 0.5, 1],
    glowColor: '#A78BFA',
    glowOpacity: 0.5,
    textSecondary: '#DDD6FE',
  },
};

const HERO_OVERLAY = 'rgba(255, 255, 255, 0.12)';

/** Hero surfaces use the dark tokens in both themes, with translucent tracks and badges. */
export function getHeroColors(variant: HeroVariant): Colors {
  return {
    ...darkColors,
    textSecondary: heroGradients[variant].textSecondary,
    onSurfaceVariant: darkColors.textPrimary,
    surface: HERO_OVERLAY,
    surfaceVariant: HERO_OVERLAY,
    border: HERO_OVERLAY,
    skeleton: HERO_OVERLAY,
    sliderTrack: HERO_OVERLAY,
  };
}
