import type { SowingChoices } from '@notebook/domain/notebook/sownPlantings';
import type { WorkBody } from '@notebook/domain/records/work';

import type { OwnValues, RecordModel } from './recordModel';

export type WorkValues = OwnValues<
  Required<WorkBody>,
  'task' | 'seedRateUnit' | 'seedOrigin' | 'seedState' | 'boughtOn'
> &
  Pick<SowingChoices, 'crop' | 'movesPlanting'>;

const noSeed = {
  variety: '',
  seedRate: null,
  seedRateUnit: null,
  seedKg: null,
  lot: '',
  seedOrigin: null,
  boughtOn: null,
  seedState: null,
};

export const workModel: RecordModel<'work', WorkValues> = {
  type: 'work',
  notRepeated: { seedKg: null },
  together: [['seedRate', 'seedRateUnit', 'seedKg']],
  optional: [
    'variety',
    'seedRate',
    'seedRateUnit',
    'seedKg',
    'lot',
    'seedOrigin',
    'boughtOn',
    'seedState',
  ],
  notSaved: ['crop', 'movesPlanting'],
  blank: () => ({
    task: null,
    otherTask: '',
    hours: null,
    workers: null,
    ...noSeed,
    seedRateUnit: 'kg/ha',
    crop: '',
    movesPlanting: true,
  }),
  settle: (values) => ({
    ...(values.task !== 'other' && { otherTask: '' }),
    ...(values.task === 'sowing' ? hiddenOfSeed(values) : noSeed),
  }),
};

/** Any unit but kilos is kept with no rate, since it says whether these were seeds or plants. */
function hiddenOfSeed({ seedRate, seedRateUnit, seedOrigin }: WorkValues): Partial<WorkValues> {
  return {
    ...(seedRate === null && seedRateUnit === 'kg/ha' && { seedRateUnit: null }),
    ...(seedRateUnit !== 'seeds/ha' && { seedKg: null }),
    ...(seedRateUnit === 'plants/ha' && { seedState: null }),
    ...(seedOrigin !== 'bought' && { boughtOn: null }),
  };
}
