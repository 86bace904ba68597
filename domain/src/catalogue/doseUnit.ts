/** What a product is measured in. `units` are traps, dispensers or tablets. */
export const measures = ['l', 'kg', 'units'] as const;
export type Measure = (typeof measures)[number];

/** What a dose is multiplied by: hectares, litres of spray, tonnes of seed or produce, or m³. */
export type DoseBasis = 'area' | 'spray' | 'weight' | 'volume';

type DoseUnitFacts = {
  basis: DoseBasis;
  /** Null where the unit says neither litres nor kilos, and the product's formulation does. */
  measure: Measure | null;
  /** Litres, kilos or units of product that a dose of 1 gives on one unit of the basis. */
  factor: string;
};

export const doseUnitFacts = {
  'l/ha': { basis: 'area', measure: 'l', factor: '1' },
  'kg/ha': { basis: 'area', measure: 'kg', factor: '1' },
  'ml/ha': { basis: 'area', measure: 'l', factor: '0.001' },
  'g/ha': { basis: 'area', measure: 'kg', factor: '0.001' },
  'ml/m2': { basis: 'area', measure: 'l', factor: '10' },
  'g/m2': { basis: 'area', measure: 'kg', factor: '10' },
  'units/ha': { basis: 'area', measure: 'units', factor: '1' },
  '%': { basis: 'spray', measure: null, factor: '0.01' },
  'ml/hl': { basis: 'spray', measure: 'l', factor: '0.00001' },
  'g/hl': { basis: 'spray', measure: 'kg', factor: '0.00001' },
  'l/hl': { basis: 'spray', measure: 'l', factor: '0.01' },
  'kg/hl': { basis: 'spray', measure: 'kg', factor: '0.01' },
  'l/t': { basis: 'weight', measure: 'l', factor: '1' },
  'kg/t': { basis: 'weight', measure: 'kg', factor: '1' },
  'ml/t': { basis: 'weight', measure: 'l', factor: '0.001' },
  'g/t': { basis: 'weight', measure: 'kg', factor: '0.001' },
  'units/t': { basis: 'weight', measure: 'units', factor: '1' },
  'l/100kg': { basis: 'weight', measure: 'l', factor: '10' },
  'ml/100kg': { basis: 'weight', measure: 'l', factor: '0.01' },
  'g/100kg': { basis: 'weight', measure: 'kg', factor: '0.01' },
  'l/m3': { basis: 'volume', measure: 'l', factor: '1' },
  'kg/m3': { basis: 'volume', measure: 'kg', factor: '1' },
  'g/m3': { basis: 'volume', measure: 'kg', factor: '0.001' },
  'units/m3': { basis: 'volume', measure: 'units', factor: '1' },
} satisfies Record<string, DoseUnitFacts>;

export type DoseUnit = keyof typeof doseUnitFacts;
export const doseUnits = Object.keys(doseUnitFacts) as DoseUnit[];
