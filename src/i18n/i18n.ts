import { createInstance } from 'i18next';

import * as translation from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

/** The language does not change while the app runs, so components need no hook. */
export const { t } = i18n;

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...translation } } },
  initAsync: false,
  // Without an explicit separator, every call tests whether its key is a sentence.
  keySeparator: '.',
  nsSeparator: false,
  // Values are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
