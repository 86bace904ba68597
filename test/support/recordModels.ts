import {
  grazingModel,
  irrigationModel,
  phenologyModel,
} from '../../app/src/features/records/model/everydayModels';
import { fertiliserModel } from '../../app/src/features/records/model/fertiliserModel';
import { harvestModel } from '../../app/src/features/records/model/harvestModel';
import { nonChemicalModel } from '../../app/src/features/records/model/measureModel';
import {
  analysisModel,
  storeTreatmentModel,
  treatedSeedModel,
} from '../../app/src/features/records/model/occasionalModels';
import { workModel } from '../../app/src/features/records/model/workModel';
import { fertiliserPlanModel } from '../../app/src/features/records/plan/planModel';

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
};
