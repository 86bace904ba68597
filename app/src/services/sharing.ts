export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array };

/** It ends with one call of `share` or `discard`. */
export type GrowingFile = {
  write(bytes: Uint8Array): void;
  share(): Promise<void>;
  discard(): void;
};

export type ShareSheet = {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** For a file too large for memory, which goes to the disk piece by piece. */
  startFile(file: Omit<SharedFile, 'content'>): GrowingFile;
};

export type Printer = {
  /** On A4 landscape with no margins: the HTML lays out its own pages. */
  printToPdf(html: string): Promise<Uint8Array>;
};

export type PickedDocument = { name: string; size: number; read(): Promise<Uint8Array> };

export type DocumentPicker = {
  /** Null when the user backs out. With no type, it offers every file. */
  pick(mimeType?: string): Promise<PickedDocument | null>;
};

export type Links = {
  openInBrowser(url: string): Promise<void>;
  openPhoneSettings(): Promise<void>;
};
