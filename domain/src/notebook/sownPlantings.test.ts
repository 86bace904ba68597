import { aPlanting, aPlot } from '../../../test/support/builders';
import { plantingEditsOf } from './sownPlantings';

const barleySince = (from) =>
  aPlot({ plantings: [aPlanting(), aPlanting({ from, crop: 'barley' })] });
const sowing = {
  date: '2027-11-10',
  plotIds: ['north'],
  crop: 'barley',
  variety: '',
  movesPlanting: true,
};
const barley = { crop: 'barley', otherCropName: '', variety: '' };

function editsOf(changes, plot, { harvests = [], edited = null } = {}) {
  return plantingEditsOf({ ...sowing, ...changes }, { plots: [plot], harvests, edited }).map(
    ({ edit }) => edit,
  );
}

test('a sowing with no crop chosen leaves its plots alone', () => {
  expect(editsOf({ crop: '' }, aPlot())).toEqual([]);
});

test('a sowing starts its crop and variety on its day', () => {
  expect(editsOf({ variety: 'Planet' }, aPlot())).toEqual([
    { kind: 'planting', from: '2027-11-10', changes: { ...barley, variety: 'Planet' } },
  ]);
});

test.each(['2027-10-01', '2027-11-10'])('a crop started on %s is not started again', (from) => {
  expect(editsOf({}, barleySince(from))).toEqual([]);
});

test('a crop that was already started takes the variety', () => {
  expect(editsOf({ variety: 'Planet' }, barleySince('2027-10-01'))).toMatchObject([
    { kind: 'entry', day: '2027-11-10', changes: { variety: 'Planet' } },
  ]);
});

test('a crop planned for a little later is brought forward', () => {
  expect(editsOf({}, barleySince('2027-11-20'))).toMatchObject([
    { kind: 'entry', day: '2027-11-20', start: '2027-11-10' },
  ]);
});

describe('a plot that was added with its crop and no day of sowing', () => {
  const addedOn = (from) => aPlot({ planting: { from, crop: 'barley' } });

  test.each(['2027-09-01', '2028-01-01'])('on %s takes the sowing’s day for that crop', (from) => {
    expect(editsOf({ variety: 'Planet' }, addedOn(from))).toEqual([
      {
        kind: 'details',
        day: '2027-11-10',
        changes: { variety: 'Planet' },
        firstPlantedOn: '2027-11-10',
      },
    ]);
  });

  test('starts the crop again a season later', () => {
    expect(editsOf({}, addedOn('2027-01-01'))).toMatchObject([{ kind: 'planting' }]);
  });

  test('starts the crop again after a harvest', () => {
    const harvests = [{ date: '2027-10-05', plotIds: ['north'] }];

    expect(editsOf({}, addedOn('2027-09-01'), { harvests })).toMatchObject([{ kind: 'planting' }]);
  });

  test('starts another crop', () => {
    expect(editsOf({ crop: 'oats' }, addedOn('2027-09-01'))).toMatchObject([{ kind: 'planting' }]);
  });
});

describe('a sowing before two plantings', () => {
  const plotWith = (next, last) =>
    aPlot({
      plantings: [
        aPlanting(),
        aPlanting({ from: '2027-11-20', crop: next }),
        aPlanting({ from: '2027-12-08', crop: last }),
      ],
    });

  test('does not pull its crop back past another', () => {
    expect(editsOf({}, plotWith('oats', 'barley'))).toEqual([
      { kind: 'planting', from: '2027-11-10', changes: barley },
    ]);
  });

  test('brings the nearer forward, and does not start it twice', () => {
    expect(editsOf({}, plotWith('barley', 'oats'))).toMatchObject([
      { kind: 'entry', day: '2027-11-20', start: '2027-11-10' },
    ]);
  });
});

test('the same crop is started again once it has been harvested', () => {
  const harvests = [{ date: '2027-11-05', plotIds: ['north'] }];

  expect(editsOf({}, barleySince('2027-09-01'), { harvests })).toMatchObject([
    { kind: 'planting' },
  ]);
});

describe('a sowing that is given another day', () => {
  const moved = { crop: '', date: '2027-11-14' };

  test('moves the planting that began with it', () => {
    expect(editsOf(moved, barleySince('2027-11-10'), { edited: sowing })).toMatchObject([
      { kind: 'entry', day: '2027-11-10', start: '2027-11-14' },
    ]);
  });

  test('leaves it if the user says so', () => {
    expect(
      editsOf({ ...moved, movesPlanting: false }, barleySince('2027-11-10'), { edited: sowing }),
    ).toEqual([]);
  });

  test('leaves one that began with the land’s preparation', () => {
    expect(editsOf(moved, barleySince('2027-10-01'), { edited: sowing })).toEqual([]);
  });
});
