import {
  aCampaign,
  aFarm,
  aMachine,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { replaceMembers } from '../../database/queries/members';
import { writeFarmSync } from '../../database/queries/farmSyncs';
import { saveRow } from '../../database/saveRow';
import { wordsIn } from '../../i18n/useWords';
import { createReviewer } from '../../review/reviewer';
import { chooseClients } from './chooseClients';
import { clientsTable } from './clientsWorkbook';
import { lacksOf } from './lacks';
import { readClients } from './readClients';
import { readAddressees, remindersFor, textOf, wasSentToday } from './reminders';

const today = '2027-06-15';
const holder = { holderName: 'Ana Ruiz', address: 'Mayor 1', town: 'Écija', province: 41 };
const crew = { people: [aPerson()], machines: [aMachine()] };
const wholePlot = aPlot({ sigpacRef: '41:39:0:0:1:2:3', landUse: 'TA' });
const treated = (fields = {}) =>
  aTreatment({ applicatorId: 'applicator', machineId: 'sprayer', efficacy: 'good', ...fields });
const expired = aPerson({ cards: [{ level: 'basic', expiry: '2027-06-01' }] });

function phoneWith(rows = {}) {
  return reviewed(localDataWith({ farms: [aFarm(holder)], campaigns: [aCampaign()], ...rows }));
}

function reviewed(local) {
  const reviewNext = createReviewer(local, '1');
  while (reviewNext());
  return local;
}

const clientsOn = ({ db, userId }) => readClients(db, userId, today);
const lacksOn = (local) => lacksOf(clientsOn(local)[0], wordsIn.en).map(({ text }) => text);
const keptWith = (records, rows = {}) =>
  phoneWith({ ...crew, plots: [wholePlot], records, ...rows });

test.each([
  ['no plots', () => phoneWith(), ['No plots yet']],
  ['no records', () => keptWith([]), ['No entries yet']],
  ['a record 60 days ago', () => keptWith([treated({ date: '2027-04-16' })]), []],
  [
    'a record 61 days ago',
    () => keptWith([treated({ date: '2027-04-15' })]),
    ['No entries since 15 Apr 2027'],
  ],
  [
    'a treatment with no efficacy',
    () => keptWith([treated({ efficacy: null })]),
    ['1 record lacks details (2027)'],
  ],
  [
    'a plot with no reference, in two open campaigns',
    () =>
      keptWith([treated()], {
        plots: [aPlot({ sigpacRef: '', planting: { from: '2026-01-01' } })],
        campaigns: [aCampaign({ year: 2026 }), aCampaign()],
      }),
    ['1 plot lacks details (2027)'],
  ],
  [
    'no address',
    () => keptWith([treated()], { farms: [aFarm({ ...holder, address: '' })] }),
    ['Missing from the farm’s details: address'],
  ],
  [
    'a treatment after the card ran out',
    () => keptWith([treated({ date: '2027-06-10' })], { people: [expired] }),
    ['The card of Tractor driver expired on 1 Jun 2027', '1 breach to look at (2027)'],
  ],
])('a client with %s is told what it lacks', (_, setUp, lacks) => {
  expect(lacksOn(setUp())).toEqual(lacks);
});

test('a record that is completed no longer counts', () => {
  const local = keptWith([treated({ id: 'one', efficacy: null })]);
  saveRows(local, { records: [treated({ id: 'one' })] });

  expect(lacksOn(reviewed(local))).toEqual([]);
});

test('an applicator who last worked over a year ago has nothing to renew', () => {
  const local = keptWith([treated({ date: '2026-05-01' })], { people: [expired] });

  expect(clientsOn(local)[0].expiries).toEqual([]);
});

test('a farm that is still downloading lacks nothing', () => {
  const local = phoneWith();
  writeFarmSync(local.db, 'farm', { isPartial: true });

  expect(lacksOn(local)).toEqual([]);
});

test.each([
  ['advisor', [['Ana']]],
  ['guest', []],
  ['worker', []],
])('for its %s, a farm is a client or not, and only its owner is a reader', (role, readers) => {
  const local = phoneWith();
  replaceMembers(local.db, 'farm', [
    { userId: 'ana', displayName: 'Ana', role: 'owner' },
    { userId: 'colleague', displayName: 'Colleague', role: 'advisor' },
    { userId: local.userId, displayName: 'Me', role },
  ]);

  expect(clientsOn(local).map(({ readerNames }) => readerNames)).toEqual(readers);
});

test.each([
  [{}, ['Zarzal', 'La Vega']],
  [{ order: 'name' }, ['La Vega', 'Zarzal']],
  [{ order: 'town' }, ['La Vega', 'Zarzal']],
  [{ search: 'ecija' }, ['La Vega']],
  [{ search: 'ruiz ana' }, ['La Vega']],
  [{ filter: 'silent' }, ['Zarzal']],
])('the choice %j lists %j', (choice, names) => {
  const local = keptWith([treated()], {
    farms: [aFarm(holder), aFarm({ id: 'other', name: 'Zarzal' })],
  });
  const chosen = chooseClients(clientsOn(local), {
    search: '',
    filter: null,
    order: 'lastEntry',
    ...choice,
  });

  expect(chosen.map(({ farm }) => farm.name)).toEqual(names);
});

test('the spreadsheet has the last entry as a date, and counts as figures', () => {
  const clients = clientsOn(keptWith([treated({ date: '2027-06-10', efficacy: null })]));

  expect(clientsTable(clients, wordsIn.es).rows[0].values).toEqual(
    expect.arrayContaining(['Écija', { day: '2027-06-10' }, { figure: '1' }]),
  );
});

test('a reminder that went today is known by its message, even under another opening', () => {
  const local = phoneWith();
  const reminder = () =>
    remindersFor(readAddressees(local.db, local.userId, ['farm'], today), {}, wordsIn.en)[0];
  expect(wasSentToday(reminder())).toBe(false);

  const body = {
    text: textOf(reminder(), 'Hi'),
    isAlert: true,
    sentAt: local.clock.now().toISOString(),
  };
  saveRow(local, 'messages', { farmId: 'farm', body });

  expect(wasSentToday(reminder())).toBe(true);
});
