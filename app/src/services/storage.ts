/** The keychain, which holds the sign-in token and nothing else. */
export type TokenStore = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
};

/** Small settings of this phone. It has the form that zustand's `persist` takes. */
export type Preferences = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
};

export type Disk = { freeBytes(): number };

/** The map's pictures. No backup holds them, and the system may delete them when it needs room. */
export type MapFiles = {
  /** In the order in which they were written. */
  list(): { name: string; size: number }[];
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): void;
  remove(name: string): void;
  removeAll(): void;
};
