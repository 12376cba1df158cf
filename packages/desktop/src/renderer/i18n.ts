import { createInstance } from 'i18next';

import companion from '../locales/en.json';

declare module 'i18next' {
  interface ResourceNamespaceMap {
    companion: typeof companion;
  }
}

export const i18n = createInstance();

// Numbers and dates follow the system's locale even where the text falls back to English.
void i18n.init({
  lng: new Intl.NumberFormat().resolvedOptions().locale,
  fallbackLng: 'en',
  resources: { en: { companion } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
