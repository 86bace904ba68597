import cors from '@fastify/cors';
import { renewedTokenHeader } from '@notebook/domain/api/protocol';
import { dayOf } from '@notebook/domain/values/day';

import { createServer } from '../../server/src/createServer';
import { openDatabase } from '../../server/src/database/openDatabase';
import { lockDataDir } from '../../server/src/disk/lockDataDir';
import type { Mail } from '../../server/src/external/mailer';
import type { MapSource } from '../../server/src/external/mapSource';
import type { PushMessage } from '../../server/src/external/pushSender';
import { buildInChildProcess } from '../../server/src/features/catalogue/buildInChildProcess';
import { createCatalogue } from '../../server/src/features/catalogue/catalogue';
import { releaseFolderOf } from '../../server/src/features/catalogue/releaseFiles';
import { quotas } from '../../server/src/quotas';
import { rateLimits } from '../../server/src/rateLimits';
import type { Services, Settings } from '../../server/src/services';
import { seedDemo } from '../demo/seedDemo';
import { createDistrictMap } from '../district/districtMap';
import { installSampleCatalogue } from '../sample-catalogue/install';
import { inboxRoute } from './inboxRoute';
import { createMailRecorder, createPushRecorder, signInCodeIn } from './recorders';

type DevServerOptions = {
  port: number;
  host: string;
  dataDir: string;
  printsCodes?: boolean;
  /** In place of the invented district. */
  map?: MapSource;
};

export type DevServer = {
  url: string;
  inbox: { mail: Mail[]; pushes: PushMessage[]; lastCodeFor(email: string): string };
  close(): Promise<void>;
};

export const devSettings: Settings = {
  sessionSecret: 'for development only, and no secret at all',
  supportEmail: 'support@example.com',
  trustedProxies: [],
  // A screenshot run signs the same demo accounts in again and again.
  rateLimits: { ...rateLimits, codesPerAddressPerHour: 1000, codesPerClientPerHour: 1000 },
  quotas,
  log: { level: 'warn', stream: process.stderr },
};

/** The real server, with an inbox page in place of mail and push, and demo data. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, host, dataDir, printsCodes = true } = options;
  const lock = lockDataDir(dataDir);
  const db = openDatabase(dataDir);
  const clock = { now: () => new Date() };
  const mailer = createMailRecorder(printsCodes ? printSignInCode : undefined);
  const pushSender = createPushRecorder();
  const catalogue = createCatalogue({
    folders: [releaseFolderOf(dataDir), installSampleCatalogue(dataDir, dayOf(clock.now()))],
    clock,
    build: buildInChildProcess,
    onBroken: (error) => console.error(String(error)),
  });
  const services: Services = {
    db,
    clock,
    mailer,
    pushSender,
    map: options.map ?? createDistrictMap(clock),
    catalogue,
    dataDir,
    settings: devSettings,
  };

  await seedDemo(services);

  const server = await createServer(services);
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [renewedTokenHeader],
    maxAge: 3600,
  });
  inboxRoute(server, mailer.sent, pushSender.sent);

  return {
    url: await server.listen({ port, host }),
    inbox: { mail: mailer.sent, pushes: pushSender.sent, lastCodeFor: mailer.lastCodeFor },
    async close() {
      catalogue.close();
      await server.close();
      db.$client.close();
      lock.release();
    },
  };
}

function printSignInCode(mail: Mail): void {
  const code = signInCodeIn(mail);
  if (code !== undefined) console.log(`Sign-in code for ${mail.to}: ${code}`);
}
