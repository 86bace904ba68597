import { act, screen, waitFor } from '@testing-library/react-native';

import { aCampaign, anIrrigation, aPlot, aTreatment, saved } from '../../../test/support/builders';
import { openFarm, rowsOn, seed } from '../../../test/support/phone/app';
import {
  fill,
  goBack,
  pickDay,
  see,
  seeGone,
  shownText,
  tap,
  tapEach,
} from '../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  openFarmWithCatalogue,
  startRecord,
  syncUnseen,
  threePlots,
} from '../../../test/support/phone/journeys';
import { newRecommendation } from '../../../test/support/serverFarm';
import { openLocalData } from '../database/localData';
import { readRow } from '../database/readRows';
import { deleteRow } from '../database/saveRow';

async function draftsOffered(phone) {
  await launchOnFarm(phone);
  return screen.queryAllByText(/^Not saved yet/).length;
}

async function deleteAndSend(phone, table, id) {
  const local = openLocalData(phone, phone.user.id);
  deleteRow(local, table, readRow(local.db, table, id));
  await syncUnseen(phone);
}

describe('an unfinished edit', () => {
  const irrigation = anIrrigation({ id: 'watering' });

  async function leaveEdit() {
    await tapEach(/^750 m³/, 'Edit');
    await fill('Water', '900');
    await goBack();
  }

  async function continueEditAfter(rows) {
    const phone = await openFarm({ records: [irrigation] });
    await leaveEdit();
    screen.unmount();
    seed(phone, rows);
    await launchOnFarm(phone);
    await tapEach('Continue', 'Save');
    return phone;
  }

  const expectSent = (phone, fields) =>
    waitFor(() =>
      expect(rowsOn(phone, 'records')).toMatchObject([{ ...fields, syncState: 'synced' }]),
    );

  test('does not bring back a record that another phone deleted', async () => {
    const { farmer, advisor } = await linkedPhones({ records: [irrigation] });
    await launchOnFarm(advisor);
    await leaveEdit();
    screen.unmount();
    await deleteAndSend(farmer, 'records', 'watering');
    await syncUnseen(advisor);

    await launchOnFarm(advisor);
    await tapEach('Continue', 'Save');

    expect(rowsOn(advisor, 'records')).toEqual([]);
    expect(await see('What you were editing has been deleted')).toBeOnTheScreen();
  });

  test('keeps what this phone has saved since, with no conflict', async () => {
    const phone = await continueEditAfter({ records: [{ ...irrigation, notes: 'At night' }] });

    await expectSent(phone, { m3: '900', notes: 'At night' });
  });

  test('asks before it replaces a value that this phone has saved since', async () => {
    const phone = await continueEditAfter({ records: [{ ...irrigation, m3: '800' }] });
    expect(rowsOn(phone, 'records')).toMatchObject([{ m3: '800' }]);

    await tap('Replace it');

    await expectSent(phone, { m3: '900' });
  });

  test('keeps its record’s area although the plot has grown since', async () => {
    const phone = await continueEditAfter({ plots: [aPlot({ planting: { areaHa: '7.5' } })] });

    await expectSent(phone, { m3: '900' });
    expect(rowsOn(phone, 'records')).toMatchObject([{ areaHa: '2.5' }]);
  });

  test('starts again from a change that came while it was open', async () => {
    const { farmer, advisor } = await linkedPhones({ records: [irrigation] });
    await launchOnFarm(advisor);
    await leaveEdit();
    await tap('Edit');
    seed(farmer, { records: [{ ...irrigation, notes: 'At night' }] });
    await syncUnseen(farmer);
    await act(async () => advisor.network.goOnline());
    await expectSent(advisor, { notes: 'At night' });

    await tap('Start again');
    await fill('Water', '800');
    await tap('Save');

    await expectSent(advisor, { m3: '800' });
    expect(rowsOn(advisor, 'records')).toMatchObject([{ notes: 'At night' }]);
  });

  test('says that its campaign has been closed', async () => {
    await continueEditAfter({ campaigns: [aCampaign({ status: 'closed' })] });

    expect(await see('Campaign 2027 is closed')).toBeOnTheScreen();
  });
});

test('a start that only chose a plot lapses, and gives the next treatment nothing', async () => {
  const phone = await openFarmWithCatalogue({ plots: threePlots() });
  await startRecord('Treatment');
  await tapEach('South', 'Next');
  expect(await draftsOffered(phone)).toBe(1);

  phone.clock.advance({ days: 12 });

  expect(await draftsOffered(phone)).toBe(0);
  await startRecord('Treatment');
  expect(screen.getByRole('checkbox', { name: /South/ })).not.toBeChecked();
});

