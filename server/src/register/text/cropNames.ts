import { type Crop, crops, isAmongCrops } from '@notebook/domain/crops/crops';
import { foldText } from '@notebook/domain/values/text';

/** Loose words that labels use for several of the register's crops or groups. */
const looseNames: [string, string[]][] = [
  ['aceitunas', ['olive']],
  ['uvas', ['vine']],
  ['vina', ['vine']],
  ['vinedo', ['vine']],
  ['pastos', ['grassland']],
  ['cereales', ['winter-cereals', 'summer-cereals', 'rice']],
  ['frutales', ['fruit-crops']],
  ['hortalizas', ['vegetables']],
  ['ornamentales', ['flowers', 'forest-and-shrubs']],
  ['solanaceas', ['solanaceous-vegetables']],
  ['brasicas', ['brassicas']],
  ['hierbas aromaticas', ['herbs']],
  ['leguminosas', ['pulses', 'green-legumes', 'forage-legumes']],
  ['judias', ['dry-bean', 'green-bean', 'fodder-bean']],
  ['habas', ['dry-broad-bean', 'green-broad-bean', 'field-bean']],
  ['guisantes', ['dry-pea', 'green-pea', 'fodder-pea']],
  ['lentejas', ['lentil', 'green-lentil']],
  ['garbanzos', ['chickpea', 'green-chickpea']],
];

export const connectors = ['de', 'del', 'para'];
const connector = new RegExp(` (${connectors.join('|')})(?= )`, 'g');

/**
 * The crops that a name means, keyed by the name's stem. Later entries win, so "trigo" means the
 * register's wheat group and not only soft wheat.
 */
export const cropsByStem = new Map([
  ...indexBy((crop) => crop.synonyms),
  ...indexBy((crop) => [crop.name.es]),
  ...indexBy((crop) => crop.registerNames),
  ...looseNames.map(([name, ids]) => [stemOf(name), ids] as const),
]);

export const beginningsOfStems = new Set([...cropsByStem.keys()].flatMap(beginningsOf));

/**
 * Reduces a name to a key that its variants share, as "olivo de almazara" and "olivos para
 * almazara" do.
 */
export function stemOf(foldedName: string): string {
  return foldedName.replace(connector, '').replace(/(?<=\w{3})(es|e|s)\b/g, '');
}

export function beginningsOf(stem: string): string[] {
  return stem.split(' ').map((_, index, words) => words.slice(0, index + 1).join(' '));
}

/** Whether the crop is named, belongs to a group that is, or is a group with a member that is. */
export function overlaps(named: string[], crop: string): boolean {
  return isAmongCrops(crop, named) || named.some((id) => isAmongCrops(id, [crop]));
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
