import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { launch } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import { clientFarms, linkedPhones, sharedFileOf } from '../../../../test/support/phone/journeys';

/** Leaves the first of two farms at the printer. */
async function startExport() {
  const { advisor } = await linkedPhones(clientFarms([{}, {}]));
  const printing = {};
  advisor.printer.printToPdf.mockImplementationOnce(
    () => new Promise((resolve, reject) => Object.assign(printing, { resolve, reject })),
  );
  launch(advisor);
  for (const name of ['Export', 'Export and share']) await tap(name);
  await see('0 of 2');
  await waitFor(() => expect(advisor.printer.printToPdf).toHaveBeenCalled());
  return { advisor, printing };
}

test.each([
  [
    'stopped',
    async ({ resolve }) => {
      await tap('Stop');
      await act(async () => resolve(Buffer.from('%PDF')));
    },
  ],
  ['failed', ({ reject }) => act(async () => reject(new Error('No printer')))],
])('a %s export shares nothing, frees the screen, and can be made again', async (_, end) => {
  const { advisor, printing } = await startExport();

  await end(printing);

  await waitFor(() => expect(advisor.shareSheet.discard).toHaveBeenCalled());
  expect(screen.queryByText('Stop')).not.toBeOnTheScreen();
  expect(advisor.shareSheet.shareFile).not.toHaveBeenCalled();
  await tap('Export and share');
  expect(Object.keys(unzipSync((await sharedFileOf(advisor)).content))).toHaveLength(2);
});
