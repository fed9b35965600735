import { createInstance } from 'i18next';
import { uz } from './uz';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof uz };
  }
}

// React escapes text itself.
export const i18n = createInstance({
  lng: 'uz',
  resources: { uz: { translation: uz } },
  interpolation: { escapeValue: false },
});

void i18n.init({ initAsync: false });
