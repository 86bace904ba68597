/** A picture where the camera or gallery left it: full size, and in a cache that may be emptied. */
export type PickedPicture = { uri: string; width: number; height: number };

export type Jpeg = { bytes: Uint8Array; width: number; height: number };

/** It gives no pictures when the user backs out. */
export type Camera = {
  takePicture(): Promise<PickedPicture[] | 'denied'>;
  pickFromGallery(limit: number): Promise<PickedPicture[]>;
  /** What was picked just before Android killed the app behind the camera. */
  takePending(): Promise<PickedPicture[]>;
  /** Upright, at the size that `fitPhotoSize` gives, and with no location tag. */
  compress(picture: PickedPicture): Promise<Jpeg>;
};

/** JPEG and PDF files that last, each named by its SHA-256. */
export type PhotoFiles = {
  /** Answers with the SHA-256 of the bytes. */
  write(bytes: Uint8Array): Promise<string>;
  read(sha256: string): Promise<Uint8Array>;
  /** What an `Image` takes, or null when the file is not on this phone. */
  uriOf(sha256: string): string | null;
  remove(sha256: string): void;
};
