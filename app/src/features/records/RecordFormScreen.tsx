import type { RecordType } from '@notebook/domain/records/record';
import type { ComponentType, ReactNode } from 'react';

import type { RecordFormParameters, ScreenPropsOf } from '../../routes';
import { AnalysisForm } from './forms/AnalysisForm';
import { FertiliserForm } from './forms/FertiliserForm';
import { GrazingForm } from './forms/GrazingForm';
import { HarvestForm } from './forms/HarvestForm';
import { IrrigationForm } from './forms/IrrigationForm';
import { NonChemicalForm } from './forms/NonChemicalForm';
import { PhenologyForm } from './forms/PhenologyForm';
import { StoreTreatmentForm } from './forms/StoreTreatmentForm';
import { TreatedSeedForm } from './forms/TreatedSeedForm';
import { WorkForm } from './forms/WorkForm';
import { FertiliserPlanForm } from './plan/FertiliserPlanForm';

const forms: Record<Exclude<RecordType, 'treatment'>, ComponentType<RecordFormParameters>> = {
  fertiliser: FertiliserForm,
  phenology: PhenologyForm,
  work: WorkForm,
  irrigation: IrrigationForm,
  harvest: HarvestForm,
  grazing: GrazingForm,
  'non-chemical': NonChemicalForm,
  'treated-seed': TreatedSeedForm,
  'store-treatment': StoreTreatmentForm,
  analysis: AnalysisForm,
  'fertiliser-plan': FertiliserPlanForm,
};

export function RecordFormScreen({ route }: ScreenPropsOf<'RecordForm'>): ReactNode {
  const { type, ...parameters } = route.params;
  const TypesForm = forms[type];
  return <TypesForm {...parameters} />;
}
