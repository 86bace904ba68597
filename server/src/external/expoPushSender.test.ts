import { startLocalService } from '../../../test/support/localServer';
import { runScript } from '../processes/runScript';

const aPush = (to = 'ExponentPushToken[one]') => ({
  to,
  title: 'La Vega',
  body: 'Mildew risk',
  data: { farmId: 'farm' },
});
const acceptAll = ({ text }) => ({
  body: { data: JSON.parse(text).map(({ to }) => ({ status: 'ok', id: `receipt of ${to}` })) },
});
const unregistered = {
  status: 'error',
  message: 'Gone',
  details: { error: 'DeviceNotRegistered' },
};

async function senderAgainst(answer) {
  const { url, requests } = await startLocalService(answer);
  const script = require.resolve('../../../test/support/callPushSender');
  const call = (method) => async (argument) =>
    JSON.parse(await runScript(script, [url, method, JSON.stringify(argument)]));
  return { requests, sender: { send: call('send'), readReceipts: call('readReceipts') } };
}

test('sends a push with its farm, and keeps its receipt’s id', async () => {
  const { sender, requests } = await senderAgainst(acceptAll);

  const tickets = await sender.send([aPush('phone')]);

  expect(JSON.parse(requests[0].text)).toMatchObject([{ ...aPush('phone'), channelId: 'alerts' }]);
  expect(tickets).toEqual([{ outcome: 'accepted', receiptId: 'receipt of phone' }]);
});

test('sends at most 100 messages a request', async () => {
  const { sender, requests } = await senderAgainst(acceptAll);

  await sender.send(Array.from({ length: 150 }, () => aPush()));

  expect(requests.map(({ text }) => JSON.parse(text).length).sort()).toEqual([100, 50]);
});

test('finds a failed ticket inside an HTTP 200', async () => {
  const { sender } = await senderAgainst(() => ({ body: { data: [unregistered] } }));

  expect(await sender.send([aPush()])).toMatchObject([{ outcome: 'unregistered' }]);
});

test.each([
  [429, 'failed'],
  [503, 'failed'],
  [401, 'misconfigured'],
  [400, 'refused'],
])('HTTP %s counts as %s', async (status, outcome) => {
  const { sender } = await senderAgainst(() => ({ status }));

  expect(await sender.send([aPush()])).toMatchObject([{ outcome }]);
});

test('reads the receipts that are ready', async () => {
  const { sender } = await senderAgainst(() => ({
    body: { data: { first: { status: 'ok' }, second: unregistered } },
  }));

  const receipts = await sender.readReceipts(['first', 'second', 'third']);

  expect([...receipts]).toMatchObject([
    ['first', { outcome: 'delivered' }],
    ['second', { outcome: 'unregistered' }],
  ]);
});
