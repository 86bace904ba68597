/** A picture where the camera or gallery left it: full size, and in a cache that may be emptied. */
export type PickedPicture = { uri: string; width: number; height: number };

/** No pictures when the user backs out. */
export type PickResult = PickedPicture[] | 'denied';

export type Jpeg = { bytes: Uint8Array; width: number; height: number };

export type Camera = {
  takePicture(): Promise<PickResult>;
  pickFromGallery(limit: number): Promise<PickResult>;
  /** What was picked just before Android killed the app behind the camera. */
  takePending(): Promise<PickedPicture[]>;
  /** Upright, at the size that `fitPhotoSize` gives, and with no location tag. */
  compress(picture: PickedPicture): Promise<Jpeg>;
};

/** JPEG files that last, each named by its SHA-256. */
export type PhotoFiles = {
  /** Answers with the SHA-256 of the bytes. */
  write(bytes: Uint8Array): Promise<string>;
  read(sha256: string): Promise<Uint8Array>;
  /** What an `Image` takes, or null when the file is not on this phone. */
  uriOf(sha256: string): string | null;
  remove(sha256: string): void;
};
