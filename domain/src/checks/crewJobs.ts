import type { Machine } from '../farms/machine';
import type { Person } from '../farms/person';
import type { CampaignBook } from '../notebook/campaignBook';
import type { FieldRecord, RecordOf } from '../records/record';

/** A job that needs a licensed applicator and inspected equipment, in a field or in a store. */
export type CrewJob = RecordOf<(typeof crewJobTypes)[number]>;

export const crewJobTypes = ['treatment', 'store-treatment'] as const;

export function crewJobsIn(records: FieldRecord[]): CrewJob[] {
  return records.filter((record): record is CrewJob =>
    crewJobTypes.some((type) => type === record.type),
  );
}

export function applicatorOf(record: FieldRecord, { people }: CampaignBook): Person | undefined {
  return people.find(({ id }) => 'applicatorId' in record && id === record.applicatorId);
}

export function machineOf(record: FieldRecord, { machines }: CampaignBook): Machine | undefined {
  return machines.find(({ id }) => 'machineId' in record && id === record.machineId);
}