test('a visit that ends with nothing changed leaves no draft', async () => {
  const phone = await openFarmWithCatalogue({ records: [aTreatment()] });
  await tapEach(/^Sample 25 EC/, 'Edit', /^Sample 25 EC/, 'Next');

  await fill('Notes', 'Windy');
  await fill('Notes', '');

  expect(await draftsOffered(phone)).toBe(0);
});

test('a new record starts afresh, and an older one can still be finished', async () => {
  const phone = await openFarm({ plots: threePlots() });
  async function typeIrrigation(plot, volume) {
    await startRecord('Irrigation');
    await tapEach(plot, 'Well');
    await fill('Water', volume);
  }
  await typeIrrigation('South', '400');
  phone.clock.advance({ days: 12 });
  await launchOnFarm(phone);

  await typeIrrigation('North', '500');
  await tap('Save');
  expect(rowsOn(phone, 'records')).toMatchObject([{ date: '2027-06-27', plotIds: ['north'] }]);
  await startRecord('Irrigation');
  await tapEach('Go on with that one', 'Save');

  expect(rowsOn(phone, 'records')).toContainEqual(
    expect.objectContaining({ date: '2027-06-15', plotIds: ['south'], m3: '400' }),
  );
});

test('following the plot form’s hint about a rotation keeps the wheat, and leaves no draft', async () => {
  const phone = await openFarm();
  await tapEach('North', 'Edit plot', 'Crop');
  await fill('Search', 'barley');
  await tapEach('Barley', 'Change crop');

  await pickDay('New crop from', '2027-11-10');
  await tap('Save');

  expect(await draftsOffered(phone)).toBe(0);
  expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([
    { crop: 'soft-wheat' },
    { crop: 'barley' },
  ]);
});

describe('an unfinished adjustment of a recommendation', () => {
  async function leaveAdjustment() {
    const { farmer, advisor } = await linkedPhones();
    seed(advisor, { recommendations: [saved(newRecommendation().body)] });
    await syncUnseen(advisor);
    await launchOnFarm(farmer);
    await tapEach(/^Apply by/, 'Adjust');
    await fill('Dose', '1.2');
    await tapEach('Next', 'Close');
    return { farmer, advisor };
  }

  test('is the draft that applying it opens', async () => {
    const { farmer } = await leaveAdjustment();

    await tapEach(/^Apply by/, 'I have applied it', 'Save');

    expect(rowsOn(farmer, 'records')).toMatchObject([{ lines: [{ doseValue: '1.2' }] }]);
    expect(await draftsOffered(farmer)).toBe(0);
  });

  test('starts again from the treatment that another phone has since made of it', async () => {
    const { farmer, advisor } = await leaveAdjustment();
    screen.unmount();
    const [{ id }] = rowsOn(advisor, 'recommendations');
    const applied = { recommendationId: id, date: '2027-05-10', notes: 'At dawn' };
    seed(advisor, { records: [aTreatment({ id: `${id}-applied`, ...applied })] });
    await syncUnseen(advisor);
    await syncUnseen(farmer);

    await launchOnFarm(farmer);
    await tapEach('Continue', 'Start again', 'Save');

    expect(rowsOn(farmer, 'records')).toMatchObject([applied]);
  });
});

describe('a treatment that is about to be saved', () => {
  async function reachReview() {
    const phones = await linkedPhones({ plots: threePlots() });
    await launchOnFarm(phones.advisor);
    await startRecord('Treatment');
    await tapEach('South', 'Next', 'Sample 25 EC');
    await fill('Dose', '1.5');
    await tap('Next');
    return phones;
  }

  test('says that its plot has been deleted, and is not saved without one', async () => {
    const { farmer, advisor } = await reachReview();
    await deleteAndSend(farmer, 'plots', 'south');
    await act(async () => advisor.network.goOnline());
    await see('A chosen plot has been deleted');

    await tapEach('Save', 'Take it out', 'Save');

    expect(rowsOn(advisor, 'records')).toEqual([]);
    expect(shownText()).toMatch(/Choose at least one plot/);
  });

  test('says that its farm has gone', async () => {
    const { server, farmer, advisor } = await reachReview();
    const owner = await server.signIn(farmer.user.email);
    await owner.delete(`/farms/farm/advisors/${advisor.user.id}`);
    await act(async () => advisor.network.goOnline());
    await see('This farm is no longer on this phone');

    await tapEach('Save', 'Discard');

    await seeGone('Save');
    expect(rowsOn(advisor, 'records')).toEqual([]);
  });
});
