import type { Plot } from '@notebook/domain/farms/plot';
import { commonFertilisers, type Composition } from '@notebook/domain/records/commonFertilisers';
import {
  doseFrom,
  isDoseWorkedOut,
  totalOfDressing,
  type TypedAmount,
} from '@notebook/domain/records/fertigationAmounts';
import {
  type FertiliserBody,
  fertiliserUnitFacts,
  isFertigation,
  isManure,
  needsDensity,
  nitrogenForms,
} from '@notebook/domain/records/fertiliser';
import { type Nutrient, type Nutrients, readGrade } from '@notebook/domain/records/nutrients';
import { toDecimal } from '@notebook/domain/values/decimal';
import { pick } from '@notebook/domain/values/pick';
import Big from 'big.js';

import { noComposition } from '../../../components/fertilisers/searchFertilisers';
import type { ValuesOf } from '../../../forms/values';
import { amountIn, type NumberEntry } from '../../../ui/fields/numberEntry';
import { areaIn } from './area';
import type { OwnValues, RecordModel, SharedValues } from './recordModel';

export type FertiliserValues = Omit<
  OwnValues<FertiliserBody, 'method'>,
  'brandCode' | 'typedAmount'
> & {
  brandCode: number | null;
  /** `dose` then holds the amount for the whole area. */
  isTotal: boolean;
  typedAmount?: TypedAmount | null;
};

/** All that a product brings to the form. */
const noFertiliser = { product: '', ...noComposition, brandCode: null };

export const fertiliserModel: RecordModel<'fertiliser', FertiliserValues> = {
  type: 'fertiliser',
  notRepeated: { deliveryNote: '' },
  optional: ['brandCode', 'typedAmount'],
  notSaved: ['isTotal'],
  together: [['dose', 'isTotal', ...(Object.keys(noFertiliser) as (keyof typeof noFertiliser)[])]],
  blank: (last) => ({
    ...noFertiliser,
    dose: null,
    isTotal: false,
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
  open: (record) =>
    isDoseWorkedOut(record) ? { isTotal: true, dose: totalOfDressing(record) } : {},
  // A unit that the user taps says what their number means. One that a product brings does not.
  follow: (values, changes) =>
    changes.product === undefined
      ? { ...withoutOverruledFigures(values, changes), ...withoutOverruledBrand(values, changes) }
      : {
          brandCode: changes.brandCode ?? null,
          ...sameDoseIn(changes.doseUnit ?? values.doseUnit, values),
        },
  settle: (values, { plots }) => ({
    ...amountToSave(values, plots),
    ...gradeToSave(values),
    ...(!isFertigation(values.method) && { waterM3Ha: null }),
  }),
};

/** By the hectare. A total has none until both it and the area are numbers. */
export function doseIn(values: FertiliserValues & SharedValues, plots: Plot[]): NumberEntry {
  if (!values.isTotal) return values.dose;

  const [total, areaHa] = [typedTotalIn(values), amountIn(areaIn(values, plots))];
  return total && areaHa && doseFrom(total, { date: values.date, areaHa });
}

function typedTotalIn({ isTotal, dose }: FertiliserValues): TypedAmount | null {
  const value = isTotal ? amountIn(dose) : null;
  return value && { value, per: 'total' };
}

/** With no dose to be had, the shape is given what was typed, and refuses the field at fault. */
function amountToSave(
  values: FertiliserValues & SharedValues,
  plots: Plot[],
): Partial<FertiliserValues> {
  return { dose: doseIn(values, plots) ?? values.dose, typedAmount: typedTotalIn(values) };
}

export function blanksAsZero({ n, p, k }: ValuesOf<Nutrients>): ValuesOf<Nutrients> {
  return { n: n ?? '0', p: p ?? '0', k: k ?? '0' };
}

type Material = Pick<FertiliserBody, 'materialClass'>;

/** Every manure has nitrogen, and the limit of 170 kg/ha is counted from it. */
export function requiredNutrientsOf(material: Material): Nutrient[] {
  return isManure(material) ? ['n'] : [];
}

export function gradeToSave(values: ValuesOf<Nutrients> & Material): ValuesOf<Nutrients> {
  return { ...blanksAsZero(values), ...pick(values, requiredNutrientsOf(values)) };
}

/** One that was typed stays in sight, so that it is not saved unseen. */
export function showsDensity(
  values: Pick<FertiliserValues, 'doseUnit' | 'compositionUnit' | 'density'>,
): boolean {
  return needsDensity(values) || values.compositionUnit !== '%' || values.density !== null;
}

/** A product that no list has. It takes the place of another's figures, but not of those typed for it. */
export function typedFertiliser(product: string, replaced: string): Partial<FertiliserValues> {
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

/** A listed product's figures go once the user overrules what they rest on. Those typed over a common one's stay. */
function withoutOverruledFigures(
  values: FertiliserValues,
  changes: Partial<FertiliserValues>,
): Partial<FertiliserValues> {
  const common = commonFertilisers.find(({ name }) => Object.values(name).includes(values.product));
  const isListed = (name: keyof Composition) =>
    values.brandCode !== null || values[name] === common?.composition[name];

  const overruled = restingOn
    .filter(({ base }) => base in changes && changes[base] !== values[base])
    .filter(({ figures }) => figures.every(isListed))
    .flatMap(({ figures }) => [...figures]);
  return pick(noFertiliser, overruled);
}

/** FEGA files each brand under one class of material. */
function withoutOverruledBrand(
  values: FertiliserValues,
  { materialClass = values.materialClass }: Partial<FertiliserValues>,
): Partial<FertiliserValues> {
  return materialClass === values.materialClass ? {} : { brandCode: null };
}
