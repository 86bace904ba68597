import { createStore, type StoreApi } from 'zustand';

import type { Disk } from '../services/storage';
import { mayBeOfDisk, saysDiskIsFull } from './causes';

/** Whether the phone is full, and the writes that wait until it is not. */
export type Room = {
  isFull: StoreApi<boolean>;
  /** Answers whether the error comes from a full disk. If so, the phone counts as full from now. */
  judge(error: unknown): boolean;
  /** The phone stops counting as full if space was freed since the last failure. */
  measure(): void;
  /** The phone stops counting as full, and the waiting writes run. */
  regain(): void;
  /** By what each one writes. */
  waiting: Map<string, () => void>;
};

/** Above the largest file that the app writes. */
const nearlyFullBytes = 50_000_000;
const worthTryingBytes = 2_000_000;

export function createRoom(disk: Disk): Room {
  const isFull = createStore(() => false);
  const waiting = new Map<string, () => void>();
  // Android counts space that only the system may use, so a full phone's figure need not be 0.
  let freeBytesWhenFull = 0;

  function judge(error: unknown): boolean {
    if (!mayBeOfDisk(error)) return false;

    // Not every error says it: iOS translates a file's, and SQLite may give "disk I/O error".
    const freeBytes = disk.freeBytes();
    if (!saysDiskIsFull(error) && freeBytes >= nearlyFullBytes) return false;

    freeBytesWhenFull = freeBytes;
    isFull.setState(true);
    return true;
  }

  function measure(): void {
    if (disk.freeBytes() >= freeBytesWhenFull + worthTryingBytes) regain();
  }

  function regain(): void {
    const writes = [...waiting.values()];
    waiting.clear();
    isFull.setState(false);
    for (const write of writes) write();
  }

  return { isFull, judge, measure, regain, waiting };
}
