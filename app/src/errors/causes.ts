import { ApiError } from '../api/client';

/** Drizzle wraps SQLite's error in one of its own. */
export function rootCauseOf(error: Error): Error {
  return isError(error.cause) ? rootCauseOf(error.cause) : error;
}

/** By its fields, since an error that native code made need not be an instance of our `Error`. */
export function isError(thrown: unknown): thrown is Error {
  const { name, message } = Object(thrown);
  return typeof name === 'string' && typeof message === 'string';
}

/** SQLite's words on both phones, and Android's for a file. */
const fullDiskWords = /database or disk is full|No space left on device/;

export function saysDiskIsFull(error: unknown): boolean {
  return mayBeOfDisk(error) && fullDiskWords.test(rootCauseOf(error).message);
}

export function mayBeOfDisk(error: unknown): error is Error {
  const otherKinds = [ApiError, TypeError, RangeError, ReferenceError, SyntaxError];
  return isError(error) && !otherKinds.some((kind) => error instanceof kind);
}
