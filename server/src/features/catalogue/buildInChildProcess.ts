import { join } from 'node:path';
import { deserialize } from 'node:v8';

import { runScript } from '../../processes/runScript';
import type { DownloadBuilder } from './catalogue';

const script = join(__dirname, 'buildDownloadScript.ts');

export const buildInChildProcess: DownloadBuilder = async (folder, version, signal) =>
  deserialize(await runScript(script, [folder, version], { signal }));
