import { type } from 'arktype';

export const shortTextLimit = 200;
export const longTextLimit = 5000;

/** Text that may be left out is the empty string, never null. */
export const shortTextShape = type('string.trim').to(type.string.atMostLength(shortTextLimit));
export const longTextShape = type('string.trim').to(type.string.atMostLength(longTextLimit));
export const nameShape = shortTextShape.to('string > 0');

/** For searching and matching: "Cañada " and "CANADA" fold to the same text. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** True when the text holds every word of the search, in any order. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = foldText(text);
  return foldText(search)
    .split(' ')
    .every((word) => folded.includes(word));
}

// Numeric, so that "Parcela 2" comes before "Parcela 10".
const collator = new Intl.Collator('es', { numeric: true });

export function byName(one: { name: string }, other: { name: string }): number {
  return collator.compare(one.name, other.name);
}

export function shorten(text: string, mostCharacters: number): string {
  const characters = [...text];
  if (characters.length <= mostCharacters) return text;
  return `${characters.slice(0, mostCharacters).join('')}…`;
}

/** Case, spaces and dashes of any kind don't matter. */
export function bareCodeOf(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
