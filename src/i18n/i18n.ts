import { createInstance, type i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { findPreferredLanguage, type Language } from '../domain/language';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders no HTML, and skipOnVariables keeps "{{" and "$t(" in a name literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}

export function useLanguage(): Language {
  return findPreferredLanguage([useTranslation().i18n.language]);
}
