import { aRelease } from '../../../../test/support/catalogue';
import { temporaryFolder } from '../../../../test/support/testServer';
import { createCatalogue } from './catalogue';
import { writeRelease } from './releaseFiles';
import { warnOfOldCatalogue } from './warnOfOldCatalogue';

/** The server closes its catalogue before it tells its jobs that it is stopping. */
async function warningsWhileStopping(folder) {
  const clock = { now: () => new Date('2027-06-15T08:00:00Z') };
  const catalogue = createCatalogue({ folders: [folder], clock });
  const warn = jest.fn();
  catalogue.close();
  await warnOfOldCatalogue(
    { catalogue, clock },
    { log: { warn }, stopping: new AbortController().signal },
  );
  return warn.mock.calls.flat();
}

test('a server with no release asks for an import', async () => {
  expect(await warningsWhileStopping(temporaryFolder())).toEqual([
    expect.stringContaining('catalogue:import'),
  ]);
});

test('a server that is stopped before its release is built asks for no import', async () => {
  const folder = temporaryFolder();
  writeRelease(folder, aRelease({ version: '2027-06-11' }));

  expect(await warningsWhileStopping(folder)).toEqual([]);
});
