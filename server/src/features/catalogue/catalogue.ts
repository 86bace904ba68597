import type { Day } from '@notebook/domain/values/day';
import { addMinutes } from 'date-fns/addMinutes';

import type { Catalogue, CatalogueDownload, Clock } from '../../services';
import { listReleases, releaseStamp } from './releaseFiles';

export type DownloadBuilder = (
  folder: string,
  version: Day,
  signal?: AbortSignal,
) => Promise<CatalogueDownload>;

type CatalogueOptions = {
  /** The first that holds any release is served. */
  folders: [string, ...string[]];
  clock: Clock;
  build: DownloadBuilder;
  onBroken(error: unknown): void;
};

/** A build can fail with nothing wrong in its file, as when memory runs out. */
const minutesBeforeRetry = 5;

/** Looks at the folder whenever it is asked, so a file that is dropped in needs no restart. */
export function createCatalogue({ folders, clock, build, onBroken }: CatalogueOptions): Catalogue {
  const closing = new AbortController();
  const retryTimes = new Map<string, Date>();
  let served: { stamp: string; download: CatalogueDownload } | null = null;
  let lastRefresh = Promise.resolve();

  function releaseFolder(): string {
    return folders.find((folder) => listReleases(folder).length > 0) ?? folders[0];
  }

  async function tryToServe(folder: string, version: Day): Promise<void> {
    const stamp = releaseStamp(folder, version);
    const retryAt = retryTimes.get(stamp);
    const hasJustFailed = retryAt !== undefined && clock.now() < retryAt;
    if (stamp === served?.stamp || hasJustFailed || closing.signal.aborted) return;

    try {
      served = { stamp, download: await build(folder, version, closing.signal) };
    } catch (error) {
      retryTimes.set(stamp, addMinutes(clock.now(), minutesBeforeRetry));
      if (!closing.signal.aborted) onBroken(error);
    }
  }

  async function serveNewestGoodRelease(): Promise<void> {
    const folder = releaseFolder();
    for (const version of listReleases(folder).reverse()) {
      await tryToServe(folder, version);
      if (served?.download.version === version) return;
    }
  }

  /** One at a time, so that phones that ask together share one build. */
  function refresh(): Promise<void> {
    lastRefresh = lastRefresh.then(serveNewestGoodRelease).catch(onBroken);
    return lastRefresh;
  }

  return {
    releaseFolder,
    async latest() {
      await refresh();
      return served?.download ?? null;
    },
    latestVersion() {
      void refresh();
      return served?.download.version ?? null;
    },
    close: () => closing.abort(),
  };
}
