import type { Setting } from '@notebook/domain/catalogue/release';

import { covers, overlaps } from './cropMentions';
import { spanOf, subjectsOf } from './mentions';
import type { Sentence } from './sentences';

/** The conditions of a use and of its product, and the crop that they are being read for. */
export type Wording = { crop: string; use: Sentence[]; product: Sentence[] };
export type Conditions = Wording & { setting: Setting };

/** One match of a pattern, with the words around it and what it is about. */
export type Figure = {
  groups: Partial<Record<string, string>>;
  sentence: string;
  before: string;
  after: string;
  setting: Setting | null;
  crops: string[] | null;
};

export function figuresIn(sentences: Sentence[], pattern: RegExp): Figure[] {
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

/** The figures for this crop and setting. Those that name it override those that name none. */
export function mostSpecific(figures: Figure[], { crop, setting }: Conditions): Figure[] {
  const holding = figures.filter((figure) => holdsIn(setting, figure) && holdsFor(crop, figure));
  const forCrop = preferring(holding, (figure) => covers(figure.crops ?? [], crop));
  return preferring(forCrop, (figure) => figure.setting === setting);
}

/** The use's own figures or, where it has none, the product's. */
export function statedFigures(
  conditions: Conditions,
  pattern: RegExp,
  isMeant: (figure: Figure) => boolean,
): Figure[] {
  const stated = (sentences: Sentence[]) =>
    mostSpecific(figuresIn(sentences, pattern).filter(isMeant), conditions);

  const own = stated(conditions.use);
  return own.length > 0 ? own : stated(conditions.product);
}

/** The figures that the use's conditions give for this setting alone. */
export function figuresForSetting(conditions: Conditions, pattern: RegExp): Figure[] {
  return figuresIn(conditions.use, pattern).filter(
    (figure) => figure.setting === conditions.setting && holdsFor(conditions.crop, figure),
  );
}

function preferring(figures: Figure[], isPreferred: (figure: Figure) => boolean): Figure[] {
  return figures.some(isPreferred) ? figures.filter(isPreferred) : figures;
}
