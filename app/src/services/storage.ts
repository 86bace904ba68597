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
