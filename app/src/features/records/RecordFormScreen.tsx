import { kindOfJob } from '@notebook/domain/records/job';
import { type ComponentType, type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readJob } from '../../database/queries/jobs';
import type { RecordFormParameters, Routes, ScreenPropsOf } from '../../routes';
import { FertigationForm } from './fertigation/FertigationForm';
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

const forms: Record<Routes['RecordForm']['type'], ComponentType<RecordFormParameters>> = {
  fertiliser: FertiliserForm,
  phenology: PhenologyForm,
  work: WorkForm,
  irrigation: IrrigationForm,
  fertigation: FertigationForm,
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
  const { db } = useLocalData();
  // Its water or one of its salts is never edited alone, by whichever route it is reached.
  const [kind] = useState(() => kindOfJob(readJob(db, parameters.recordId ?? parameters.repeatOf)));
  const TypesForm = forms[kind === 'fertigation' ? kind : type];
  return <TypesForm {...parameters} />;
}
