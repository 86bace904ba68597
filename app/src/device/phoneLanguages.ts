import { getLocales } from 'expo-localization';

export function phoneLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
