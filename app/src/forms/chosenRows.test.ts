import { rowsChosenIn, unchoose } from './chosenRows';

test('an edit answers only for the rows that its record did not already cite', () => {
  const saved = { plotIds: ['north'], applicatorId: 'driver', machineId: null };

  const chosen = rowsChosenIn(
    { ...saved, plotIds: ['north', 'south'], machineId: 'sprayer' },
    saved,
  );

  expect(chosen.flatMap(({ ids }) => ids)).toEqual(['south', 'sprayer']);
});

test.each([
  ['plots', { plotIds: ['north', 'gone'] }, { plotIds: ['north'] }],
  ['people', { operatorId: 'gone' }, { operatorId: null }],
  ['machines', { machineId: 'gone' }, { machineId: null }],
])('one of the %s that has gone can be taken out of a form', (table, values, changes) => {
  expect(unchoose({ ...values, notes: 'gone' }, { table, ids: ['gone'] })).toEqual(changes);
});
