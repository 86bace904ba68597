import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

export function readBackupArguments(command: string): { dataDir: string; folder: string } {
  const dataDir = process.env.DATA_DIR;
  const [folder, ...others] = parseArgs({ allowPositionals: true }).positionals;

  if (!dataDir || !folder || others.length > 0) {
    throw new Error(`Usage: DATA_DIR=/path/to/data npm run ${command} -- FOLDER`);
  }
  // npm runs a script from the project's root, wherever the command was typed.
  return { dataDir: resolve(dataDir), folder: resolve(process.env.INIT_CWD ?? '.', folder) };
}
