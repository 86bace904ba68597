import { screen, waitFor } from '@testing-library/react-native';
import { isDeepStrictEqual } from 'node:util';

import { launch, rowsOn } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';
import { now, photos } from './fixtures';
import { oldPhone } from './oldPhone';

/** The route that the first release stored with one of La Vega's drafts. */
function routeOf(name, parameters = {}) {
  return { name, params: { farmId: 'la-vega', ...parameters } };
}

const recordRoute = (type, parameters = {}) => routeOf('RecordForm', { type, ...parameters });

/** On a phone with only these drafts, continues each of them with the same taps. */
async function continueDrafts(routes, { taps = ['Save'], owner = 'farmer' } = {}) {
  const keepsDraft = (stored) => routes.some((route) => isDeepStrictEqual(route, stored));
  const phone = await oldPhone({ owner, keepsDraft });
  launch(phone);
  if (routes[0].params?.farmId) await tap('La Vega');

  for (const name of routes.flatMap(() => ['Continue', ...taps])) await tap(name);
  return phone;
}

/** The rows of a table that were saved today, in the order of one of their fields. */
async function expectSaved(phone, table, rows, orderedBy = 'id') {
  const readSaved = () =>
    rowsOn(phone, table)
      .filter(({ updatedAt }) => Date.parse(updatedAt) >= Date.parse(now))
      .sort((one, other) => one[orderedBy].localeCompare(other[orderedBy]));
  await waitFor(() => expect(readSaved()).toMatchObject(rows));
}

test('all 36 of the farmer’s drafts are offered back', async () => {
  const countOffered = () => screen.getAllByText(/^Not saved yet/).length;
  launch(await oldPhone({ keepsDraft: () => true }));
  await see('La Vega');
  const ofNoFarm = countOffered();

  await tap('La Vega');

  expect({ ofNoFarm, ofLaVega: countOffered() }).toEqual({ ofNoFarm: 2, ofLaVega: 34 });
});

test('two drafts of one row both stay, and the second to be saved asks first', async () => {
  const edit = routeOf('FarmForm');
  const phone = await oldPhone({ keepsDraft: (route) => isDeepStrictEqual(route, edit) });
  phone.databases.open(`notebook-${phone.user.id}.db`).$client.exec(`
    INSERT INTO drafts
    SELECT json_set(key, '$[1].details', json('true')), farm_id,
           json_set(route, '$.params.details', json('true')), title,
           json_set(form_values, '$.registryNo', '37-0003'), base_revision
    FROM drafts`);
  launch(phone);

  for (const name of ['La Vega', 'Farm', 'Farm details', 'Save']) await tap(name);
  await expectSaved(phone, 'farms', [{ registryNo: '37-0003' }]);
  for (const name of ['Records', 'Continue', 'Save', 'Replace it']) await tap(name);

  await expectSaved(phone, 'farms', [{ registryNo: '37-0002' }]);
});

