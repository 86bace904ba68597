import type { Breach, Finding, Gap } from '@notebook/domain/checks/findings';

import type { RecordPreset, Routes } from '../../routes';

/** How a finding is cleared. */
export type Remedy =
  /** In its row's own form, which marks those of the fields that it has. */
  | { by: 'editing'; fields: string[] }
  | { by: 'adding'; type: Routes['RecordForm']['type']; preset?: Omit<RecordPreset, 'date'> }
  | { by: 'advisor' | 'choosing-plots' }
  /** What was done stays done. Its page says why it is a breach, and offers to correct it. */
  | { by: 'looking' };

function editing(...fields: string[]): Remedy {
  return { by: 'editing', fields };
}

const productAmounts = ['doseValue', 'dose', 'totalProduct', 'intensity', 'seedAmount'];
const otherAmounts = [
  'seedKg',
  'amountTreated',
  'm3',
  'waterM3Ha',
  'kg',
  'expectedYieldKgHa',
  'headCount',
];

export const remediesOfGaps: Record<Gap['detail'], Remedy> = {
  holderName: editing('holderName'),
  taxId: editing('holderTaxId', 'taxId'),
  address: editing('address'),
  town: editing('town'),
  province: editing('province'),
  reaCode: editing('reaCode'),
  regaCode: editing('regaCode'),
  technician: { by: 'advisor' },
  organicPlot: { by: 'choosing-plots' },

  sigpacRef: editing('sigpacRef'),
  enclosure: editing('sigpacRef'),
  landUse: editing('landUse'),
  variety: editing('variety'),
  irrigationSystem: editing('irrigationSystem'),
  irrigated: editing('irrigated', 'irrigationSystem'),
  listedCrop: editing('crop'),
  fertiliserPlan: { by: 'adding', type: 'fertiliser-plan' },
  irrigation: { by: 'adding', type: 'irrigation' },
  soilAnalysis: { by: 'adding', type: 'analysis', preset: { material: 'soil', kind: 'nutrients' } },
  residueAnalysis: {
    by: 'adding',
    type: 'analysis',
    preset: { material: 'produce', kind: 'residues' },
  },

  ropoNumber: editing('ropoNumber'),
  card: editing('cards'),
  registerNumber: editing('registerNumber'),
  inspection: editing('dates'),

  applicatorId: editing('applicatorId'),
  machineId: editing('machineId'),
  efficacy: editing('efficacy'),
  justification: editing('justification'),
  regNo: editing('regNo'),
  shortRegNo: editing('regNo'),
  papers: editing('keepsPapers'),
  substance: editing('substance'),
  copperContent: editing('substance'),
  pestCode: editing('pest'),
  authorisationCode: editing('authorisationCode'),
  countedUnit: editing('countedUnit'),
  drainedOn: editing('drainedOn'),
  weather: editing('sky'),
  seedLot: editing('lot'),
  seedAmount: editing('seedAmount'),
  seedSource: editing('seedSource'),
  targetCode: editing('targetCode'),
  signature: { by: 'advisor' },

  kind: editing('kind'),
  materialClass: editing('materialClass'),
  nutrientForms: editing('nutrientForms'),
  supplier: editing('supplier'),
  operatorId: editing('operatorId'),
  density: editing('density'),
  fertigation: editing('waterM3Ha'),

  buyer: editing('buyer'),
  lot: editing('lot'),

  system: editing('system'),
  endDate: editing('endDate'),
  previousCrop: editing('previousCrop'),
  fewerCrops: editing('plotIds'),
  amount: editing(...productAmounts),
  smallerAmount: editing(...productAmounts, ...otherAmounts),
};

type BreachCode = Breach['finding']['code'];

/** A card or an inspection that seems out of date has, as a rule, only not been entered. */
export const datesBehind: Partial<Record<BreachCode, 'card' | 'inspection'>> = {
  'card-not-valid': 'card',
  'inspection-overdue': 'inspection',
  'no-yearly-check': 'inspection',
};

export function remedyOf(found: Finding): Remedy {
  const detail = found.kind === 'gap' ? found.detail : datesBehind[found.finding.code];
  return detail ? remediesOfGaps[detail] : { by: 'looking' };
}
