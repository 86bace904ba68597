import type { Municipality, MunicipalityCode } from '@notebook/domain/catalogue/fegaLists';
import { findProvince } from '@notebook/domain/codes/provinces';
import { foldText } from '@notebook/domain/values/text';
import { and, desc, eq, sql } from 'drizzle-orm';

import { holdsGivenWords, wordsToGive } from './searchText';
import { type CatalogueDatabase, hasTable, municipalities } from './tables';

/** Null for a name that is unknown, or that several have. The province is its number, if known. */
export type MunicipalityFinder = (province: number | null, name: string) => Municipality | null;

const mostFound = 100;
const articles = new Set('a as el els es l la las les los o os sa ses'.split(' '));

const { searchText } = municipalities;
const columns = {
  province: municipalities.province,
  municipality: municipalities.municipality,
  name: municipalities.name,
};

export function hasMunicipalities(db: CatalogueDatabase): boolean {
  return hasTable(db, municipalities) && db.select().from(municipalities).limit(1).all().length > 0;
}

export function findMunicipality(
  db: CatalogueDatabase,
  { province, municipality }: MunicipalityCode,
): Municipality | null {
  if (!hasTable(db, municipalities)) return null;
  const where = and(eq(columns.province, province), eq(columns.municipality, municipality));
  return db.select(columns).from(municipalities).where(where).get() ?? null;
}

/** By its name and its province's. Those of `homeProvince` lead, then those that begin as typed. */
export function searchMunicipalities(
  db: CatalogueDatabase,
  typed: string,
  homeProvince: number | null,
): Municipality[] {
  if (!hasTable(db, municipalities)) return [];

  const words = wordsOf(typed);
  return db
    .select(columns)
    .from(municipalities)
    .where(holdsGivenWords(searchText))
    .orderBy(
      desc(sql`${columns.province} IS ${homeProvince}`),
      desc(sql`instr(${searchText}, ${words.join(' ')}) = 1`),
      searchText,
    )
    .limit(mostFound)
    .all(wordsToGive(words));
}

/** For a list's cells: "UBEDA", "Puebla (La)", or either name of one that has two. */
export function municipalityFinder(db: CatalogueDatabase | null): MunicipalityFinder {
  if (db === null || !hasTable(db, municipalities)) return () => null;

  const answers = new Map<string, Municipality | null>();
  return (province, name) => {
    const question = `${province} ${name}`;
    if (!answers.has(question)) answers.set(question, findByName(db, province, name));
    return answers.get(question) ?? null;
  };
}

/** The wider gap before the province sorts "Torre" ahead of "Torre Alta". */
export function municipalitySearchTextOf({ name, province }: Municipality): string {
  return `${wordsOf(name).join(' ')}  ${wordsOf(findProvince(province)?.name ?? '').join(' ')}`;
}

function findByName(
  db: CatalogueDatabase,
  province: number | null,
  written: string,
): Municipality | null {
  const inProvince = province === null ? undefined : eq(columns.province, province);
  const query = db
    .select(columns)
    .from(municipalities)
    .where(and(inProvince, holdsGivenWords(searchText)));

  for (const words of namesIn(written)) {
    const isCalled = (place: Municipality, keyOf: (words: string[]) => string[]) =>
      namesIn(place.name).some((name) => keyOf(name).join() === keyOf(words).join());
    const alike = query
      .all(wordsToGive(withoutArticles(words)))
      .filter((place) => isCalled(place, withoutArticles));
    // Within a province, only an article tells "El Pinar" from "Píñar".
    const [found, another] =
      alike.length > 1 && province !== null
        ? alike.filter((place) => isCalled(place, inAnyOrder))
        : alike;
    if (found && !another) return found;
  }
  return null;
}

/** The words of the whole text, then those of each language's name. */
function namesIn(text: string): string[][] {
  return [...new Set([text, ...text.split('/')])].map(wordsOf).filter((words) => words.length > 0);
}

/** Lists put the article first, last or nowhere. One village is called "Les". */
function withoutArticles(words: string[]): string[] {
  return words.length === 1 ? words : words.filter((word) => !articles.has(word));
}

function inAnyOrder(words: string[]): string[] {
  return [...words].sort();
}

function wordsOf(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}
