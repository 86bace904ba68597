import { notedErrorsShape } from '@notebook/domain/api/support';
import { type } from 'arktype';
import { DrizzleQueryError } from 'drizzle-orm';

import { createTestDisk } from '../../../test/support/phone/disk';
import { createMemoryPreferences } from '../../../test/support/phone/storage';
import { ApiError } from '../api/client';
import { createErrorLog } from './errorLog';

function setUp() {
  const phone = {
    appVersion: '1.2.0',
    clock: { now: () => new Date('2027-06-01T08:00:00Z') },
    preferences: createMemoryPreferences(),
    disk: createTestDisk(),
  };
  const log = createErrorLog(phone);
  return {
    phone,
    log,
    noted: () => log.noted.getState(),
    afterRestart: () => createErrorLog(phone).noted.getState(),
    isFull: () => log.room.isFull.getState(),
  };
}

test('an error is still there after a restart, with its place, time and frames', () => {
  const { log, afterRestart } = setUp();

  log.note('sync', new TypeError('Oops'));

  const [error] = afterRestart();
  expect(error).toMatchObject({
    at: '2027-06-01T08:00:00.000Z',
    appVersion: '1.2.0',
    place: 'sync',
    kind: 'TypeError',
  });
  expect(error.frames[0]).toMatch(/^\S+ errorLog\.test\.ts:\d+:\d+$/);
});

const throwing = (error) => () => {
  throw error;
};

test.each([
  ['a query’s parameters', throwing(new DrizzleQueryError('insert', ['Vega'], new Error('No')))],
  ['a value that a shape refused', () => type("'wheat'").assert('Vega')],
  ['text that is not JSON', () => JSON.parse('Vega')],
  ['a server’s message', throwing(new ApiError('invalid-request', 'name was Vega'))],
  ['text that looks like a frame', throwing(new Error('notes:\n    at Vega (Vega:37:70)'))],
  ['a thrown text', throwing('Vega')],
  ['a thrown row', throwing({ name: 'Vega', code: 'EVEGA' })],
])('nothing is kept of %s', (_, fail) => {
  const { log, noted } = setUp();

  log.attempt('sync', fail);

  expect(noted()).toHaveLength(1);
  expect(JSON.stringify(noted())).not.toMatch(/vega/i);
});

test.each([
  ['/farms/vega/changes?after=7', '/farms/*/changes'],
  ['/team/people/ana', '/team/people/*'],
  ['/map/pictures/17/64187/49422', '/map/pictures/*/*/*'],
])('a request for %s is kept without its ids and its query', (path, kept) => {
  const { log, noted } = setUp();

  log.note(
    'sync',
    new ApiError('server-down', 'Bad gateway', { method: 'GET', path, status: 502 }),
  );

  expect(noted()).toMatchObject([{ code: 'server-down', request: `GET ${kept} 502` }]);
});

test('Hermes’ frames are kept without the app’s folder', () => {
  const { log, noted } = setUp();
  const stack = 'Error: Oops\n    at save (address at /var/1F-2A/App.app/main.jsbundle:1:2345)';

  log.note('sync', Object.assign(new Error('Oops'), { stack }));

  expect(noted()[0].frames).toEqual(['save main.jsbundle:1:2345']);
});

test.each([
  ['iOS', 'Error code 11: database disk image is malformed'],
  ['Android', 'Error code \u000b: database disk image is malformed'],
])('SQLite’s result code is read from %s’s message', (_, message) => {
  const { log, noted } = setUp();

  log.note('sync', Object.assign(new Error(message), { code: 'ERR_INTERNAL_SQLITE_ERROR' }));

  expect(noted()[0].code).toBe('SQLITE_11');
});

test('having no signal is not kept', () => {
  const { log, noted } = setUp();

  log.note('sync', new ApiError('offline', 'No signal'));

  expect(noted()).toEqual([]);
});

test('only the last twenty are kept, which the server takes', () => {
  const { log, noted } = setUp();

  for (let number = 1; number <= 25; number++) log.note(`screen ${number}`, new Error('Oops'));

  expect([noted()[0].place, noted().at(-1).place]).toEqual(['screen 25', 'screen 6']);
  expect(notedErrorsShape.allows(noted())).toBe(true);
});

test('an error that repeats is counted, and pushes no other out', () => {
  const { log, noted } = setUp();
  log.note('review', new Error('Once'));

  for (let tries = 0; tries < 30; tries++) log.note('sync', new Error('Again'));

  expect(noted().map(({ count }) => count)).toEqual([30, 1]);
});

test('a stored list that is damaged counts as empty', () => {
  const { phone, afterRestart } = setUp();

  phone.preferences.setItem('last-errors', '[{"at":');

  expect(afterRestart()).toEqual([]);
});

test('what was noted on a full phone is stored once there is room', () => {
  const { phone, log, noted, afterRestart } = setUp();
  const full = new Error('database or disk is full');
  phone.disk.freeBytes.mockReturnValue(0);
  jest.spyOn(phone.preferences, 'setItem').mockImplementationOnce(throwing(full));
  log.note('sync', full);
  expect([noted().length, afterRestart().length]).toEqual([1, 0]);

  phone.disk.freeBytes.mockReturnValue(500_000_000);
  log.room.measure();

  expect(afterRestart()).toMatchObject([{ code: 'phone-full' }]);
});

test.each([
  ['SQLite', new Error('Failed', { cause: new Error('Error code 13: database or disk is full') })],
  [
    'an Android file',
    new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'),
  ],
])('the phone is full when %s says so, whatever free space it claims', (_, error) => {
  const { log, isFull } = setUp();

  log.note('sync', error);
  log.room.measure();

  expect(isFull()).toBe(true);
});

test.each([
  [100_000, true],
  [500_000_000, false],
])('after iOS’s translated error with %d bytes free, full is %s', (freeBytes, expected) => {
  const { phone, log, isFull } = setUp();
  phone.disk.freeBytes.mockReturnValue(freeBytes);

  log.note('sync', new Error('No se ha podido guardar el archivo.'));

  expect(isFull()).toBe(expected);
});

test.each([
  ['the server’s failure', new ApiError('server-error', 'database or disk is full')],
  ['a bug of ours', new TypeError('undefined is not a function')],
])('%s is not put down to a nearly full phone', (_, error) => {
  const { phone, log, isFull } = setUp();
  phone.disk.freeBytes.mockReturnValue(100_000);

  log.note('sync', error);

  expect(isFull()).toBe(false);
});
