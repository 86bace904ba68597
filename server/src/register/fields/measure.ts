import type { Measure } from '@notebook/domain/catalogue/doseUnit';

/** The international two-letter codes, as in `AZUFRE 80% [WG] P/P`. */
const liquid = /\[(AL|CS|DC|EC|EO|ES|EW|FS|LS|ME|OD|SC|SE|SL|UL|ZC)\]/;
const solid = /\[(DP|DS|EG|GB|GR|MG|SG|SP|ST|TB|WG|WP|WS)\]/;
const sharePerVolume = /\b[PV]\/V\b/;
const sharePerWeight = /\bP\/P\b/;

export function readMeasure(formulation: string): Measure | null {
  if (liquid.test(formulation)) return 'l';
  if (solid.test(formulation)) return 'kg';
  if (sharePerVolume.test(formulation)) return 'l';
  return sharePerWeight.test(formulation) ? 'kg' : null;
}
