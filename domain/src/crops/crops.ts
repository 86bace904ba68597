import type { Language } from '../values/language';
import { foldText } from '../values/text';
import { allPlants } from './table/allPlants';
import { type Crop, flatten } from './table/entries';

export type { Crop, ScaleId } from './table/entries';

/** Every crop and group, each group before its members. */
export const crops: Crop[] = flatten(allPlants, null);

const cropsById = new Map(crops.map((crop) => [crop.id, crop]));

const cropsByRegisterName = new Map(
  crops.flatMap((crop) => crop.registerNames.map((name) => [foldText(name), crop] as const)),
);

/** What Spain grows most of, roughly in order. A search offers them first. */
// prettier-ignore
const commonCrops = withIds([
  'oil-olive', 'barley', 'soft-wheat', 'wine-grape', 'almond', 'sunflower', 'fallow', 'pasture',
  'oats', 'durum-wheat', 'grain-maize', 'alfalfa', 'orange', 'mandarin', 'tomato', 'potato',
  'table-olive', 'pistachio', 'peach', 'lemon', 'pepper', 'rice', 'rapeseed', 'vetch',
  'triticale', 'dry-pea', 'meadow', 'sown-meadow', 'rye', 'forage-maize', 'annual-ryegrass',
  'cotton', 'bitter-vetch', 'chickpea', 'lentil', 'sugar-beet', 'clementine', 'lettuce',
  'broccoli', 'apple', 'cherry', 'nectarine', 'garlic', 'onion', 'avocado', 'watermelon',
  'apricot', 'pear', 'melon', 'table-grape', 'persimmon', 'green-pea', 'dry-broad-bean',
  'chestnut', 'carob', 'fig', 'walnut', 'hazelnut', 'plum', 'artichoke', 'asparagus',
  'courgette', 'flat-peach', 'dry-bean', 'banana', 'cucumber', 'strawberry', 'cauliflower',
  'green-bean', 'carrot', 'cabbage', 'sorghum', 'pomegranate', 'mango', 'spinach', 'blueberry',
  'pumpkin', 'aubergine', 'raspberry', 'leek', 'spelt',
]);

/** What "Other crop" can be put under. Each is a family in the register, never one species. */
// prettier-ignore
export const cropGroups: Crop[] = withIds([
  'winter-cereals', 'summer-cereals', 'pulses', 'forage-legumes', 'oilseeds', 'fibre-crops',
  'industrial-crops', 'arable-crops', 'citrus', 'stone-fruit', 'pome-fruit', 'tree-nuts',
  'tropical-fruit', 'fruit-bushes', 'fruit-crops', 'solanaceous-vegetables', 'cucurbits',
  'bulb-vegetables', 'root-vegetables', 'brassicas', 'leafy-vegetables', 'green-legumes',
  'stem-vegetables', 'vegetables', 'herbs', 'spices', 'flowers', 'ornamental-shrubs', 'conifers',
  'broadleaf-trees', 'grassland', 'fungi', 'all-plants',
]);

const plantables = [...new Set([...commonCrops, ...crops])]
  .filter((crop) => crop.plantable)
  .map((crop) => ({ crop, names: [crop.name.es, crop.name.en, ...crop.synonyms].map(foldText) }));

export function findCrop(id: string): Crop | null {
  return cropsById.get(id) ?? null;
}

/** A phone with an older table may meet an id that it does not know, and still shows something. */
export function cropName(id: string, language: Language): string {
  return findCrop(id)?.name[language] ?? id;
}

export function plantingName(
  planting: { crop: string; otherCropName: string },
  language: Language,
): string {
  return planting.otherCropName || cropName(planting.crop, language);
}

/** The crop and every group above it: a use for any of them reaches the crop. */
export function lineageOf(id: string): string[] {
  const parent = findCrop(id)?.parent;
  return parent ? [id, ...lineageOf(parent)] : [id];
}

export function isAmongCrops(id: string, cropsOrGroups: string[]): boolean {
  return lineageOf(id).some((member) => cropsOrGroups.includes(member));
}

/** A table's entry for the crop, or else for the nearest group above it. */
export function forCrop<Entry>(
  table: Partial<Record<string, Entry>>,
  id: string,
): Entry | undefined {
  const nearest = lineageOf(id).find((member) => Object.hasOwn(table, member));
  return nearest === undefined ? undefined : table[nearest];
}

export function isRice(id: string): boolean {
  return lineageOf(id).includes('rice');
}

export function isWoody(id: string): boolean {
  return lineageOf(id).includes('woody-plants');
}

/** By name, since the register's crop codes move between releases. */
export function cropByRegisterName(name: string): Crop | null {
  return cropsByRegisterName.get(foldText(name)) ?? null;
}

/** The plantable crops that a name or SIEX code can mean, the commonest first. */
export function cropsCalled(nameOrSiexCode: string | number): Crop[] {
  const text = foldText(String(nameOrSiexCode));
  const isCode = /^\d+$/.test(text);
  return plantables
    .filter(({ crop, names }) => (isCode ? crop.siexCode === Number(text) : names.includes(text)))
    .map(({ crop }) => crop);
}

/** Plantable crops, best match first. Among equals the commonest lead, then the alphabet. */
export function searchCrops(text: string, language: Language): Crop[] {
  const search = foldText(text);
  return plantables
    .map(({ crop, names }, index) => {
      const shownName = foldText(crop.name[language]);
      const rarity = Math.min(index, commonCrops.length);
      const rank = rankOf(search, { shownName, names, isCommon: index < commonCrops.length });
      return { crop, shownName, rarity, rank };
    })
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.rarity - b.rarity || (a.shownName < b.shownName ? -1 : 1))
    .map(({ crop }) => crop);
}

type Candidate = { shownName: string; names: string[]; isCommon: boolean };

/** 0 for the best kind of match, and -1 for none. */
function rankOf(search: string, { shownName, names, isCommon }: Candidate): number {
  const words = search.split(' ');
  const startsWords = (name: string) => words.every((word) => ` ${name}`.includes(` ${word}`));
  return [
    names.includes(search),
    isCommon && shownName.startsWith(search),
    isCommon && names.some(startsWords),
    startsWords(shownName),
    names.some(startsWords),
    names.some((name) => name.includes(search)),
  ].indexOf(true);
}

function withIds(ids: string[]): Crop[] {
  return ids.flatMap((id) => findCrop(id) ?? []);
}
