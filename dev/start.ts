import concurrently from 'concurrently';
import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { createOfficialMap } from '../server/src/external/officialMap';
import { officialMapAddresses } from '../server/src/readEnvironment';
import { expoCli, offlineExpo, signedInExpo } from './expoCli';
import { lanAddress } from './lanAddress';
import { ports } from './ports';
import { root } from './root';
import { startDevServer } from './server/startDevServer';
import { welcomeText } from './welcomeText';

const { values: options } = parseArgs({
  options: { iphone: { type: 'boolean' }, 'real-map': { type: 'boolean' } },
});

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function requireFreePorts(): Promise<void> {
  for (const port of Object.values(ports)) {
    if (await isListening(port)) {
      console.error(`Port ${port} is taken, perhaps by another "npm run dev". Stop that first.`);
      process.exit(1);
    }
  }
}

/** Resolves when both have stopped: on Ctrl-C, or when one of them ends. */
async function runBundlers(phoneHost: string): Promise<void> {
  const expoStart = `node "${expoCli}" start`;
  const phone = {
    name: 'phone',
    command: `${expoStart} --go --lan --port ${ports.metro}`,
    cwd: join(root, 'app'),
    env: {
      ...(options.iphone ? signedInExpo : offlineExpo),
      REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
      SERVER_URL: `http://${phoneHost}:${ports.server}`,
    },
  };
  const preview = {
    name: 'preview',
    command: `${expoStart} --localhost --port ${ports.preview}`,
    cwd: join(root, 'dev/preview'),
    env: offlineExpo,
  };

  await concurrently([phone, preview], { killOthersOn: ['success', 'failure'] }).result;
}

async function welcomeWhenReady(lan: string | null): Promise<void> {
  for (const port of Object.values(ports)) {
    while (!(await isListening(port))) await wait(200, undefined, { ref: false });
  }
  console.log(await welcomeText(lan));
}

async function start(): Promise<void> {
  await requireFreePorts();
  const lan = process.env.LAN_ADDRESS ?? lanAddress(networkInterfaces());
  const dataDir = join(root, '.dev-data');
  const map = options['real-map'] ? createOfficialMap(officialMapAddresses) : undefined;
  const server = await startDevServer({ port: ports.server, host: '0.0.0.0', dataDir, map });

  void welcomeWhenReady(lan);
  try {
    await runBundlers(lan ?? '127.0.0.1');
  } catch {
    // The bundler that failed has said why.
    process.exitCode = 1;
  }
  await server.close();
}

void start();
