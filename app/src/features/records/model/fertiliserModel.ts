import { commonFertilisers, type Composition } from '@notebook/domain/records/commonFertilisers';
import {
  type FertiliserBody,
  fertiliserUnitFacts,
  isFertigation,
  isManure,
  nitrogenForms,
} from '@notebook/domain/records/fertiliser';
import { type Nutrients, readGrade } from '@notebook/domain/records/nutrients';
import { toDecimal } from '@notebook/domain/values/decimal';
import { pick } from '@notebook/domain/values/pick';
import Big from 'big.js';

import { noComposition } from '../../../components/fertilisers/searchFertilisers';
import type { ValuesOf } from '../../../forms/values';
import type { OwnValues, RecordModel } from './recordModel';

export type FertiliserValues = OwnValues<FertiliserBody, 'method'>;

/** A product, with all that it brings to the form. */
export type FertiliserChoice = ValuesOf<Composition> & { product: string };

const noFertiliser: FertiliserChoice = { product: '', ...noComposition };

export const fertiliserModel: RecordModel<'fertiliser', FertiliserValues> = {
  type: 'fertiliser',
  notRepeated: { deliveryNote: '' },
  together: [['dose', ...(Object.keys(noFertiliser) as (keyof FertiliserChoice)[])]],
  blank: (last) => ({
    ...noFertiliser,
    dose: null,
    kind: null,
    waterM3Ha: null,
    areaHa: null,
    supplier: '',
    supplierCode: '',
    deliveryNote: '',
    contractorNumber: '',
    method: last?.method ?? null,
    operatorId: last?.operatorId ?? null,
    machineId: last?.machineId ?? null,
  }),
  // A unit that the user taps says what their number means. One that a product brings does not.
  follow: (values, changes) =>
    changes.product === undefined
      ? withoutOverruledFigures(values, changes)
      : sameDoseIn(changes.doseUnit ?? values.doseUnit, values),
  settle: (values) => ({
    ...blanksAsZero(values),
    // Every manure has nitrogen, and the limit of 170 kg/ha is counted from it.
    ...(isManure(values) && { n: values.n }),
    ...(!isFertigation(values.method) && { waterM3Ha: null }),
  }),
};

export function blanksAsZero({ n, p, k }: ValuesOf<Nutrients>): ValuesOf<Nutrients> {
  return { n: n ?? '0', p: p ?? '0', k: k ?? '0' };
}

/** A product that no list has. It takes the place of another's figures, but not of those typed for it. */
export function typedFertiliser(product: string, replaced: string): Partial<FertiliserChoice> {
  const grade = readGrade(product);
  return {
    ...(replaced !== '' && noFertiliser),
    ...(grade && { ...grade, compositionUnit: '%' }),
    product,
  };
}

/** A dose that cannot be converted exactly keeps the unit that it was typed in. */
function sameDoseIn(
  unit: FertiliserValues['doseUnit'],
  { dose, doseUnit }: FertiliserValues,
): Partial<FertiliserValues> {
  if (dose === null) return {};

  const [from, to] = [fertiliserUnitFacts[doseUnit], fertiliserUnitFacts[unit]];
  if (typeof dose !== 'string' || from.isByWeight !== to.isByWeight) return { doseUnit };
  return { dose: toDecimal(new Big(dose).times(from.kilosOrLitres).div(to.kilosOrLitres)) };
}

/** Each value, with the sets of figures that are true only beside it. */
const restingOn = [
  { base: 'n', figures: nitrogenForms },
  { base: 'p', figures: ['solublePhosphorus'] },
  { base: 'compositionUnit', figures: ['n', 'p', 'k'] },
  { base: 'compositionUnit', figures: nitrogenForms },
  { base: 'compositionUnit', figures: ['solublePhosphorus'] },
] as const;

/** A common product's typical figures go once the user overrules what they rest on. Typed ones stay. */
function withoutOverruledFigures(
  values: FertiliserValues,
  changes: Partial<FertiliserValues>,
): Partial<FertiliserValues> {
  const common = commonFertilisers.find(({ name }) => Object.values(name).includes(values.product));
  if (common === undefined) return {};

  const overruled = restingOn
    .filter(({ base }) => base in changes && changes[base] !== values[base])
    .filter(({ figures }) => figures.every((name) => values[name] === common.composition[name]))
    .flatMap(({ figures }) => [...figures]);
  return pick(noFertiliser, overruled);
}
