import type { Product } from '@notebook/domain/catalogue/release';
import { foldText } from '@notebook/domain/values/text';
import { type Column, type SQL, sql } from 'drizzle-orm';

const mostSearchWords = 20;

/** Labels print one number as `25509` or `25.509`, and people leave the dash out of `ES-00448`. */
export function searchTextOf({ name, otherNames, regNo, substances }: Product): string {
  return foldText([name, ...otherNames, regNo, ...substances].join(' ').replace(/[.-]/g, ''));
}

/** A product is found when its search text holds each of these. */
export function searchWordsOf(typed: string): string[] {
  return foldText(typed.replaceAll('.', ''))
    .split(/[ -]/)
    .filter((word) => word !== '')
    .slice(0, mostSearchWords);
}

export function holdsAll(searchText: string, words: string[]): boolean {
  return words.every((word) => searchText.includes(word));
}

/** `holdsAll` for a prepared query, which is run with `wordsToGive`. The first word is a quick sieve. */
export function holdsGivenWords(searchText: Column): SQL {
  return sql`instr(${searchText}, ${sql.placeholder('first')}) > 0 AND NOT EXISTS (
    SELECT 1 FROM json_each(${sql.placeholder('words')}) WHERE instr(${searchText}, value) = 0)`;
}

export function wordsToGive(words: string[]): Record<'first' | 'words', string> {
  return { first: words[0] ?? '', words: JSON.stringify(words) };
}
