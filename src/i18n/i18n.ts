import { createInstance } from 'i18next';

import * as translation from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

/** For code outside React. Components call `useTranslation`. */
export const { t } = i18n;

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...translation } } },
  initAsync: false,
  // Values are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
