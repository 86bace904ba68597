import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { afterThisTest } from './testServer';

const main = join(__dirname, '../../server/src/main.ts');

/** What `npm start` runs, in a process of its own, with only these settings. */
export function spawnServer(settings) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', main], { env: settings });
  afterThisTest(() => child.kill('SIGKILL'));
  return child;
}

/** The settings that the real server needs, to run on a test server's data. */
export function environmentOf({ dataDir, settings }) {
  return {
    DATA_DIR: dataDir,
    PORT: '0',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'notebook@example.com',
    SUPPORT_EMAIL: 'support@example.com',
    SESSION_SECRET: settings.sessionSecret,
  };
}

/** Stops a test server, and starts the real one on its data. */
export async function serveForReal(server) {
  await server.close();
  const child = spawnServer(environmentOf(server));

  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return { child, url: /http:\/\/[\d.:]+/.exec(firstLine)[0] };
}
