import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [folder, ...jestArguments] = process.argv.slice(2);

if (folder === undefined) {
  console.error('Usage: npm run test:official-data -- FOLDER [jest filters]');
  process.exit(2);
}

if (!existsSync(folder)) {
  console.log(`There is no folder ${folder}, so the official data was not checked.`);
  process.exit(0);
}

const config = path.join(__dirname, 'jest.config.js');
const jest = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), '--config', config, ...jestArguments],
  { stdio: 'inherit', env: { ...process.env, OFFICIAL_DATA: path.resolve(folder) } },
);
process.exit(jest.status ?? 1);
