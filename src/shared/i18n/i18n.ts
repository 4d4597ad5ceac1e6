// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { catalog } from './en/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalog };
  }
}

export const i18n = createInstance();

// With inline resources, `init` completes synchronously.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: catalog } },
  // Nothing renders HTML except Android notifications, whose adapter escapes the whole text.
  interpolation: { escapeValue: false },
});
