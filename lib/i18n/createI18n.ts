import { createInstance, type BackendModule, type i18n } from 'i18next';
import type { LanguageTag } from './languages';
import type english from './locales/en.json';
import { INTERFACE_TEXT } from './interfaceText';

import { PluralRules } from './pluralRules';

if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const bundledText: BackendModule = {
  type: 'backend',
  init() {},
  read: (language, _namespace, done) => done(null, INTERFACE_TEXT[language as LanguageTag]()),
};

/** Every language is complete, so there is no fallback, and only the one in use is loaded. */
export function createI18n(language: LanguageTag): i18n {
  const instance = createInstance().use(bundledText);
  void instance.init({
    lng: language,
    load: 'currentOnly',
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
