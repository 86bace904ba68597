import { type DoseUnit, doseUnits } from '@notebook/domain/catalogue/doseUnit';
import { foldText } from '@notebook/domain/values/text';

/** Our unit, and what to multiply the register's figure by. */
type UnitReading = { unit: DoseUnit; scale: number };

const respellings: [RegExp, string][] = [
  [/\(.*\)|(de )?semillas?|[ .]/g, ''],
  [/^(trampas?|difusores|dif|dispensadores|espirales|tabs|uds|unidades)\//, 'units/'],
  [/^cc\//, 'ml/'],
  [/^gr\//, 'g/'],
  [/\/tm$/, '/t'],
  [/\/qm$/, '/100kg'],
  [/\/100l$/, '/hl'],
];

/** Units too rare to have a place of their own in the app. */
const conversions = new Map<string, UnitReading>([
  ['g/l', { unit: 'g/hl', scale: 100 }],
  ['ml/l', { unit: 'ml/hl', scale: 100 }],
  ['ml/kg', { unit: 'l/t', scale: 1 }],
  ['g/kg', { unit: 'kg/t', scale: 1 }],
  ['g/10m2', { unit: 'g/m2', scale: 0.1 }],
  ['l/10m2', { unit: 'ml/m2', scale: 100 }],
  ['ml/100m2', { unit: 'ml/m2', scale: 0.01 }],
]);

/** Null for "see the note", and for doses per tree, burrow or the like. */
export function readDoseUnit(column: string): UnitReading | null {
  const spelling = respellings.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldText(column.normalize('NFKC')),
  );
  const unit = doseUnits.find((known) => known === spelling);
  return unit ? { unit, scale: 1 } : (conversions.get(spelling) ?? null);
}
