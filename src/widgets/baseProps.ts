// The native build bundles this file with the initial layouts, where only relative imports resolve.
// A default import fails there too, because it needs a Babel helper.
import { appName } from '../i18n/locales/en/common.json';
import { ageSuffix, signedOut } from '../i18n/locales/en/widgets.json';
import { darkColors, lightColors, progressGradients, type Colors } from '../theme/colors';
import { heroGradients } from '../theme/hero';

import type { CarWidgetProps, WidgetPalette } from './props';

export const APP_URL = 'joulebook://';

function buildPalette(colors: Colors): WidgetPalette {
  return {
    background: colors.surface,
    text: colors.textPrimary,
    secondaryText: colors.textSecondary,
    staleText: colors.warningText,
    track: colors.sliderTrack,
    bar: { default: colors.accent, charging: colors.success, asleep: progressGradients.stale[0] },
  };
}

export const WIDGET_PALETTES = { light: buildPalette(lightColors), dark: buildPalette(darkColors) };

/** Builds the props of a widget that has no car and shows `message`. */
export function buildMessageProps(message: string): CarWidgetProps {
  return {
    cars: [],
    fallback: { name: appName, message, url: APP_URL },
    ageSuffix,
    palettes: WIDGET_PALETTES,
    heroPalette: { ...WIDGET_PALETTES.dark, secondaryText: heroGradients.asleep.textSecondary },
    heroGradients: {
      default: [...heroGradients.default.colors],
      charging: [...heroGradients.charging.colors],
      asleep: [...heroGradients.asleep.colors],
    },
  };
}

export const SIGNED_OUT_PROPS = buildMessageProps(signedOut);
