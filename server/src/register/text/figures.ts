import type { Setting } from '@notebook/domain/catalogue/release';
import { isAmongCrops } from '@notebook/domain/crops/crops';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { remembered } from '@notebook/domain/values/remembered';

import { overlaps } from './cropNames';
import { spanOf, subjectsOf } from './mentions';
import type { Sentence } from './sentences';

/** The conditions of a use and of its product, and the crop that they are being read for. */
export type Wording = { crop: string; use: Sentence[]; product: Sentence[]; substances: string[] };
export type Conditions = Wording & {
  /** What the row is for: `crop` itself, or the group that it is being read apart from. */
  group: string;
  setting: Setting;
  servesBothSettings: boolean;
};

/** One match of a pattern, with the words around it and what it is about. */
export type Figure = {
  groups: Partial<Record<string, string>>;
  sentence: string;
  quote: string;
  before: string;
  after: string;
  setting: Setting | null;
  crops: string[] | null;
};

export const onlySometimes = /\b(si|cuando|caso de)\b/;

/** Caches each search, because a product's conditions are shared by its hundreds of uses. */
const searchOf = preparedOnce((sentences: Sentence[]) =>
  remembered((pattern: RegExp) => findFigures(sentences, pattern)),
);

export function figuresIn(sentences: Sentence[], pattern: RegExp): Figure[] {
  return sentences.length === 0 ? [] : searchOf(sentences)(pattern);
}

function findFigures(sentences: Sentence[], pattern: RegExp): Figure[] {
  return sentences.flatMap(({ text, quote, setting, settingMentions, cropMentions }) => {
    // Most sentences have no match, and `matchAll` copies its pattern each time.
    if (text.search(pattern) < 0) return [];

    const matches = [...text.matchAll(pattern)];
    const spans = matches.map(spanOf);
    const settings = subjectsOf(text, spans, settingMentions);
    const crops = subjectsOf(text, spans, cropMentions);
    return matches.map((match, index) => ({
      groups: match.groups ?? {},
      sentence: text,
      quote,
      before: text.slice(0, match.index),
      after: text.slice(spanOf(match).end),
      setting: settings[index] === undefined ? setting : settings[index],
      crops: crops[index] ?? null,
    }));
  });
}

export function holdsIn(setting: Setting, figure: Figure): boolean {
  return figure.setting === null || figure.setting === setting;
}

export function holdsFor(crop: string, figure: Figure): boolean {
  return figure.crops === null || overlaps(figure.crops, crop);
}

/** The use's own figures or, where it has none, the product's. */
export function figuresThatHold(
  { use, product, crop, setting }: Conditions,
  pattern: RegExp,
  isMeant: (figure: Figure) => boolean,
): Figure[] {
  const statedIn = (sentences: Sentence[]) =>
    figuresIn(sentences, pattern).filter((figure) => holdsIn(setting, figure) && isMeant(figure));

  const own = ownFiguresFor(crop, statedIn(use));
  const stated =
    own.length > 0 ? own : statedIn(product).filter((figure) => holdsFor(crop, figure));
  return preferring(stated, ({ crops }) => crops !== null && isAmongCrops(crop, crops));
}

/** Of the figures that hold, those for this very setting if there are any. */
export function statedFigures(
  conditions: Conditions,
  pattern: RegExp,
  isMeant: (figure: Figure) => boolean,
): Figure[] {
  const figures = figuresThatHold(conditions, pattern, isMeant);
  return preferring(figures, (figure) => figure.setting === conditions.setting);
}

/**
 * The figures that the conditions give for this setting or crop only, when the row's columns cover
 * both settings or a whole group.
 */
export function narrowerFigures(conditions: Conditions, pattern: RegExp): Figure[] {
  const { use, crop, group, setting, servesBothSettings } = conditions;
  if (!servesBothSettings && crop === group) return [];

  const isNarrower = (figure: Figure) =>
    (servesBothSettings && figure.setting === setting) ||
    (figure.crops !== null &&
      isAmongCrops(crop, figure.crops) &&
      !isAmongCrops(group, figure.crops));
  return figuresIn(use, pattern)
    .filter((figure) => holdsIn(setting, figure) && holdsFor(crop, figure))
    .filter((figure) => isNarrower(figure) && !onlySometimes.test(figure.before));
}

/** A use's own words are about its crop, even where they name only another. */
export function ownFiguresFor(crop: string, figures: Figure[]): Figure[] {
  return preferring(figures, (figure) => holdsFor(crop, figure));
}

export function preferring(figures: Figure[], isPreferred: (figure: Figure) => boolean): Figure[] {
  return figures.some(isPreferred) ? figures.filter(isPreferred) : figures;
}
