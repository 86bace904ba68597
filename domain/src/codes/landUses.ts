import type { Language, Translated } from '../values/language';

type LandUse = { code: string; name: Translated };

const table: [code: string, es: string, en: string][] = [
  ['TA', 'Tierras arables', 'Arable land'],
  ['OV', 'Olivar', 'Olive grove'],
  ['VI', 'Viñedo', 'Vineyard'],
  ['FY', 'Frutales', 'Fruit trees'],
  ['FS', 'Frutos secos', 'Nut trees'],
  ['CI', 'Cítricos', 'Citrus'],
  ['TH', 'Huerta', 'Market garden'],
  ['IV', 'Invernaderos y cultivos bajo plástico', 'Greenhouses and crops under plastic'],
  ['PS', 'Pastizal', 'Pasture'],
  ['PA', 'Pasto con arbolado', 'Wooded pasture'],
  ['PR', 'Pasto arbustivo', 'Scrub pasture'],
  ['OP', 'Otros cultivos permanentes', 'Other permanent crops'],
  ['VO', 'Viñedo y olivar', 'Vines and olives'],
  ['VF', 'Viñedo y frutal', 'Vines and fruit trees'],
  ['OF', 'Olivar y frutal', 'Olives and fruit trees'],
  ['OC', 'Olivar y cítricos', 'Olives and citrus'],
  ['FL', 'Frutos secos y olivar', 'Nut trees and olives'],
  ['FV', 'Frutos secos y viñedo', 'Nut trees and vines'],
  ['FF', 'Frutales y frutales de cáscara', 'Fruit and nut trees'],
  ['CF', 'Cítricos y frutales', 'Citrus and fruit trees'],
  ['CS', 'Cítricos y frutales de cáscara', 'Citrus and nut trees'],
  ['CV', 'Cítricos y viñedo', 'Citrus and vines'],
  ['FO', 'Forestal', 'Forest'],
  ['MT', 'Matorral', 'Scrub'],
  ['EP', 'Elemento del paisaje', 'Landscape feature'],
  ['IM', 'Improductivos', 'Unproductive land'],
  ['AG', 'Corrientes y superficies de agua', 'Water'],
  ['CA', 'Viales', 'Roads'],
  ['ED', 'Edificaciones', 'Buildings'],
  ['ZU', 'Zona urbana', 'Urban area'],
  ['ZC', 'Zona concentrada', 'Land consolidation area'],
  ['ZV', 'Zona censurada', 'Restricted area'],
];

/** SIGPAC's land uses, the commonest on farms first. */
export const landUses: LandUse[] = table.map(([code, es, en]) => ({ code, name: { es, en } }));

export function landUseName(code: string | null, language: Language): string {
  return landUses.find((use) => use.code === code)?.name[language] ?? code ?? '';
}

/** Roads, buildings, towns, water and waste ground. */
const unfarmedUses = ['CA', 'ED', 'ZU', 'AG', 'IM'];

export function isFarmland(code: string | null): boolean {
  return code === null || !unfarmedUses.includes(code);
}

/** Forest, scrub, and hedges or banks. Part of one may still be declared with a crop. */
export function isWild(code: string | null): boolean {
  return ['FO', 'MT', 'EP'].includes(code ?? '');
}

const cropsByLandUse: Partial<Record<string, string>> = {
  OV: 'oil-olive',
  VI: 'wine-grape',
  PS: 'pasture',
  PA: 'pasture',
  PR: 'pasture',
};

/** The crop's id, for a use that all but names one. */
export function cropOfLandUse(code: string | null): string | null {
  return cropsByLandUse[code ?? ''] ?? null;
}
