import { createStore, type StoreApi } from 'zustand';

import { type Api, ApiError } from '../api/client';
import type { ErrorLog } from '../errors/errorLog';
import type { Clock } from '../services/services';
import {
  type CatalogueStorage,
  type OpenCatalogue,
  openStoredCatalogue,
  removeSpareFile,
  storeCatalogue,
} from './catalogueFiles';

export type UpdateOutcome = { kind: 'updated' | 'unchanged' } | { kind: 'failed'; error: unknown };

export type CatalogueState = {
  catalogue: OpenCatalogue | null;
  isUpdating: boolean;
  /** Null until the first try since the app started has ended. */
  lastOutcome: UpdateOutcome | null;
  /** Joins the update that is running, if one is. */
  update(): Promise<UpdateOutcome>;
  /** Does nothing within an hour of the server's last answer. */
  updateIfDue(): Promise<void>;
};

export type CatalogueStore = StoreApi<CatalogueState>;

const restMs = 60 * 60_000;
/** Three megabytes take this long on the weakest signal that still carries data. */
const downloadTimeLimitMs = 10 * 60_000;

export function createCatalogueStore(
  phone: CatalogueStorage & { clock: Clock },
  api: Api,
  { attempt, note }: ErrorLog,
): CatalogueStore {
  let running: Promise<UpdateOutcome> | null = null;
  let answeredAt = 0;

  const store = createStore<CatalogueState>(() => ({
    catalogue: null,
    isUpdating: false,
    lastOutcome: null,
    update,
    async updateIfDue() {
      // Either way round, since the phone's clock can be set back.
      if (Math.abs(phone.clock.now().getTime() - answeredAt) >= restMs) await update();
    },
  }));

  attempt('catalogue', () => {
    const catalogue = openStoredCatalogue(phone);
    store.setState({ catalogue });
    // Not right after a swap, when a screen may still be reading the old file.
    removeSpareFile(phone, catalogue);
  });

  function update(): Promise<UpdateOutcome> {
    store.setState({ isUpdating: true });
    running ??= takeLatest()
      .catch((error: unknown): UpdateOutcome => ({ kind: 'failed', error }))
      .then(finish);
    return running;
  }

  async function takeLatest(): Promise<UpdateOutcome> {
    const { catalogue } = store.getState();
    const bytes = await downloadIfChanged(api, catalogue);
    if (bytes === null) return { kind: 'unchanged' };

    store.setState({ catalogue: await storeCatalogue(phone, bytes, catalogue) });
    return { kind: 'updated' };
  }

  function finish(outcome: UpdateOutcome): UpdateOutcome {
    running = null;
    if (outcome.kind === 'failed') note('catalogue', outcome.error);
    if (!isUnanswered(outcome)) answeredAt = phone.clock.now().getTime();
    store.setState({ isUpdating: false, lastOutcome: outcome });
    return outcome;
  }

  return store;
}

function downloadIfChanged(api: Api, current: OpenCatalogue | null): Promise<Uint8Array | null> {
  const etag = current === null ? undefined : `"${current.info.fingerprint}"`;
  return api.bytes({
    method: 'GET',
    path: '/catalogue/latest',
    etag,
    timeLimitMs: downloadTimeLimitMs,
  });
}

function isUnanswered(outcome: UpdateOutcome): boolean {
  return (
    outcome.kind === 'failed' &&
    outcome.error instanceof ApiError &&
    ['offline', 'server-down', 'wrong-reply'].includes(outcome.error.code)
  );
}
