import { createInstance } from 'i18next';
import { formatDate, formatShortDate } from '../dates/formatDate';
import { english } from './en/english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes for itself.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('date', formatDate);
i18n.services.formatter?.add('shortDate', formatShortDate);

/** For code outside components, which use `useTranslation`. Never call it at module load. */
export const { t } = i18n;
