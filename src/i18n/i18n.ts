import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { mapValues } from 'remeda';
import { languageOf } from './language';
import { NAMESPACES } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: mapValues(NAMESPACES, ({ en }) => en), ja: mapValues(NAMESPACES, ({ ja }) => ja) },
  lng: languageOf(getLocales()),
  defaultNS: 'common',
  initAsync: false,
  // React shows strings as text, never as markup.
  interpolation: { escapeValue: false },
});
