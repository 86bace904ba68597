import { addDays, type Day } from '@notebook/domain/values/day';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { writeRelease } from '../../server/src/features/catalogue/releaseFiles';
import { earlierSampleRelease, sampleRelease } from './sampleRelease';

/** Gives the sample's folder. It is kept apart, so that no import or history mixes it with real releases. */
export function installSampleCatalogue(dataDir: string, today: Day): string {
  const folder = join(dataDir, 'sample-catalogue');

  rmSync(folder, { recursive: true, force: true });
  writeRelease(folder, earlierSampleRelease(addDays(today, -7)));
  writeRelease(folder, sampleRelease(today));
  return folder;
}
