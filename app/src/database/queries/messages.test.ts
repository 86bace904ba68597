import { readMarkerIdOf } from '@notebook/domain/messages/message';

import { aFarm, saved } from '../../../../test/support/builders';
import { aMessage } from '../../../../test/support/fieldBuilders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { replaceMembers } from './members';
import { countUnread, readThread } from './messages';

const fromAdvisor = (fields) => aMessage({ authorId: 'advisor', ...fields });
const markerOf = (userId, upToSerial) => saved({ id: readMarkerIdOf('farm', userId), upToSerial });

function unreadByFarmer(rows) {
  return countUnread(databaseWith({ farms: [aFarm()], ...rows }), 'farmer').get('farm');
}

test('alerts count among the unread messages', () => {
  const messages = [fromAdvisor({ isAlert: true }), fromAdvisor({ isAlert: false })];

  expect(unreadByFarmer({ messages })).toMatchObject({ messages: 2, alerts: 1 });
});

test('one’s own messages are never unread', () => {
  expect(unreadByFarmer({ messages: [aMessage({ authorId: 'farmer' })] })).toBeUndefined();
});

test('only the user’s own marker says what they have read', () => {
  const messages = [fromAdvisor({ serial: 1 }), fromAdvisor({ serial: 2 })];
  const markers = [markerOf('farmer', 1), markerOf('advisor', 2)];

  expect(unreadByFarmer({ messages, read_markers: markers }).messages).toBe(1);
});

describe('a message to many', () => {
  function unreadFarms(role, { markers = [], texts = ['Aphids', 'Aphids'] } = {}) {
    const ids = ['farm', 'other'];
    const db = databaseWith({
      farms: ids.map((id) => aFarm({ id, farmId: id })),
      messages: ids.map((farmId, place) =>
        fromAdvisor({ id: `to-${farmId}`, farmId, serial: 1, batchId: 'all', text: texts[place] }),
      ),
      read_markers: markers,
    });
    for (const id of ids) replaceMembers(db, id, [{ userId: 'user', displayName: 'Toni', role }]);
    return [...countUnread(db, 'user').keys()].sort();
  }

  test('is unread for the farms’ owner', () => {
    expect(unreadFarms('owner')).toEqual(['farm', 'other']);
  });

  test('is not unread for their other advisors', () => {
    expect(unreadFarms('advisor')).toEqual([]);
  });

  test('is read on every farm once it is read on one', () => {
    expect(unreadFarms('owner', { markers: [markerOf('user', 1)] })).toEqual([]);
  });

  test('stays unread on a farm whose copy says something else', () => {
    const options = { markers: [markerOf('user', 1)], texts: ['No plots', 'No card'] };

    expect(unreadFarms('owner', options)).toEqual(['other']);
  });
});

test('the count comes with the text that arrived last', () => {
  const messages = [fromAdvisor({ serial: 9, text: 'Last' }), fromAdvisor({ serial: 3 })];

  expect(unreadByFarmer({ messages }).latestText).toBe('Last');
});

test('a thread keeps the server’s order when a sender’s clock is wrong', () => {
  const messages = [
    aMessage({ text: 'Question', serial: 1, sentAt: '2030-01-01T08:00:00.000Z' }),
    aMessage({ text: 'Answer', serial: 2 }),
  ];

  const thread = readThread(databaseWith({ messages }), 'farm', 10);

  expect(thread.map(({ text }) => text)).toEqual(['Answer', 'Question']);
});

test('unsent messages are the newest of a thread, in the order written', () => {
  const messages = [
    aMessage({ text: 'First unsent', serial: null }),
    aMessage({ text: 'Second unsent', serial: null }),
    aMessage({ text: 'Pulled', serial: 5 }),
  ];

  const thread = readThread(databaseWith({ messages }), 'farm', 10);

  expect(thread.map(({ text }) => text)).toEqual(['Second unsent', 'First unsent', 'Pulled']);
});
