import {
  fertiliserSearchTextOf,
  fertiliserWordsOf,
  searchFertiliserBrands,
} from '@notebook/catalogue/fegaLists';
import { holdsAll } from '@notebook/catalogue/searchText';
import type { CatalogueDatabase } from '@notebook/catalogue/tables';
import type { FertiliserBrand } from '@notebook/domain/catalogue/fegaLists';
import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { commonFertilisers, type Composition } from '@notebook/domain/records/commonFertilisers';
import { type FertiliserBody, nutrientForms } from '@notebook/domain/records/fertiliser';
import { readGrade } from '@notebook/domain/records/nutrients';
import type { Language } from '@notebook/domain/values/language';
import { pick } from '@notebook/domain/values/pick';

import type { ValuesOf } from '../../forms/values';

/** Only a typed name can lack N, P₂O₅ and K₂O. A liquid brand may lack its density. */
export type FertiliserProduct = { name: string; composition: ValuesOf<Composition> };

export type FoundFertiliser = { name: string; composition: Composition; maker?: string };

export type FertiliserSources = {
  /** The farm's records, newest first. */
  used: FertiliserBody[];
  catalogue: CatalogueDatabase | null;
  language: Language;
};

export const noComposition: ValuesOf<Composition> = {
  materialClass: null,
  doseUnit: 'kg/ha',
  n: null,
  p: null,
  k: null,
  compositionUnit: '%',
  density: null,
  organicNitrogen: null,
  ureicNitrogen: null,
  nitricNitrogen: null,
  ammoniacalNitrogen: null,
  solublePhosphorus: null,
};

/** The farm's own, then the common ones, then, once something is typed, FEGA's brands. */
export function searchFertilisers(
  typed: string,
  { used, catalogue, language }: FertiliserSources,
): FoundFertiliser[] {
  const words = fertiliserWordsOf(typed);
  const familiar = [
    ...used.map((record) => ({ name: record.product, composition: compositionIn(record) })),
    ...commonFertilisers.map(({ name, composition }) => ({ name: name[language], composition })),
  ].filter(({ name, composition }) => holdsAll(fertiliserSearchTextOf(name, composition), words));
  const brands = (catalogue ? searchFertiliserBrands(catalogue, typed) : []).map((brand) => ({
    name: brand.name,
    maker: brand.maker,
    composition: compositionOfBrand(brand),
  }));

  const found = [...familiar, ...brands];
  const keys = found.map(fertiliserKeyOf);
  return found.filter((product, index) => keys.indexOf(fertiliserKeyOf(product)) === index);
}

/** FEGA lists products of one name with different figures. */
export function fertiliserKeyOf({ name, composition: { brandCode } }: FoundFertiliser): string {
  return brandCode === undefined ? name : `${name}\n${brandCode}`;
}

export function compositionIn(record: FertiliserBody): Composition {
  const { brandCode } = record;
  const figures = pick(record, Object.keys(noComposition) as (keyof Composition)[]);
  return brandCode === undefined ? figures : { ...figures, brandCode };
}

/** A product that no list has, with the grade that its name gives. */
export function typedProduct(name: string): FertiliserProduct {
  return { name: name.trim(), composition: { ...noComposition, ...readGrade(name) } };
}

function compositionOfBrand(brand: FertiliserBrand): Composition {
  return {
    ...pick(brand, ['materialClass', 'n', 'p', 'k', 'density', ...nutrientForms]),
    brandCode: brand.code,
    compositionUnit: '%',
    doseUnit: usualUnitOf(brand),
  };
}

function usualUnitOf({ materialClass, isLiquid }: FertiliserBrand): Composition['doseUnit'] {
  const origin = findFertiliserMaterial(materialClass)?.origin;
  if (origin === 'manure' || origin === 'sludge') return isLiquid ? 'm3/ha' : 't/ha';
  return isLiquid ? 'l/ha' : 'kg/ha';
}
