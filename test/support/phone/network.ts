import { runInThisContext } from 'node:vm';

// jest-expo puts a stub in the place of `fetch`, so Node's is taken from outside the sandbox.
const nodeFetch = runInThisContext('fetch');

export function createTestNetwork() {
  const listeners = new Set();
  let isOnline = true;

  return {
    /** Each as "GET /farms". */
    requests: [],
    async fetch(url, { signal, ...init }) {
      if (!isOnline) throw new TypeError('Network request failed');
      this.requests.push(`${init.method} ${new URL(url).pathname}`);
      return nodeFetch(url, init);
    },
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
