import type { Setting } from '@notebook/domain/catalogue/release';

import { covers, overlaps } from './cropNames';
import { spanOf, subjectsOf } from './mentions';
import { remembered } from './remembered';
import type { Sentence } from './sentences';

/** The conditions of a use and of its product, and the crop that they are being read for. */
export type Wording = { crop: string; use: Sentence[]; product: Sentence[] };
export type Conditions = Wording & { setting: Setting; servesBothSettings: boolean };

/** One match of a pattern, with the words around it and what it is about. */
export type Figure = {
  groups: Partial<Record<string, string>>;
  sentence: string;
  before: string;
  after: string;
  setting: Setting | null;
  crops: string[] | null;
};

const onlySometimes = /\b(si|cuando|caso de)\b/;

/** Caches each search, because a product's conditions are shared by its hundreds of uses. */
const searches = new WeakMap<Sentence[], Map<RegExp, Figure[]>>();

export function figuresIn(sentences: Sentence[], pattern: RegExp): Figure[] {
  const found = remembered(searches, sentences, () => new Map<RegExp, Figure[]>());
  return remembered(found, pattern, () => findFigures(sentences, pattern));
}

function findFigures(sentences: Sentence[], pattern: RegExp): Figure[] {
  return sentences.flatMap(({ text, setting, settingMentions, cropMentions }) => {
    const matches = [...text.matchAll(pattern)];
    if (matches.length === 0) return [];

    const spans = matches.map(spanOf);
    const settings = subjectsOf(text, spans, settingMentions);
    const crops = subjectsOf(text, spans, cropMentions);
    return matches.map((match, index) => ({
      groups: match.groups ?? {},
      sentence: text,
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
export function statedFigures(
  { use, product, crop, setting }: Conditions,
  pattern: RegExp,
  isMeant: (figure: Figure) => boolean,
): Figure[] {
  const statedIn = (sentences: Sentence[]) =>
    figuresIn(sentences, pattern).filter((figure) => isMeant(figure) && holdsIn(setting, figure));

  const own = ownFiguresFor(crop, statedIn(use));
  const stated =
    own.length > 0 ? own : statedIn(product).filter((figure) => holdsFor(crop, figure));

  const forCrop = preferring(stated, (figure) => covers(figure.crops ?? [], crop));
  return preferring(forCrop, (figure) => figure.setting === setting);
}

/**
 * The figures that the conditions give for one setting only, when a row of the register covers both
 * greenhouse and open air.
 */
export function figuresForSetting(conditions: Conditions, pattern: RegExp): Figure[] {
  const { use, crop, setting, servesBothSettings } = conditions;
  if (!servesBothSettings) return [];

  return figuresIn(use, pattern).filter(
    (figure) =>
      figure.setting === setting && holdsFor(crop, figure) && !onlySometimes.test(figure.before),
  );
}

/** A use's own words are about its crop, even where they name only another. */
export function ownFiguresFor(crop: string, figures: Figure[]): Figure[] {
  return preferring(figures, (figure) => holdsFor(crop, figure));
}

function preferring(figures: Figure[], isPreferred: (figure: Figure) => boolean): Figure[] {
  return figures.some(isPreferred) ? figures.filter(isPreferred) : figures;
}
