import { createInstance } from 'i18next';
import { uz } from './uz';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof uz };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'uz',
  resources: { uz: { translation: uz } },
  initAsync: false,
  // React Native renders text as text, so escaping would only corrupt apostrophes.
  interpolation: { escapeValue: false },
});
