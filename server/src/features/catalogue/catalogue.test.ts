import { rmSync, writeFileSync } from 'node:fs';

import { aRelease } from '../../../../test/support/catalogue';
import { createTestClock, temporaryFolder } from '../../../../test/support/testServer';
import { buildDownload } from './buildDownload';
import { buildInChildProcess } from './buildInChildProcess';
import { createCatalogue } from './catalogue';
import { releasePath, writeRelease } from './releaseFiles';

function setUp(...versions) {
  const folder = temporaryFolder();
  const sampleFolder = temporaryFolder();
  const build = jest.fn(buildDownload);
  const onBroken = jest.fn();
  const clock = createTestClock('2027-06-15T08:00:00Z');
  const catalogue = createCatalogue({ folders: [folder, sampleFolder], clock, build, onBroken });
  const dropIn = (version) => writeRelease(folder, aRelease({ version }));
  const dropInBroken = (version) => writeFileSync(releasePath(folder, version), '{"version":');
  const served = async () => (await catalogue.latest())?.version;

  versions.forEach(dropIn);
  return { clock, folder, sampleFolder, build, onBroken, catalogue, dropIn, dropInBroken, served };
}

test('serves a newer file as soon as it is dropped in', async () => {
  const { dropIn, served } = setUp('2027-05-21');
  await served();

  dropIn('2027-05-28');

  expect(await served()).toBe('2027-05-28');
});

test('announces a version only once it can be downloaded', async () => {
  const { catalogue, dropIn, served } = setUp('2027-05-21');
  await served();
  dropIn('2027-05-28');

  expect(catalogue.latestVersion()).toBe('2027-05-21');
  await served();
  expect(catalogue.latestVersion()).toBe('2027-05-28');
});

test('phones that ask together share one build', async () => {
  const { build, served } = setUp('2027-05-21', '2027-05-28');

  await Promise.all([served(), served(), served()]);

  expect(build).toHaveBeenCalledTimes(1);
});

test('passes over a broken newer file, and reports it once', async () => {
  const { onBroken, dropInBroken, served } = setUp('2027-05-21');
  dropInBroken('2027-05-28');

  expect([await served(), await served()]).toEqual(['2027-05-21', '2027-05-21']);
  expect(onBroken).toHaveBeenCalledTimes(1);
});

test('a build that was killed is tried again', async () => {
  const { build, clock, served } = setUp('2027-05-21', '2027-05-28');
  build.mockRejectedValueOnce(new Error('Killed'));
  expect(await served()).toBe('2027-05-21');

  clock.advance({ minutes: 5 });

  expect(await served()).toBe('2027-05-28');
});

test('keeps the release that it serves when its file is overwritten with a broken one', async () => {
  const { dropInBroken, served } = setUp('2027-05-21', '2027-05-28');
  await served();

  dropInBroken('2027-05-28');

  expect(await served()).toBe('2027-05-28');
});

test('takes a file that was first seen half copied', async () => {
  const { dropIn, dropInBroken, served } = setUp();
  dropInBroken('2027-05-28');
  await served();

  dropIn('2027-05-28');

  expect(await served()).toBe('2027-05-28');
});

test('removing the newest file goes back to the one before', async () => {
  const { folder, served } = setUp('2027-05-21', '2027-05-28');
  await served();

  rmSync(releasePath(folder, '2027-05-28'));

  expect(await served()).toBe('2027-05-21');
});

test('a release in the first folder replaces a newer one in the second', async () => {
  const { sampleFolder, dropIn, served } = setUp();
  writeRelease(sampleFolder, aRelease({ version: '2027-05-28' }));
  expect(await served()).toBe('2027-05-28');

  dropIn('2026-12-18');

  expect(await served()).toBe('2026-12-18');
});

describe('in a child process', () => {
  test('builds the same download', async () => {
    const { folder } = setUp('2027-05-28');
    const expected = await buildDownload(folder, '2027-05-28');

    const { etag, gzipped } = await buildInChildProcess(folder, '2027-05-28');

    expect(etag).toBe(expected.etag);
    expect(gzipped.equals(expected.gzipped)).toBe(true);
  });

  test('says what is wrong with a file', async () => {
    const { folder, dropInBroken } = setUp();
    dropInBroken('2027-05-28');

    await expect(buildInChildProcess(folder, '2027-05-28')).rejects.toThrow(
      '2027-05-28.json is not a catalogue release',
    );
  });
});
