import { aTreatment } from '../../../test/support/builders';
import { countFindings } from './countFindings';

const pass = ['wheat', 'barley'].map((id) => aTreatment({ id, jobId: 'wheat' }));
const records = [...pass, aTreatment({ id: 'olive' })];
const gap = (rowId, detail) => ({ kind: 'gap', subject: 'treatment', rowId, detail });

test('a detail that all the crops of a pass lack counts once', () => {
  const gaps = [...records.map(({ id }) => gap(id, 'efficacy')), gap('barley', 'justification')];

  expect(countFindings(gaps, records).gapCount).toBe(3);
});

test('a breach counts for each crop of a pass', () => {
  const breaches = pass.map(({ id }) => ({ kind: 'label', rowId: id }));

  expect(countFindings(breaches, records).breachCount).toBe(2);
});
