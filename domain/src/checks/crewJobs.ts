import type { FieldRecord, RecordOf } from '../records/record';

/** A job that needs a licensed applicator and inspected equipment, in a field or in a store. */
export type CrewJob = RecordOf<(typeof crewJobTypes)[number]>;

export const crewJobTypes = ['treatment', 'store-treatment'] as const;

export function crewJobsIn(records: FieldRecord[]): CrewJob[] {
  return records.filter((record): record is CrewJob =>
    crewJobTypes.some((type) => type === record.type),
  );
}
