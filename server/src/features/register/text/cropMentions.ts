import { crops, lineageOf, type Crop } from '@notebook/domain/crops/crops';
import { foldText } from '@notebook/domain/values/text';

import { spanOf, type Mention } from './mentions';

/** Loose words that labels use for several of the register's crops or groups. */
const looseNames: [string, string[]][] = [
  ['cereales', ['winter-cereals', 'summer-cereals', 'rice']],
  ['frutales', ['fruit-crops']],
  ['hortalizas', ['vegetables']],
  ['ornamentales', ['flowers', 'forest-and-shrubs']],
  ['solanaceas', ['solanaceous-vegetables']],
  ['brasicas', ['brassicas']],
  ['hierbas aromaticas', ['herbs']],
  ['leguminosas', ['pulses', 'green-legumes', 'forage-legumes']],
  ['judias', ['green-bean', 'dry-bean', 'fodder-bean']],
];

/** Later entries win: "trigo" is the register's group before it is a synonym of soft wheat. */
const cropsByName = new Map([
  ...indexBy((crop) => crop.synonyms),
  ...indexBy((crop) => [crop.name.es, ...crop.registerNames]),
  ...looseNames.map(([name, ids]) => [stemOf(name), ids] as const),
]);

const mostWordsInAName = 5;
const beginningsOfNames = new Set(
  [...cropsByName.keys()].flatMap((name) =>
    name.split(' ').map((_, index, words) => words.slice(0, index + 1).join(' ')),
  ),
);

const partOfAnotherName = /\b(aceite|mosca|polilla|virus|color) (del? )?(las? )?$/;
const withinOneList = /^[ ,/()[\]]*((y|e|o|u|ni|incluid[oa]s?|incluye|en) )*$/;

/** A list such as "peral, manzano y níspero" is one mention. */
export function cropMentions(text: string): Mention<string[]>[] {
  const mentions: Mention<string[]>[] = [];

  for (const found of namesIn(text)) {
    const list = mentions.at(-1);
    const isInsideLastName = list !== undefined && found.start < list.end;
    if (isInsideLastName || partOfAnotherName.test(text.slice(0, found.start))) continue;

    if (list && withinOneList.test(text.slice(list.end, found.start))) {
      list.end = found.end;
      list.subject = [...list.subject, ...found.subject];
    } else {
      mentions.push(found);
    }
  }
  return mentions;
}

export function cropsIn(text: string): string[] {
  return [...new Set(cropMentions(text).flatMap((mention) => mention.subject))];
}

/** The crop is one of those named, or in one of them. */
export function covers(named: string[], crop: string): boolean {
  return lineageOf(crop).some((id) => named.includes(id));
}

/** Also true for a group of which only a member is named. */
export function overlaps(named: string[], crop: string): boolean {
  return covers(named, crop) || named.some((id) => covers([crop], id));
}

/** For each word, the longest name that starts with it. */
function namesIn(text: string): Mention<string[]>[] {
  const words = [...text.matchAll(/[a-z]+/g)].map(spanOf);

  return words.flatMap(({ start }, index) => {
    let longest: Mention<string[]>[] = [];
    for (const { end } of words.slice(index, index + mostWordsInAName)) {
      const stem = stemOf(text.slice(start, end));
      if (!beginningsOfNames.has(stem)) break;
      const subject = cropsByName.get(stem);
      if (subject) longest = [{ start, end, subject }];
    }
    return longest;
  });
}

function indexBy(namesOf: (crop: Crop) => string[]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const crop of crops) {
    for (const stem of namesOf(crop).map(foldText).map(stemOf)) {
      index.set(stem, [...(index.get(stem) ?? []), crop.id]);
    }
  }
  return index;
}

/** The same for singular and plural. */
function stemOf(name: string): string {
  return name.replace(/(?<=\w{3})(es|e|s)\b/g, '');
}
