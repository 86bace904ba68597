// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { type Language, languages } from '@notebook/domain/values/language';
import { createInstance, type TFunction } from 'i18next';
import { createContext, use } from 'react';

import { createFormat, type Format } from './format';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** All that turns data into a language. Plain functions that describe a row take it as an argument. */
export type Words = { language: Language; t: TFunction; format: Format };

const i18n = createInstance({
  resources,
  lng: 'es',
  initAsync: false,
  // Nothing here is HTML, so a name with an ampersand needs no escaping.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const wordsIn: Record<Language, Words> = {
  es: { language: 'es', t: i18n.getFixedT('es'), format: createFormat('es') },
  en: { language: 'en', t: i18n.getFixedT('en'), format: createFormat('en') },
};

export const LanguageContext = createContext<Language>('es');

export function useWords(): Words {
  return wordsIn[use(LanguageContext)];
}

const otherLanguagesOfSpain = ['ca', 'eu', 'gl'];

/** The first of the phone's languages that the app has, or whose speakers read Spanish. */
export function languageFor(phoneLanguages: string[]): Language {
  const codes = phoneLanguages.map((code) => (otherLanguagesOfSpain.includes(code) ? 'es' : code));
  const known = codes.flatMap((code) => languages.filter((language) => language === code));
  return known[0] ?? 'en';
}
