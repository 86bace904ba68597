import { type } from 'arktype';

import { aPlot, aProductLine, aTreatment } from '../../../test/support/builders';
import { anIncident } from '../../../test/support/fieldBuilders';
import { plantingShape, plotShape } from '../farms/plot';
import { productLineShape } from '../records/productLine';
import { treatmentShape } from '../records/treatment';
import { bodyOf } from '../values/saved';
import { fingerprintOf, withDefaults, withDefaultsOf } from './defaults';

const newField = { newField: "string = 'usual'" } as const;
const treatmentWithLongerLines = treatmentShape.merge({
  lines: productLineShape.merge(newField).array(),
});

function oldIncident(fields = {}) {
  const { trapId, ...body } = bodyOf(anIncident(fields));
  return body;
}

test('a body gets the default of a field that it lacks, and is otherwise the same', () => {
  expect(withDefaults('incidents', oldIncident())).toEqual({ ...oldIncident(), trapId: null });
});

test('a value that the body has is kept', () => {
  const body = bodyOf(anIncident({ trapId: 'gate' }));

  expect(withDefaults('incidents', body)).toMatchObject({ trapId: 'gate' });
});

test('the use that a product line copied gets its defaults', () => {
  const origin = { ...aProductLine().origin, use: { crop: 'wheat', pest: 'aphids' } };

  expect(withDefaults('records', bodyOf(aTreatment({ line: { origin } })))).toMatchObject({
    lines: [{ origin: { use: { splitDose: false, exceptCrops: [], label: { dose: '' } } } }],
  });
});

test('every line of a tank mix gets a line’s new field', () => {
  const body = bodyOf(aTreatment({ lines: [aProductLine(), aProductLine()] }));

  expect(withDefaultsOf(treatmentWithLongerLines, body)).toMatchObject({
    lines: [{ newField: 'usual' }, { newField: 'usual' }],
  });
});

test('a planting gets its new field', () => {
  const shape = plotShape.merge({ plantings: plantingShape.merge(newField).array() });

  expect(withDefaultsOf(shape, bodyOf(aPlot()))).toMatchObject({
    plantings: [{ crop: 'soft-wheat', newField: 'usual' }],
  });
});

test('a body that its shape refuses comes back whole', () => {
  expect(withDefaults('incidents', oldIncident({ severity: 9 }))).toEqual(
    oldIncident({ severity: 9 }),
  );
});

test('a field that the shape does not know is kept', () => {
  expect(withDefaults('incidents', oldIncident({ later: 1 }))).toMatchObject({ later: 1 });
});

test('the fingerprint changes with a new field deep inside a shape', () => {
  expect(fingerprintOf({ records: treatmentWithLongerLines })).not.toBe(
    fingerprintOf({ records: treatmentShape }),
  );
});

test('a shape has the same fingerprint each time that it is built', () => {
  const build = () => type({ tags: 'string[] = []' }).narrow(() => true);

  expect(fingerprintOf({ notes: build() })).toBe(fingerprintOf({ notes: build() }));
});
