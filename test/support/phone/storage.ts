import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { createHash } from 'node:crypto';

export function createMemoryDatabases() {
  const open = new Map();
  const written = new Map();

  return {
    open(name, logger?) {
      if (!open.has(name)) open.set(name, new Sqlite(written.get(name) ?? ':memory:'));
      return drizzle(open.get(name), { logger });
    },
    async write(name, bytes) {
      this.remove(name);
      written.set(name, Buffer.from(bytes));
    },
    remove(name) {
      open.get(name)?.close();
      open.delete(name);
      written.delete(name);
    },
  };
}

export function createMemoryTokenStore() {
  let token = null;
  return {
    read: async () => token,
    async write(value) {
      token = value;
    },
    async clear() {
      token = null;
    },
  };
}

export function createMemoryPreferences() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export function createMemoryPhotoFiles() {
  const files = new Map();
  return {
    async write(bytes) {
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      files.set(sha256, bytes);
      return sha256;
    },
    async read(sha256) {
      if (!files.has(sha256)) throw new Error(`No photo ${sha256}`);
      return files.get(sha256);
    },
    uriOf: (sha256) => (files.has(sha256) ? `file:///photos/${sha256}.jpg` : null),
    remove: (sha256) => files.delete(sha256),
  };
}

export function createMemoryMapFiles() {
  const files = new Map();
  return {
    list: () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
    read: async (name) => files.get(name) ?? null,
    write: (name, bytes) => files.set(name, bytes),
    remove: (name) => files.delete(name),
    removeAll: () => files.clear(),
  };
}
