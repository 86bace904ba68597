import { dayOf } from '@notebook/domain/values/day';
import { parseArgs } from 'node:util';

import { listOffers } from '../features/catalogue/listOffers';
import { releaseFolderOf } from '../features/catalogue/releaseFiles';
import { runCommand } from './runCommand';

const usage =
  'npm run catalogue:search -- --crop NAME [--pest NAME] [--greenhouse] [--organic] [--date DAY]';

function search(): void {
  const { crop, ...rest } = parseArgs({
    options: {
      crop: { type: 'string' },
      pest: { type: 'string' },
      greenhouse: { type: 'boolean', default: false },
      organic: { type: 'boolean', default: false },
      date: { type: 'string', default: dayOf(new Date()) },
    },
  }).values;
  if (crop === undefined) throw new Error(`Name a crop: ${usage}`);

  const folder = releaseFolderOf(process.env.DATA_DIR || '.dev-data');
  const lines = listOffers(folder, { crop, ...rest });
  if (lines.length === 0) console.error('No product can be chosen for such a plot.');
  else console.log(lines.join('\n'));
}

runCommand(search);
