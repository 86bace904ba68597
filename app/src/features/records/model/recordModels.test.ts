import { bodyOf } from '@notebook/domain/values/saved';

import {
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  anIrrigation,
  aPlot,
} from '../../../../../test/support/builders';
import {
  aMeasure,
  aStage,
  aStoreTreatment,
  aTreatedSeed,
  aWork,
} from '../../../../../test/support/recordBuilders';
import { throughForm } from '../../../../../test/support/recordForms';

test.each([
  aFertiliser({ method: 'drip-fertigation', waterM3Ha: '40', density: '1.3' }),
  aStage({ stageLabel: 'Ear half out' }),
  aWork({ task: 'other', otherTask: 'Fencing' }),
  anIrrigation({ areaHa: '1' }),
  aHarvest(),
  aGrazing(),
  aMeasure(),
  aTreatedSeed({ totalProduct: '5.25' }),
  aStoreTreatment({ targetCode: 12 }),
  aFertiliserPlan({ plannedCrop: 'soft-wheat', plannedFrom: '2026-09-01' }),
])('an edit that changes nothing saves the same $type', (record) => {
  expect(throughForm('edit', record, [])).toStrictEqual(bodyOf(record));
});

describe('a stage seen on wheat and moved to olives', () => {
  const plots = [aPlot(), aPlot({ id: 'grove', planting: { crop: 'olive' } })];
  const moved = (stage) => throughForm('edit', aStage(stage), [{ plotIds: ['grove'] }], { plots });

  test('takes the olive’s label', () => {
    expect(moved({ stageCode: '55', stageLabel: 'Ear half out' }).stageLabel).toBe(
      'Clusters formed',
    );
  });

  test('must be chosen again if olives have no such stage', () => {
    expect(moved({ stageCode: '21' }).errors).toEqual({ stageCode: 'This is needed.' });
  });
});

describe('a building’s treatment', () => {
  const building = aStoreTreatment({ targetCode: 12, amountTreated: '900' });

  test('does not turn 900 m³ into 900 t of produce', () => {
    const { errors } = throughForm('edit', building, [{ target: 'produce' }]);

    expect(errors).toEqual({ amountTreated: 'This is needed.' });
  });

  test('does not give its code to produce', () => {
    const saved = throughForm('edit', building, [{ target: 'produce' }, { amountTreated: '20' }]);

    expect(saved).toMatchObject({ amountTreated: '20', targetCode: null });
  });
});

test.each([
  [
    'the product on bought seed',
    aTreatedSeed({ totalProduct: '5.25' }),
    { treatedAt: 'bought-in-spain' },
    { totalProduct: null },
  ],
  [
    'the water of a broadcast fertiliser',
    aFertiliser({ method: 'drip-fertigation', waterM3Ha: '40' }),
    { method: 'broadcast' },
    { waterM3Ha: null },
  ],
  [
    'the name of a listed task',
    aWork({ task: 'other', otherTask: 'Fencing' }),
    { task: 'pruning' },
    { otherTask: '' },
  ],
  [
    'a vehicle’s code',
    aStoreTreatment({ target: 'vehicle', targetCode: 12 }),
    {},
    { targetCode: null },
  ],
])('%s is hidden, and so not saved', (_, record, change, saved) => {
  expect(throughForm('edit', record, [change])).toMatchObject(saved);
});

test('a half-typed number in a field that is then hidden does not stop the save', () => {
  const changes = [{ totalProduct: { typed: '5.250' } }, { treatedAt: 'bought-abroad' }];

  expect(throughForm('edit', aTreatedSeed(), changes).totalProduct).toBeNull();
});

test('a plan’s blank needs are zero, unless all three are blank', () => {
  const blanked = (needs) => throughForm('edit', aFertiliserPlan(), [needs]);

  expect(blanked({ p: null, k: null })).toMatchObject({ n: '120', p: '0', k: '0' });
  expect(blanked({ n: null, p: null, k: null }).errors.n).toBe('This is needed.');
});
