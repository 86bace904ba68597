import { runInThisContext } from 'node:vm';

import { afterThisTest } from '../testServer';

// jest-expo puts a stub in the place of `fetch`, so Node's is taken from outside the sandbox.
const nodeFetch = runInThisContext('fetch');
const NodeAbortController = runInThisContext('AbortController');

export function createTestNetwork() {
  const listeners = new Set();
  let isOnline = true;

  // A request that outlived its test would keep Jest's worker from exiting.
  const endOfTest = new NodeAbortController();
  afterThisTest(() => endOfTest.abort());

  return {
    /** Each as "GET /farms". */
    requests: [],
    async fetch(url, { signal, ...init }) {
      if (!isOnline) throw new TypeError('Network request failed');
      this.requests.push(`${init.method} ${new URL(url).pathname}`);
      return nodeFetch(url, { ...init, signal: endOfTest.signal });
    },
    isOnWifi: jest.fn().mockResolvedValue(true),
    onReconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    goOffline() {
      isOnline = false;
    },
    goOnline() {
      isOnline = true;
      for (const listener of listeners) listener();
    },
  };
}
