import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { aCampaign, aFarm, aPlot } from '../../../../test/support/builders';
import { aMessage } from '../../../../test/support/fieldBuilders';
import { launch, openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { doubleTap, fill, see, shownText, tap } from '../../../../test/support/phone/gestures';
import {
  clientFarms,
  launchOnFarm,
  linkedPhones,
  syncUnseen,
} from '../../../../test/support/phone/journeys';

async function afterAnAlert(beforeSending = () => undefined) {
  const phones = await linkedPhones();
  beforeSending(phones);
  seed(phones.advisor, { messages: [aMessage({ isAlert: true })] });
  await syncUnseen(phones.advisor);
  await phones.server.runJobs();
  return phones;
}

test('with push denied, the alert still shows on the Farm list', async () => {
  const { farmer } = await afterAnAlert();
  farmer.push.getToken.mockResolvedValue('denied');

  launch(farmer);

  expect(await see('1 unread alert')).toBeOnTheScreen();
});

test('tapping a push opens its thread', async () => {
  const { farmer } = await afterAnAlert();
  launch(farmer);
  await see('La Vega');

  farmer.push.tap({ farmId: 'farm' });

  expect(await see('Mildew risk')).toBeOnTheScreen();
});

test('the sender sees that a message was read', async () => {
  const { farmer, advisor } = await afterAnAlert();
  await launchOnFarm(farmer);
  await tap('Messages');
  await waitFor(() =>
    expect(rowsOn(farmer, 'read_markers')).toMatchObject([{ syncState: 'synced' }]),
  );

  await launchOnFarm(advisor);
  await tap('Messages');

  expect(await see(/Read by Farmer/)).toBeOnTheScreen();
});

test('the sender sees whose e-mail failed', async () => {
  const { advisor } = await afterAnAlert(({ server }) => {
    server.mailer.send = async () => ({ outcome: 'refused', reason: 'No such mailbox' });
    server.settings.log.stream.write = () => undefined;
  });
  launch(advisor);

  await tap('Notify');
  await tap('Alerts sent');

  expect(await see('The e-mail did not reach Farmer')).toBeOnTheScreen();
});

test('a message to many says how many of the farms have no app', async () => {
  const { advisor } = await linkedPhones();
  seed(advisor, clientFarms([{}, {}]));
  launch(advisor);

  await tap('Notify');
  await tap('All (3)');

  expect(await see('2 have no app: tell them yourself.')).toBeOnTheScreen();
});

test('a message written offline waits in the thread', async () => {
  const phone = await openFarm();
  phone.network.goOffline();
  await tap('Messages');

  await fill('Message', 'Back on Friday');
  await tap('Send');

  expect(shownText()).toMatch(/Back on Friday.*Not sent yet/);
});

test('the tabs give their room to the thread while the keyboard is open', async () => {
  await openFarm();
  await tap('Messages');

  // iOS says that it will show, and Android that it did.
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 360, height: 280 } });

  await waitFor(() => expect(isOutOfTheFlow(screen.UNSAFE_getByType(BottomTabBar))).toBe(true));
});

function isOutOfTheFlow(component) {
  const view = component.find(({ type }) => type === 'View');
  return StyleSheet.flatten(view.props.style).position === 'absolute';
}

test('a discarded draft is gone from the thread', async () => {
  await openFarm();
  await tap('Messages');
  await fill('Message', 'Back on Friday');
  await tap('Records');

  await tap('Discard');
  await tap('Discard');
  await tap('Messages');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

async function openFirstOfTwoFarms() {
  const phone = await openFarm();
  const farmId = 'other';
  seed(phone, {
    farms: [aFarm({ id: farmId, farmId, name: 'El Soto' })],
    campaigns: [aCampaign({ id: 'other-campaign', farmId })],
    plots: [aPlot({ id: 'other-plot', farmId })],
    messages: [aMessage({ farmId })],
  });
  return phone;
}

test('a push opens its thread while another farm is open', async () => {
  const phone = await openFirstOfTwoFarms();
  await tap('Incidents');

  phone.push.tap({ farmId: 'other' });

  expect(await see('Mildew risk')).toBeOnTheScreen();
});

test('a draft stays with its farm when a push opens another', async () => {
  const phone = await openFirstOfTwoFarms();
  await tap('Messages');
  await fill('Message', 'Back on Friday');

  phone.push.tap({ farmId: 'other', recommendationId: 'withdrawn' });
  await waitFor(() => screen.UNSAFE_getAllByProps({ title: 'El Soto' }));
  await tap('Messages');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('one field, and so its keyboard, stays while messages are sent, each once', async () => {
  const phone = await openFarm();
  await tap('Messages');
  await fill('Message', 'Mildew');
  const field = screen.getByLabelText('Message');

  await doubleTap('Send');
  await fill('Message', 'On the north plot');
  await doubleTap('Send');

  expect(screen.getByLabelText('Message') === field).toBe(true);
  expect(field).toHaveDisplayValue('');
  expect(rowsOn(phone, 'messages')).toHaveLength(2);
});

test('typing does not wait for the disk, and sending does', async () => {
  const phone = await openFarm();
  await tap('Messages');
  const sqlite = phone.databases.open(`notebook-${phone.user.id}.db`).$client;
  const prepare = sqlite.prepare.bind(sqlite);
  const waitsForDisk = {};
  jest.spyOn(sqlite, 'prepare').mockImplementation((text) => {
    const [, table] = /^insert into "(\w+)"/.exec(text) ?? [];
    if (table) waitsForDisk[table] = sqlite.pragma('synchronous', { simple: true }) === 2;
    return prepare(text);
  });

  await fill('Message', 'Mildew');
  await tap('Send');

  expect(waitsForDisk).toMatchObject({ drafts: false, messages: true });
});
