import type { Decimal } from './decimal';

export const languages = ['es', 'en'] as const;
export type Language = (typeof languages)[number];

/** One name or label in each language. */
export type Translated = Record<Language, string>;

export const locales: Translated = { es: 'es-ES', en: 'en-GB' };

const marks = {
  es: { decimal: ',', thousands: '.' },
  en: { decimal: '.', thousands: ',' },
};

/** Keeps every digit, which `Intl.NumberFormat` in Hermes would pass through a float. */
export function writeDecimal(value: Decimal, language: Language): string {
  const [whole = '', ...fraction] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, marks[language].thousands);
  return [grouped, ...fraction].join(marks[language].decimal);
}

/** For a field or a spreadsheet cell, where a thousands mark could be misread. */
export function writeUngroupedDecimal(value: Decimal, language: Language): string {
  return value.replace('.', marks[language].decimal);
}
