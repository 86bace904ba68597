/**
 * What one account may store, over all the farms that it owns. For scale: 300 farms that make 500
 * changes and 50 photos of 300 kB a year reach 750,000 changes and 23 GB in five years.
 */
export const quotas = {
  farms: 10_000,
  /** The log keeps every version of a row, so an edit takes as much room as a new row. */
  changes: 5_000_000,
  photoBytes: 100_000_000_000,
};

export type Quotas = typeof quotas;

export const bytesPerGigabyte = 1_000_000_000;

/**
 * Deletions, and what a restore lost, are exempt from a quota. A ceiling remains, as any client can
 * call its change a replay. It has room for a full quota from before the restore and one from after,
 * and for deleting both.
 */
export function limitOf(quota: number, { isExempt }: { isExempt: boolean }): number {
  return isExempt ? quota * 4 : quota;
}
