import type { FastifyInstance } from 'fastify';

import { runCommand } from './commands/runCommand';
import { createServer } from './createServer';
import { openDatabase } from './database/openDatabase';
import { lockDataDir } from './disk/lockDataDir';
import { createExpoPushSender } from './external/expoPushSender';
import { createOfficialMap } from './external/officialMap';
import { createSmtpMailer } from './external/smtpMailer';
import { buildInChildProcess } from './features/catalogue/buildInChildProcess';
import { createCatalogue } from './features/catalogue/catalogue';
import { releaseFolderOf } from './features/catalogue/releaseFiles';
import { bytesPerGigabyte } from './quotas';
import { rateLimits } from './rateLimits';
import { type Environment, readEnvironment } from './readEnvironment';
import type { Services } from './services';

const millisecondsToFinishRequests = 10_000;

function createServices(environment: Environment): Services {
  const dataDir = environment.DATA_DIR;
  const clock = { now: () => new Date() };

  return {
    db: openDatabase(dataDir),
    clock,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: createExpoPushSender({ accessToken: environment.EXPO_ACCESS_TOKEN }),
    map: createOfficialMap({ sigpacUrl: environment.SIGPAC_URL, pnoaUrl: environment.PNOA_URL }),
    catalogue: createCatalogue({
      folders: [releaseFolderOf(dataDir)],
      clock,
      build: buildInChildProcess,
      onBroken: (error) => console.error(String(error)),
    }),
    dataDir,
    settings: {
      sessionSecret: environment.SESSION_SECRET,
      supportEmail: environment.SUPPORT_EMAIL,
      trustedProxies: environment.TRUSTED_PROXIES,
      rateLimits,
      quotas: {
        farms: environment.QUOTA_FARMS,
        changes: environment.QUOTA_CHANGES,
        photoBytes: environment.QUOTA_PHOTO_GB * bytesPerGigabyte,
      },
      log: { level: 'info', stream: process.stdout },
    },
  };
}

/**
 * Resolves on the first stop signal. The handlers stay, because Ctrl-C under npm arrives twice and
 * an unhandled second one would kill the process.
 */
function stopSignal(): Promise<string> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function shutDown(server: FastifyInstance, { catalogue, db }: Services): Promise<void> {
  const cutOff = setTimeout(
    () => server.server.closeAllConnections(),
    millisecondsToFinishRequests,
  );
  // First, or a job or a request that waits for a build would hold up the stop.
  catalogue.close();
  await server.close();
  clearTimeout(cutOff);
  db.$client.close();
}

async function serve(environment: Environment): Promise<void> {
  const services = createServices(environment);
  const server = await createServer(services);
  const stopped = stopSignal();

  try {
    await server.listen({ host: environment.HOST, port: environment.PORT });
    server.log.info(`Stopping on ${await stopped}`);
  } finally {
    await shutDown(server, services);
  }
}

runCommand(() => {
  const environment = readEnvironment(process.env);
  const lock = lockDataDir(environment.DATA_DIR);
  return serve(environment).finally(lock.release);
});
