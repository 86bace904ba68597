import type { PestCode } from '../catalogue/release';
import { withTargetCodes } from '../records/lineTargets';
import type { FieldRecord } from '../records/record';

/** SIEX's code for each of the catalogue's pests, by the register's name for it. */
export type PestCodes = ReadonlyMap<string, PestCode>;

/**
 * Gives a treatment the codes that the catalogue lacked when it was saved. They are added on reading
 * and never stored, so two phones have no edit to disagree about.
 */
export function withPestCodes<Saved extends FieldRecord>(record: Saved, codes: PestCodes): Saved {
  if (record.type !== 'treatment') return record;
  return { ...record, lines: record.lines.map((line) => withTargetCodes(line, codes)) };
}
