import type { HarvestBody } from '../records/harvest';

/** What a crop is grown for, in SIEX's list of produce. A crop that leaves it in doubt is not here. */
// prettier-ignore
export const produceCodes: Record<string, number> = {
  'oil-olive': 1, 'table-olive': 1, 'wine-grape': 210, 'table-grape': 209, orange: 116,
  'bitter-orange': 116, mandarin: 105, clementine: 105, satsuma: 105, 'hybrid-mandarin': 105,
  lemon: 102, grapefruit: 206, lime: 101, peach: 110, nectarine: 110, 'flat-peach': 110,
  'flat-nectarine': 110, apricot: 7, plum: 45, cherry: 39, 'sour-cherry': 39, apple: 107, pear: 138,
  nashi: 138, loquat: 120, quince: 112, almond: 10, pistachio: 143, walnut: 117, hazelnut: 16,
  chestnut: 34, pecan: 126, avocado: 4, persimmon: 32, banana: 147, mango: 106, pomegranate: 72,
  cherimoya: 42, kiwi: 97, 'date-palm': 54, kumquat: 98, lychee: 100, 'passion-fruit': 71,
  pineapple: 145, papaya: 129, 'dragon-fruit': 144, blueberry: 15, raspberry: 69, blackberry: 215,
  currant: 87, strawberry: 70, fig: 91, carob: 9,

  'soft-wheat': 85, 'durum-wheat': 85, spelt: 85, einkorn: 85, 'khorasan-wheat': 85, barley: 75,
  oats: 74, rye: 76, triticale: 86, 'grain-maize': 81, 'forage-maize': 109, rice: 73, quinoa: 83,
  chickpea: 77, lentil: 80, 'dry-pea': 78, 'dry-bean': 79, 'dry-broad-bean': 82, lupin: 82,
  'bitter-vetch': 82, alfalfa: 65, sunflower: 164, rapeseed: 161, soybean: 89, peanut: 163,
  sesame: 167, tobacco: 203, hop: 103, 'sugar-cane': 35, 'sugar-beet': 150, potato: 132,

  tomato: 204, pepper: 141, chilli: 141, aubergine: 18, cucumber: 137, gherkin: 136, courgette: 29,
  melon: 111, watermelon: 159, pumpkin: 30, onion: 36, garlic: 6, 'green-garlic': 5, shallot: 40,
  'spring-onion': 37, carrot: 214, 'sweet-potato': 22, turnip: 115, radish: 155, 'tiger-nut': 44,
  parsnip: 43, broccoli: 25, cauliflower: 50, cabbage: 152, 'brussels-sprout': 48,
  'chinese-cabbage': 49, collard: 21, kohlrabi: 52, lettuce: 99, escarole: 57, rocket: 157,
  'lambs-lettuce': 31, spinach: 60, chard: 2, witloof: 56, 'green-bean': 96, 'green-pea': 88,
  'green-broad-bean': 90, artichoke: 8, asparagus: 61, leek: 148, celery: 13, cardoon: 33,
  borage: 23, parsley: 139, 'button-mushroom': 41,
};

/** The same for a crop that is mown. */
// prettier-ignore
export const forageCodes: Record<string, number> = {
  alfalfa: 65, 'forage-maize': 109, 'grain-maize': 109, sorghum: 202, vetch: 67, 'hairy-vetch': 67,
  'fodder-pea': 67, sainfoin: 67, clover: 67, sulla: 67, 'perennial-ryegrass': 66, fescue: 66,
};

/** Seed and plants for sale are other produce than the crop's usual one. */
export function produceCodeOf(
  crop: string,
  { mown, declarations }: HarvestBody,
): number | undefined {
  if (declarations.includes('for-seed') || declarations.includes('for-planting')) return undefined;
  return (mown ? forageCodes : produceCodes)[crop];
}
