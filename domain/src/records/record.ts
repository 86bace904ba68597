import { type } from 'arktype';

import type { Saved } from '../rows/saved';
import { treatmentShape } from '../treatments/treatment';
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
import { workShape } from './work';

export const recordShape = type.or(
  treatmentShape,
  fertiliserShape,
  phenologyShape,
  workShape,
  irrigationShape,
  harvestShape,
  grazingShape,
  nonChemicalShape,
  treatedSeedShape,
  storeTreatmentShape,
  analysisShape,
  fertiliserPlanShape,
);

export type RecordBody = typeof recordShape.infer;
export type RecordType = RecordBody['type'];
export type FieldRecord = Saved<RecordBody>;

export type RecordBodyOf<Type extends RecordType> = Extract<RecordBody, { type: Type }>;
export type RecordOf<Type extends RecordType> = Extract<FieldRecord, { type: Type }>;

export function recordsOfType<Type extends RecordType>(
  records: FieldRecord[],
  recordType: Type,
): RecordOf<Type>[] {
  return records.filter((record): record is RecordOf<Type> => record.type === recordType);
}
