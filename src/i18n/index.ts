// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { english } from './english'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

/** Translates outside React. Components call `useTranslation` from react-i18next. */
export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
})
