import type { Sourced } from '../records/worksheet';

// Model-collected, and MAPA's and Lazio's from others' transcriptions. No agronomist has reviewed them.

/** Kilos for each tonne of yield. Where a source gives a range, its middle. A legume's N is left out. */
type Figures = [n: number | null, p2o5?: number, k2o?: number];

export type UptakeTable = { source: Sourced['source']; byCrop: Partial<Record<string, Figures>> };

/**
 * MAPA, Guía práctica de la fertilización racional de los cultivos en España, 2010. Wheat's N is the
 * low end of its range, which is where the other sources are.
 */
// prettier-ignore
const mapa: UptakeTable = { source: 'mapa', byCrop: {
  almond: [33.7, 12, 47], apricot: [3.7, 1.32, 5.68], barley: [26, 11, 27], chickpea: [null, 8, 35],
  'dry-broad-bean': [null, 17, 45], 'grain-maize': [21, 9, 25], lentil: [null, 8, 12],
  lettuce: [2.45, 1.1, 5.3], olive: [17.5, 4.5, 22.5], onion: [2.3, 1.2, 3.4],
  peach: [3.5, 1.71, 3.84], potato: [4.25, 1.75, 8], rapeseed: [45, 27.5, 37.5],
  'soft-wheat': [28, 12, 27.5], 'sugar-beet': [2.5, 1.1, 5], sunflower: [35, 17.5, 35],
  tomato: [3, 1.3, 5.25],
} };

/** Región de Murcia, Ley 1/2018, Annex V, table 2. It gives only nitrogen. */
// prettier-ignore
const murcia: UptakeTable = { source: 'murcia', byCrop: {
  almond: [40], apple: [3.5], artichoke: [10], aubergine: [3.75], broccoli: [13.5], courgette: [4.5],
  garlic: [6.75], lemon: [5.4], mandarin: [6.15], melon: [4.25], orange: [5.9], pear: [3.5],
  pepper: [3.75], plum: [4.25], 'table-grape': [2.75], watermelon: [2.75], 'wine-grape': [7.75],
} };

/** The crop table of the EU's FaST Navigator, converted from elements in dry matter. */
// prettier-ignore
const navigator: UptakeTable = { source: 'navigator', byCrop: {
  alfalfa: [null, 5.1, 21.5], chickpea: [null, 14.3, 59], cotton: [39.6, 12.4, 38],
  'dry-bean': [null, 16.3, 54.8], 'dry-broad-bean': [null, 20.4, 44.2], 'dry-pea': [null, 21.4, 38.3],
  'durum-wheat': [29.5, 10.2, 24.3], 'grain-maize': [24, 8.7, 22.5], oats: [24.1, 10.6, 42.7],
  rapeseed: [49, 16.8, 27], rye: [25.7, 10.3, 20.7], 'soft-wheat': [27.8, 9.2, 23.8],
  soybean: [null, 15, 24.8], sunflower: [42.9, 18.7, 59.5], triticale: [33.4, 8.1, 30],
  vetch: [null, 7.2, 23.7],
} };

/** Regione Lazio, rules of integrated production, 2020, allegato 1. */
// prettier-ignore
const lazio: UptakeTable = { source: 'lazio', byCrop: {
  alfalfa: [null, 5.3, 20.3], apple: [2.9, 0.8, 3.1], apricot: [5.5, 1.3, 5.3],
  artichoke: [8.1, 2.1, 10.8], aubergine: [5.2, 1.9, 6.2], barley: [22.4, 9.8, 18.9],
  broccoli: [5.2, 1.7, 5.7], cherry: [6.7, 2.2, 5.9], courgette: [4.4, 1.6, 7.8],
  cucumber: [1.8, 0.9, 2.5], 'dry-bean': [null, 35.5, 59.5], 'dry-pea': [null, 11.6, 42.3],
  'durum-wheat': [31.1, 10.6, 19.9], garlic: [10.8, 2.7, 9.5], lemon: [2.5, 1, 3.5],
  lentil: [null, 9.5, 12.2], lettuce: [3.1, 0.9, 5], mandarin: [2.8, 1.3, 4.3],
  melon: [3.9, 1.7, 5.7], oats: [22.4, 9.3, 21.9], olive: [24.8, 4.8, 20], onion: [3.1, 1.2, 3.2],
  orange: [2.8, 1.3, 3.9], peach: [5.8, 1.7, 5.8], pear: [3.3, 0.8, 3.3], pepper: [3.8, 1, 5],
  plum: [4.9, 1, 4.9], potato: [4.2, 1.6, 7], rice: [20.3, 9.2, 20.7], rye: [27.8, 12.3, 31.1],
  soybean: [null, 17.6, 30.5], strawberry: [4.5, 2.3, 7.1], 'sugar-beet': [3.1, 1.4, 3.3],
  'table-grape': [5.1, 0.6, 4.8], tomato: [2.6, 1.2, 4.1], triticale: [25.4, 11, 30],
  watermelon: [1.9, 1.2, 2.9], 'wine-grape': [6.2, 2.8, 7.4],
} };

/** The Navigator's weaker rows: vegetables' are of the produce alone, and rice's borrows its straw. */
// prettier-ignore
const navigatorAsCheck: UptakeTable = { source: 'navigator', byCrop: {
  artichoke: [null, 2, 4.1], aubergine: [null, 0.5, 2.5], courgette: [null, 0.5, 2.3],
  cucumber: [1, 0.5, 2], garlic: [null, 3.9, 6.5], melon: [null, 0.4, 3.7], pepper: [null, 0.9, 3.6],
  rice: [22.4, 9.2, 28.7], strawberry: [1.2], watermelon: [null, 0.2, 1.4],
} };

/** California Crop Fertilization Guidelines, by CDFA and UC Davis. */
const california: UptakeTable = { source: 'california', byCrop: { pistachio: [28] } };

/** Of two figures that agree, the earlier table's is proposed. */
export const wholeCropTables = [mapa, murcia, navigator, lazio, navigatorAsCheck, california];

/** What leaves the field in the grain, seed or root alone. */
// prettier-ignore
export const harvestTables: UptakeTable[] = [
  { source: 'mapa', byCrop: { 'sugar-beet': [null, 0.7, 2] } },
  { source: 'navigator', byCrop: {
    barley: [null, 6.9, 5.1], chickpea: [null, 8.2, 12.9], cotton: [null, 8.5, 5.4],
    'dry-bean': [null, 11, 29], 'dry-broad-bean': [null, 9.7, 13], 'dry-pea': [null, 9.9, 14.1],
    'durum-wheat': [null, 8.4, 5.3], 'grain-maize': [null, 6.3, 3.5], oats: [null, 7.5, 4.8],
    potato: [null, 1.3, 5.7], rapeseed: [null, 12.9, 10.7], rice: [null, 6.2, 3.2],
    rye: [null, 7.6, 5.5], 'soft-wheat': [null, 7.4, 4.9], soybean: [null, 13.2, 15.8],
    sunflower: [null, 13.2, 7.9], triticale: [null, 6.9, 6.1],
  } },
];
