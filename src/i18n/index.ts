import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { ...en } },
  initAsync: false,
  // React Native renders no HTML, so escaping would show entities in car names and notes.
  interpolation: { escapeValue: false },
});
