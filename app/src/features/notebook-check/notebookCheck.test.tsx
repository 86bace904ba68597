import { act, screen } from '@testing-library/react-native';

import {
  aFarm,
  aMachine,
  aPerson,
  aProductLine,
  aTreatment,
} from '../../../../test/support/builders';
import { openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, syncUnseen } from '../../../../test/support/phone/journeys';
import { unfinishedFarm } from '../../../../test/support/unfinishedFarm';
import { openLocalData } from '../../database/localData';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { wordsIn } from '../../i18n/useWords';
import { checkPartsOf } from './checkParts';
import { destinationOf } from './destinations';
import { sectionsOf } from './sections';

test('what only SIEX needs is folded, and is filled in at once', async () => {
  const done = { efficacy: 'good', applicatorId: 'applicator', machineId: 'sprayer' };
  const phone = await openFarm({
    people: [aPerson()],
    machines: [aMachine()],
    records: ['2027-03-01', '2027-06-01'].map((date) => aTreatment({ date, ...done })),
  });
  await tap('Farm');
  await tap('Check');
  await see('Only for the SIEX file');
  expect(screen.queryByText(/reason for acting/)).not.toBeOnTheScreen();

  for (const name of [
    'Only for the SIEX file',
    'Fill in all at once',
    /threshold/i,
    'Apply to 2 records',
  ])
    await tap(name);

  expect(rowsOn(phone, 'records').map(({ justification }) => justification)).toEqual([
    'threshold',
    'threshold',
  ]);
});

test('a product outside the catalogue is cleared by keeping its papers, and its label still gives no interval', async () => {
  const origin = { kind: 'outside', reason: 'withdrawn-since' };
  const lines = [
    aProductLine(),
    aProductLine({ productName: 'Blue', regNo: '1', origin, safetyDays: null }),
  ];
  const phone = await openFarm({ records: [aTreatment({ lines })] });

  for (const name of [
    'Farm',
    'Check',
    /label or authorisation/,
    'I keep its label or authorisation',
    'Next',
  ])
    await tap(name);
  expect(screen.getByLabelText('The label gives none')).toBeChecked();
  for (const name of ['Next', 'Save']) await tap(name);

  expect(await see('Missing: efficacy, applicator, machine')).toBeOnTheScreen();
  expect(rowsOn(phone, 'records')[0].lines[1].safetyDays).toBeNull();
});

test('every form marks a field for each gap that leads to it', async () => {
  const phone = await openFarm(unfinishedFarm());
  const { navigation } = screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation,
  )[0].props;
  const book = readCampaignBook(openLocalData(phone, phone.user.id).db, 'farm', 'farm-2027');
  const visit = { book, today: '2027-06-15', maySign: false, words: wordsIn.en };
  const { inSight, siexOnly } = checkPartsOf(book, new Map());
  // The assistant shows one step at a time, so its gaps are opened one by one.
  const destinations = sectionsOf([...inSight, ...siexOnly], book)
    .flatMap(({ entries }) => entries)
    .flatMap((entry) =>
      entry.subject.body.type === 'treatment'
        ? entry.findings.map((found) => ({ ...entry, findings: [found] }))
        : entry,
    )
    .map((entry) => destinationOf(entry, visit));

  const seen = new Set();
  for (const { name, params } of destinations) {
    const keyOf = ({ note }) => `${params.type ?? name} ${note}`;
    const unseen = params.wanted?.filter((field) => !seen.has(keyOf(field))) ?? [];
    if (unseen.length === 0) continue;

    await act(async () => navigation.navigate(name, params));
    for (const field of unseen) {
      await see(field.note);
      seen.add(keyOf(field));
    }
    await act(async () => navigation.popTo('FarmHome', { farmId: 'farm' }));
  }

  expect(seen.size).toBeGreaterThan(50);
});

test('a farmer asks the advisor for a missing signature', async () => {
  const { farmer } = await linkedPhones({
    farms: [aFarm({ schemes: ['global-gap'] })],
    records: [aTreatment()],
  });
  await launchOnFarm(farmer);
  await tap('Farm');
  await tap('Check');
  await see('1 treatment has no advisor’s signature');

  await tap(/^Sample 25 EC/);
  await tap('Send');

  expect(rowsOn(farmer, 'messages')).toMatchObject([
    { text: 'Could you sign the treatments of campaign 2027?' },
  ]);
});

test('two offline phones each make the last application, and the breach shows on the later record', async () => {
  const { farmer, advisor } = await linkedPhones({ records: [aTreatment({ date: '2027-03-01' })] });
  seed(advisor, { records: [aTreatment({ date: '2027-05-01' })] });
  seed(farmer, { records: [aTreatment({ date: '2027-06-01', line: { doseValue: '1.9' } })] });
  await syncUnseen(advisor);

  await launchOnFarm(farmer);
  await tap('Sample 25 EC · 1.9 l/ha');

  expect(await see('No applications left')).toBeOnTheScreen();
});
