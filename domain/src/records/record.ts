import { type } from 'arktype';

import type { Saved } from '../values/saved';
import { analysisShape } from './analysis';
import { fertiliserShape } from './fertiliser';
import { fertiliserPlanShape } from './fertiliserPlan';
import { grazingShape } from './grazing';
import { harvestShape } from './harvest';
import { irrigationShape } from './irrigation';
import { nonChemicalShape } from './nonChemical';
import { phenologyShape } from './phenology';
import { storeTreatmentShape } from './storeTreatment';
import { treatedSeedShape } from './treatedSeed';
import { treatmentShape } from './treatment';
import { workShape } from './work';

export const shapesByRecordType = {
  treatment: treatmentShape,
  fertiliser: fertiliserShape,
  phenology: phenologyShape,
  work: workShape,
  irrigation: irrigationShape,
  harvest: harvestShape,
  grazing: grazingShape,
  'non-chemical': nonChemicalShape,
  'treated-seed': treatedSeedShape,
  'store-treatment': storeTreatmentShape,
  analysis: analysisShape,
  'fertiliser-plan': fertiliserPlanShape,
};

export const recordShape = type.or(...Object.values(shapesByRecordType));
export type RecordBody = typeof recordShape.infer;
export type RecordType = RecordBody['type'];
export type FieldRecord = Saved<RecordBody>;

export type RecordBodyOf<Type extends RecordType> = Extract<RecordBody, { type: Type }>;
export type RecordOf<Type extends RecordType> = Extract<FieldRecord, { type: Type }>;

/** The types that "+" offers at once. */
export const everydayTypes = [
  'treatment',
  'fertiliser',
  'phenology',
  'work',
  'irrigation',
  'harvest',
  'grazing',
] as const satisfies RecordType[];

/** The official notebook's other registers, which most farms need a few times a year. */
export const occasionalTypes = [
  'non-chemical',
  'treated-seed',
  'store-treatment',
  'analysis',
  'fertiliser-plan',
] as const satisfies RecordType[];

export const recordTypes = [...everydayTypes, ...occasionalTypes];

type Bodies = { [Type in RecordType]: RecordBodyOf<Type> };

/** One function for each type of record, so that the compiler asks for a new type's. */
export type ByRecordType<Result, Rest extends unknown[] = []> = {
  [Type in RecordType]: (body: Bodies[Type], ...rest: Rest) => Result;
};

/** Calls the function that the table has for this record's type. */
export function forRecord<Type extends RecordType, Result, Rest extends unknown[]>(
  table: ByRecordType<Result, Rest>,
  body: Bodies[Type] & { type: Type },
  ...rest: Rest
): Result {
  const recordType: Type = body.type;
  return table[recordType](body, ...rest);
}

export function recordsOfType<Type extends RecordType>(
  records: FieldRecord[],
  recordType: Type,
): RecordOf<Type>[] {
  return records.filter((record): record is RecordOf<Type> => record.type === recordType);
}
