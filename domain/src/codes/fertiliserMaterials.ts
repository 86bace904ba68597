import type { Translated } from '../values/language';

/** `manure` takes in slurry. `mineral` takes in organo-mineral products, for their mineral part. */
type MaterialOrigin = 'manure' | 'sludge' | 'mineral' | 'other';

type FertiliserMaterial = { code: number; name: Translated; origin: MaterialOrigin };

const table: [code: number, origin: MaterialOrigin, es: string, en: string][] = [
  [14, 'mineral', 'Abono inorgánico (mineral)', 'Mineral fertiliser'],
  [15, 'other', 'Abono orgánico', 'Organic fertiliser'],
  [16, 'mineral', 'Abono organomineral', 'Organo-mineral fertiliser'],
  [5, 'manure', 'Estiércol sólido de bovino', 'Cattle manure'],
  [8, 'manure', 'Estiércol de ovino', 'Sheep manure'],
  [6, 'manure', 'Estiércol de caprino', 'Goat manure'],
  [7, 'manure', 'Estiércol de equino', 'Horse manure'],
  [4, 'manure', 'Estiércol sólido de aves (gallinaza)', 'Poultry manure'],
  [10, 'manure', 'Otro estiércol sólido', 'Other solid manure'],
  [3, 'manure', 'Estiércol de porcino (purín)', 'Pig slurry or manure'],
  [2, 'manure', 'Estiércol líquido de bovino (purín)', 'Cattle slurry'],
  [1, 'manure', 'Estiércol líquido de aves', 'Poultry slurry'],
  [13, 'other', 'Enmienda orgánica', 'Organic soil improver'],
  [12, 'other', 'Enmienda caliza', 'Liming material'],
  [17, 'other', 'Otra enmienda', 'Other soil improver'],
  [11, 'other', 'Bioestimulante', 'Biostimulant'],
  [9, 'other', 'Inhibidor', 'Inhibitor'],
  [20, 'other', 'Compost de alperujo', 'Composted olive pomace'],
  [21, 'other', 'Alperujo desecado', 'Dried olive pomace'],
  [18, 'other', 'Residuo (compost, digestato y otros)', 'Waste (compost, digestate and others)'],
  [19, 'other', 'Subproducto de origen animal', 'Animal by-product'],
  [22, 'sludge', 'Lodos de aguas residuales (depuradora)', 'Sewage sludge'],
  [23, 'other', 'Lodos calizos de pasta de papel', 'Lime mud from paper pulp'],
  [0, 'other', 'Otros', 'Other'],
];

/** SIEX's classes of fertiliser material, the commonest first. */
export const fertiliserMaterials: FertiliserMaterial[] = table.map(([code, origin, es, en]) => ({
  code,
  origin,
  name: { es, en },
}));

export function findFertiliserMaterial(code: number | null): FertiliserMaterial | null {
  return fertiliserMaterials.find((material) => material.code === code) ?? null;
}
