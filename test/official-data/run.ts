import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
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
const imports = mkdtempSync(path.join(tmpdir(), 'official-data-'));
const env = { ...process.env, OFFICIAL_DATA: path.resolve(folder), OFFICIAL_IMPORTS: imports };

const jest = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), '--config', config, ...jestArguments],
  { stdio: 'inherit', env },
);
rmSync(imports, { recursive: true });
process.exit(jest.status ?? 1);
