import { join } from 'node:path';
import { globSync } from 'tinyglobby';

// Its clean-up after each test would belong to the first file that loaded it.
import '../support/testServer';

/** Runs one of every `count` test files, as if they were the parts of a single file. */
export function runBatch(number: number, count: number) {
  const { files, ignore, cwd } = globalThis.batched;
  const batch = globSync(files, { ignore, cwd })
    .sort()
    .filter((_, index) => index % count === number - 1);

  describe.each(batch)('%s', (file) => {
    jest.requireActual(join(cwd, file));
  });
}
