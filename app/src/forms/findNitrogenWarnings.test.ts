import {
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  anIrrigation,
  aPlot,
} from '../../../test/support/builders';
import { localDataWith } from '../../../test/support/localData';
import { wordsIn } from '../i18n/useWords';
import { findNitrogenWarnings } from './findNitrogenWarnings';

const plan = aFertiliserPlan({ date: '2026-10-01', n: '100' });
const dressing = (kilos, fields = {}) =>
  aFertiliser({ date: '2027-03-01', dose: String(kilos * 4), n: '25', ...fields });

function asked(parts, { saved = [], edited = [] } = {}) {
  const { db } = localDataWith({
    farms: [aFarm()],
    plots: [aPlot()],
    records: [plan, ...saved, ...edited],
  });
  return findNitrogenWarnings(db, { farmId: 'farm', parts, edited }, wordsIn.en).toAsk;
}

test('a job’s salts are added to the cycle’s earlier dressings, and asked about once', () => {
  const saved = [dressing(70, { date: '2026-11-05' })];

  expect(asked([anIrrigation(), dressing(25), dressing(25)], { saved })).toEqual([]);
  expect(asked([anIrrigation(), dressing(25), dressing(30)], { saved })).toMatchObject([
    {
      code: 'nitrogen-over-plan',
      text: expect.stringMatching(/125\skg N\/ha.*against 100 planned/),
    },
  ]);
});

test('an edit does not count the version that it replaces', () => {
  expect(asked([dressing(110)], { edited: [dressing(100)] })).toEqual([]);
});

test('an edit is asked again only if it changes what was confirmed', () => {
  const confirmation = {
    warning: 'nitrogen-over-plan',
    userId: 'farmer',
    userName: '',
    confirmedAt: '2027-03-01T10:00:00.000Z',
  };
  const edited = [dressing(130, { confirmations: [confirmation] })];

  expect(asked([dressing(130, { notes: 'Windy' })], { edited })).toEqual([]);
  expect(asked([dressing(140)], { edited })).toHaveLength(1);
});

test('nitrogen on wheat in September is warned, with the law’s exemptions', () => {
  expect(asked([dressing(20, { date: '2027-09-20' })])).toMatchObject([
    {
      code: 'nitrogen-in-closed-period',
      text: expect.stringMatching(/June to September.*precision/s),
    },
  ]);
});

test('a range is held to the plan of a cycle that begins inside it', () => {
  const tenDays = { date: '2026-08-28', endDate: '2026-09-06', method: 'drip-fertigation' };

  expect(asked([dressing(250, tenDays)])).toMatchObject([
    { text: expect.stringMatching(/150\skg N/) },
  ]);
});
