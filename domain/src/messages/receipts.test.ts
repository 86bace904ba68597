import { aMessage } from '../../../test/support/fieldBuilders';
import { hasRead, receiptsOf } from './receipts';

test('a message is read once the marker reaches it', () => {
  expect(hasRead(7, aMessage({ serial: 7 }))).toBe(true);
});

test('a message that arrived after the marker is unread, however long ago it was written', () => {
  expect(hasRead(7, aMessage({ serial: 8, sentAt: '2020-01-01T08:00:00.000Z' }))).toBe(false);
});

test('nobody has read a message that is not sent yet', () => {
  expect(hasRead(7, aMessage({ serial: null }))).toBe(false);
});

test('the sender gets no receipt from themselves', () => {
  const readers = [
    { userId: 'farmer', displayName: 'Farmer', upToSerial: 9 },
    { userId: 'advisor', displayName: 'Advisor', upToSerial: 0 },
  ];

  expect(receiptsOf(aMessage({ authorId: 'advisor', serial: 9 }), readers)).toEqual([
    { userId: 'farmer', displayName: 'Farmer', read: true },
  ]);
});
