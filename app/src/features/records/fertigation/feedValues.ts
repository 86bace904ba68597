import { fertiliserUnitFacts } from '@notebook/domain/records/fertiliser';
import { impossibleRichness } from '@notebook/domain/records/nutrients';
import { type Feed, type Recipe, type Salt, saltShape } from '@notebook/domain/records/recipe';
import { pick } from '@notebook/domain/values/pick';
import { foldText } from '@notebook/domain/values/text';
import { type } from 'arktype';

import type { FertiliserProduct } from '../../../components/fertilisers/searchFertilisers';
import { type FieldErrors, fieldErrorsOf } from '../../../forms/fieldErrors';
import type { ValuesOf } from '../../../forms/values';
import type { Words } from '../../../i18n/useWords';
import { gradeToSave } from '../model/fertiliserModel';

export type SaltValues = ValuesOf<Salt>;

/** Water and salts, as the forms of a fertigation and of a recipe hold them. */
export type FeedValues = ValuesOf<Omit<Feed, 'salts'>> & { salts: SaltValues[] };

export const blankFeed: FeedValues = {
  water: null,
  waterPer: 'total',
  saltsPer: 'litre',
  salts: [],
};

export const feedNames: (keyof FeedValues)[] = ['water', 'waterPer', 'saltsPer', 'salts'];

export function newSalt({ name, composition }: FertiliserProduct): SaltValues {
  const doseUnit = fertiliserUnitFacts[composition.doseUnit].isByWeight ? 'kg/ha' : 'l/ha';
  return { ...composition, product: name, doseUnit, supplier: '', supplierCode: '', amount: null };
}

/** What is saved in place of the values held. */
export function settleFeed(feed: FeedValues): FeedValues {
  return { ...pick(feed, feedNames), salts: feed.salts.map(settleSalt) };
}

function settleSalt(salt: SaltValues): SaltValues {
  return { ...salt, ...gradeToSave(salt) };
}

export function errorsOfSalt(salt: SaltValues, words: Words): FieldErrors {
  const parsed = saltShape(settleSalt(salt));
  if (parsed instanceof type.errors) return fieldErrorsOf(parsed, words);

  const richness = impossibleRichness({ ...parsed, dose: parsed.amount });
  if (richness === null) return {};
  return {
    compositionUnit: words.t('recordFields.tooRich', { sum: words.format.rounded(richness, '%') }),
  };
}

/** What both forms refuse although the shapes allow it. */
export function refusalsOfFeed({ salts }: FeedValues, words: Words): FieldErrors {
  return { salts: salts.flatMap((salt) => Object.values(errorsOfSalt(salt, words)))[0] };
}

export function isNameTaken(name: string, recipes: Recipe[]): boolean {
  return recipes.some((recipe) => foldText(recipe.name) === foldText(name.trim()));
}
