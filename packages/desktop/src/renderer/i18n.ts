import { createInstance } from 'i18next';

import companion from './locales/en.json';

declare module 'i18next' {
  interface ResourceNamespaceMap {
    companion: typeof companion;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { companion } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
