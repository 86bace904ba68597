import { stageLabel } from '@notebook/domain/crops/stages';
import type { GrazingBody } from '@notebook/domain/records/grazing';
import type { IrrigationBody } from '@notebook/domain/records/irrigation';
import { cropForStages, type PhenologyBody } from '@notebook/domain/records/phenology';

import type { OwnValues, RecordModel } from './recordModel';

export const phenologyModel: RecordModel<'phenology', OwnValues<PhenologyBody, 'stageCode'>> = {
  type: 'phenology',
  blank: () => ({ stageCode: null, stageLabel: '' }),
  settle({ stageCode, date }, { plots, language }) {
    const label = stageCode && stageLabel(cropForStages(plots, date), stageCode, language);
    // The form shows no choice for a stage that these plots' crop lacks.
    return label ? { stageLabel: label } : { stageCode: null };
  },
};

export const irrigationModel: RecordModel<'irrigation', OwnValues<IrrigationBody, 'source'>> = {
  type: 'irrigation',
  blank: (last) => ({
    m3: null,
    durationMin: null,
    areaHa: null,
    source: last?.source ?? null,
    system: null,
    nitricNitrogen: last?.nitricNitrogen ?? null,
    solublePhosphorus: last?.solublePhosphorus ?? null,
  }),
};

export const grazingModel: RecordModel<'grazing', OwnValues<GrazingBody>> = {
  type: 'grazing',
  notRepeated: { endDate: null },
  blank: (last, farm) => ({
    endDate: null,
    headCount: null,
    species: last?.species ?? 'cattle',
    regaCode: last?.regaCode ?? farm?.regaCode ?? '',
    ownAnimals: last?.ownAnimals ?? true,
  }),
};
