import type { BasicSubstance, FertiliserBrand } from '@notebook/domain/catalogue/fegaLists';
import type { Nutrients } from '@notebook/domain/records/nutrients';
import { byName, foldText } from '@notebook/domain/values/text';
import { sql } from 'drizzle-orm';

import { holdsGivenWords, wordsToGive } from './searchText';
import { basicSubstances, type CatalogueDatabase, fertiliserBrands, hasTable } from './tables';

const mostBrandsFound = 100;

/** By name, maker or grade. The shortest names lead, being the nearest to what was typed. */
export function searchFertiliserBrands(db: CatalogueDatabase, typed: string): FertiliserBrand[] {
  const words = fertiliserWordsOf(typed);
  if (words.length === 0 || !hasTable(db, fertiliserBrands)) return [];

  const { name, value, searchText } = fertiliserBrands;
  return db
    .select({ value })
    .from(fertiliserBrands)
    .where(holdsGivenWords(searchText))
    .orderBy(sql`length(${name})`, name)
    .limit(mostBrandsFound)
    .all(wordsToGive(words))
    .map((row) => row.value);
}

export function listBasicSubstances(db: CatalogueDatabase): BasicSubstance[] {
  return hasTable(db, basicSubstances) ? db.select().from(basicSubstances).all().sort(byName) : [];
}

export function fertiliserSearchTextOf(names: string, { n, p, k }: Nutrients): string {
  return fertiliserWordsOf(`${names} ${n}-${p}-${k}`).join(' ');
}

/** One grade is written 08-24-08, 8.24.8 and 8/24/8. */
export function fertiliserWordsOf(text: string): string[] {
  return foldText(text)
    .replace(/(\d)[.,/](?=\d)/g, '$1-')
    .replace(/\b0(?=\d)/g, '')
    .split(' ')
    .filter((word) => word !== '');
}
