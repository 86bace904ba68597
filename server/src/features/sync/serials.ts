import type { Database } from '../../database/openDatabase';
import { isSerialTaken } from '../../database/queries/log';

/** More rows than a farm adds between a backup and its restore. */
export const serialsSkippedByRestore = 50_000;

/** Half of what an export id has room for, so that no phone's claim can use the counter up. */
const highestSerialClaimed = 5_000_000;

type Counter = { farmId: string; nextSerial: number };

/** A row that is replayed after a restore claims the serial that it had, and keeps it if free. */
export function giveSerial(
  db: Database,
  { farmId, nextSerial }: Counter,
  claimed: number | null,
): { serial: number; nextSerial: number } {
  if (claimed === null || claimed > highestSerialClaimed || isSerialTaken(db, farmId, claimed)) {
    return { serial: nextSerial, nextSerial: nextSerial + 1 };
  }
  if (claimed < nextSerial) return { serial: claimed, nextSerial };

  // The counter was lost too, as when the backup lacked the farm. Other phones may claim more.
  return { serial: claimed, nextSerial: claimed + serialsSkippedByRestore };
}
