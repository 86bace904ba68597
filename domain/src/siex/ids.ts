import type { RecordPart } from '../records/recordParts';

// An id is a row's serial and three digits. The administration may hold any that a file has had, so
// none may ever change its meaning.

const idsPerSerial = 1000;
const partsPerCarriedStay = 50;
const yearsThatFitInASerial = 18;
const partsPerHarvest = 500;

/** At most ten digits, and the same on every phone. */
export function idOf(serial: number | null, index: number): number {
  return (serial ?? 0) * idsPerSerial + index + 1;
}

/** Each later campaign of a stay has a range of ids, so that its file replaces no other year's part. */
export function idOfPart({ serial, carriedFrom }: RecordPart, year: number, index: number): number {
  const first = carriedFrom ? partsPerCarriedStay * (1 + (year % yearsThatFitInASerial)) : 0;
  return idOf(serial, first + index);
}

export function idOfSale(harvestPartId: number): number {
  return harvestPartId + partsPerHarvest;
}

/** With more, its ids would run into others. */
export function mostPartsOf({ type, carriedFrom }: RecordPart): number {
  if (carriedFrom) return partsPerCarriedStay;
  return type === 'harvest' ? partsPerHarvest : idsPerSerial;
}