describe('a draft is saved as it was typed:', () => {
  test('a treatment at its second product’s dose', async () => {
    const phone = await continueDrafts([routeOf('Treatment')], { taps: ['Next', 'Save'] });

    const lines = [
      { productName: 'Sample 25 EC', doseValue: '1.4', totalProduct: '2.8' },
      { productName: 'Sample Rust 10 SC', doseValue: '0.8', totalProduct: '1.6' },
    ];
    await expectSaved(phone, 'records', [
      { date: '2027-06-14', plotIds: ['north'], tankVolumeL: '600', lines },
    ]);
  });

  test('a treatment’s edit, and another’s repeat', async () => {
    const phone = await continueDrafts([
      routeOf('Treatment', { recordId: 'aphid-treatment-2027' }),
      routeOf('Treatment', { repeatOf: 'outside-2027' }),
    ]);

    const saved = [
      { id: 'aphid-treatment-2027', efficacy: 'fair', lines: [{ totalProduct: '2.4' }] },
      { serial: null, notes: 'The swarm came back', lines: [{ productName: 'Rescue 5' }] },
    ];
    await expectSaved(phone, 'records', saved, 'date');
  });

  test('an adjusted recommendation', async () => {
    const route = routeOf('Treatment', { recommendationId: 'open-advice', adjusts: true });

    const phone = await continueDrafts([route], { taps: ['Next', 'Save', 'Save anyway'] });

    await expectSaved(phone, 'records', [
      { recommendationId: 'open-advice', lines: [{ doseValue: '0.15', totalProduct: '6' }] },
    ]);
  });

  test('a product outside the catalogue that had no dose yet', async () => {
    const phone = await continueDrafts([routeOf('Treatment', { outside: true })], {
      taps: ['Next', 'Unit of the dose', 'l/ha'],
    });

    await fill('Dose', '2');
    await fill('Safety interval', '7');
    for (const name of ['Next', 'Save']) await tap(name);

    await expectSaved(phone, 'records', [
      { lines: [{ productName: 'Rescue 9', pest: 'Locust swarm', totalProduct: '3' }] },
    ]);
  });

  test('a harvest whose kilos read two ways', async () => {
    const phone = await continueDrafts([recordRoute('harvest')], { taps: ['8400 kg', 'Save'] });

    await expectSaved(phone, 'records', [{ kg: '8400' }]);
  });

  test('a new record of each other type', async () => {
    const saved = [
      { type: 'analysis', material: 'water', laboratory: 'River lab' },
      { type: 'fertiliser', product: 'Pig slurry', dose: '25', doseUnit: 'm3/ha', areaHa: '5' },
      { type: 'fertiliser-plan', expectedYieldKgHa: '3500', n: '70', p: '20', k: '90' },
      { type: 'grazing', species: 'goats', headCount: 12 },
      { type: 'irrigation', m3: '420', areaHa: '5' },
      { type: 'non-chemical', measure: 'light-traps', pest: 'Moths', areaHa: '5' },
      { type: 'phenology', stageCode: '69' },
      { type: 'store-treatment', description: 'Wheat', amountTreated: '20', totalProduct: '1' },
      { type: 'treated-seed', seedKg: '400', areaHa: '2' },
      { type: 'work', task: 'green-pruning', hours: '7' },
    ];

    const phone = await continueDrafts(saved.map(({ type }) => recordRoute(type)));
    // The slurry comes last, and its 100 kg of N are over the plan's 70.
    await tap('Save anyway');

    await expectSaved(phone, 'records', saved, 'type');
  });

  test('a fertiliser’s edit, and an irrigation’s repeat', async () => {
    const phone = await continueDrafts([
      recordRoute('fertiliser', { recordId: 'fertiliser-2027' }),
      recordRoute('irrigation', { repeatOf: 'edited-irrigation' }),
    ]);

    const saved = [
      { id: 'fertiliser-2027', dose: '160', areaHa: '2' },
      { serial: null, m3: '580', areaHa: '5' },
    ];
    await expectSaved(phone, 'records', saved, 'type');
  });

  test('an incident’s edit, and a new one with a photo', async () => {
    const phone = await continueDrafts([
      routeOf('IncidentForm', { incidentId: 'rust-2027' }),
      routeOf('IncidentForm'),
    ]);

    const saved = [
      { id: 'rust-2027', description: 'Rust on most flag leaves' },
      { plotId: 'south', description: 'Wild oats along the track' },
    ];
    await expectSaved(phone, 'incidents', saved, 'date');
    await expectSaved(phone, 'photos', [{ sha256: photos.draftIncident }]);
  });

  test('a new trap, and another’s edit', async () => {
    const phone = await continueDrafts([
      routeOf('TrapForm'),
      routeOf('TrapForm', { trapId: 'well-trap' }),
    ]);

    const saved = [{ name: 'Hill trap' }, { id: 'well-trap', threshold: 25 }];
    await expectSaved(phone, 'traps', saved, 'name');
  });

  test('a trap round at its last trap', async () => {
    const phone = await continueDrafts([routeOf('TrapRound')]);

    await expectSaved(phone, 'trap_counts', [{ count: 9 }, { count: 2 }], 'trapId');
  });

  test('a change of crop, a new plot, and a rotated plot’s edit', async () => {
    const phone = await continueDrafts([
      routeOf('ChangeCrop', { plotId: 'north' }),
      routeOf('PlotForm'),
      routeOf('PlotForm', { plotId: 'south' }),
    ]);

    const wheat = { crop: 'soft-wheat' };
    const saved = [
      { id: 'north', plantings: [wheat, { crop: 'sunflower', from: '2027-10-01' }] },
      { name: 'Orchard', plantings: [{ crop: 'almond', areaHa: '0.8' }] },
      // Its barley was sown in 2026, which is closed.
      { id: 'south', plantings: [wheat, { variety: '' }, { crop: 'barley', variety: 'Two-row' }] },
    ];
    await expectSaved(phone, 'plots', saved, 'name');
  });

  test.each([
    ['a new campaign', {}, { year: 2028, end: '2028-08-31' }],
    ['a campaign’s edit', { campaignId: 'la-vega-2027' }, { year: 2027, end: '2027-11-30' }],
  ])('%s', async (_, parameters, saved) => {
    const phone = await continueDrafts([routeOf('CampaignForm', parameters)]);

    await expectSaved(phone, 'campaigns', [saved]);
  });

  test('a new person and machine, and an edit of each', async () => {
    const phone = await continueDrafts([
      routeOf('PersonForm'),
      routeOf('PersonForm', { personId: 'picker' }),
      routeOf('MachineForm'),
      routeOf('MachineForm', { machineId: 'sprayer' }),
    ]);

    const people = [{ name: 'Contractor' }, { id: 'picker', name: 'Head picker' }];
    const machines = [
      { id: 'sprayer', inspections: ['2025-02-01', '2027-06-01'] },
      { name: 'Mist blower', tankCapacityL: '2000' },
    ];
    await expectSaved(phone, 'people', people, 'name');
    await expectSaved(phone, 'machines', machines, 'name');
  });

  test.each([
    ['a new farm', { name: 'FarmForm', params: {} }, { name: 'Los Llanos' }],
    ['a farm’s edit', routeOf('FarmForm'), { id: 'la-vega', registryNo: '37-0002' }],
  ])('%s', async (_, route, saved) => {
    await expectSaved(await continueDrafts([route]), 'farms', [saved]);
  });

  test('a message', async () => {
    const route = routeOf('FarmHome', { tab: 'messages' });

    const phone = await continueDrafts([route], { taps: ['Send'] });

    await expectSaved(phone, 'messages', [{ text: 'Back on Friday' }]);
  });

  test('a question to support', async () => {
    await continueDrafts([{ name: 'Support' }], { taps: ['Send', 'Help', 'Write to support'] });

    expect(await see('Can two people share a phone?')).toBeOnTheScreen();
  });

  test('an advisor’s recommendation', async () => {
    const phone = await continueDrafts([routeOf('Recommend')], {
      owner: 'advisor',
      taps: ['Send'],
    });

    await expectSaved(phone, 'recommendations', [
      { reason: 'Rust is spreading', plotIds: ['north'], lines: [{ totalProduct: '2' }] },
    ]);
  });

  test('an advisor’s recommendation to every grower of a crop', async () => {
    const phone = await continueDrafts([{ name: 'Recommend', params: {} }], {
      owner: 'advisor',
      taps: ['Next', 'Send'],
    });

    await expectSaved(phone, 'recommendations', [
      { crop: 'barley', plotIds: ['south'], lines: [{ totalProduct: '0.9' }] },
    ]);
  });

  test('an advisor’s alert to many', async () => {
    const phone = await continueDrafts([{ name: 'Broadcast' }], {
      owner: 'advisor',
      taps: ['Send'],
    });

    await expectSaved(phone, 'messages', [{ text: 'Heat wave from Thursday', isAlert: true }]);
  });
});
