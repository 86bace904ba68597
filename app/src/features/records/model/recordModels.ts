import type { RecordType } from '@notebook/domain/records/record';

import { fertiliserPlanModel } from '../plan/planModel';
import { grazingModel, irrigationModel, phenologyModel } from './everydayModels';
import { fertiliserModel } from './fertiliserModel';
import { harvestModel } from './harvestModel';
import { nonChemicalModel } from './measureModel';
import { analysisModel, storeTreatmentModel, treatedSeedModel } from './occasionalModels';
import { workModel } from './workModel';

/** Every type but the treatment, which has the assistant. */
export const recordModels = {
  fertiliser: fertiliserModel,
  phenology: phenologyModel,
  work: workModel,
  irrigation: irrigationModel,
  harvest: harvestModel,
  grazing: grazingModel,
  'non-chemical': nonChemicalModel,
  'treated-seed': treatedSeedModel,
  'store-treatment': storeTreatmentModel,
  analysis: analysisModel,
  'fertiliser-plan': fertiliserPlanModel,
} satisfies { [Type in Exclude<RecordType, 'treatment'>]: { type: Type } };
