import type { FieldRecord } from '../records/record';
import type { RecordPart } from '../records/recordParts';
import { fertiliserActivity, fertiliserPlanActivity } from './fertiliserBlocks';
import {
  analysisActivity,
  grazingActivity,
  harvestActivity,
  irrigationActivity,
  workActivity,
} from './fieldBlocks';
import { nonChemicalActivity } from './measureBlock';
import { lacksOfParcel, type Parcel } from './parcels';
import {
  type Activity,
  canBeMended,
  type Lack,
  noShortfalls,
  type Omission,
  type Part,
  partsOf,
  type Sources,
} from './part';
import { saleActivities } from './saleBlock';
import { storeTreatmentActivity, treatedSeedActivity, treatmentActivity } from './treatmentBlocks';

export type Translation = {
  record: RecordPart;
  activities: Activity[];
  parcels: Parcel[];
  /** With any of these, the record cannot go in the file. */
  lacks: Lack[];
  omissions: Omission[];
};

export function translateRecord(record: RecordPart, book: Sources): Translation {
  const shortfalls = noShortfalls();
  shortfalls.need(record.syncState === 'synced', 'unsent');
  const parts = partsOf(record, book, shortfalls);
  const activities = parts.flatMap(
    (part) => part.need(activitiesOf(part.stretch, part), 'noBlock') ?? [],
  );
  const parcels = parts.flatMap((part) => part.parcels);

  const lacks = [...new Set([...shortfalls.lacks, ...parcels.flatMap(lacksOfParcel)])];
  // Nothing else is worth asking for of a record that can never go in.
  const lasting = lacks.find((lack) => !canBeMended([lack]));
  return {
    record,
    activities,
    parcels,
    lacks: lasting ? [lasting] : lacks,
    omissions: [...shortfalls.omissions],
  };
}

function activitiesOf(record: FieldRecord, part: Part): Activity | Activity[] | null {
  switch (record.type) {
    case 'treatment':
      return treatmentActivity(record, part);
    case 'non-chemical':
      return nonChemicalActivity(record, part);
    case 'treated-seed':
      return treatedSeedActivity(record, part);
    case 'store-treatment':
      return storeTreatmentActivity(record, part);
    case 'fertiliser':
      return fertiliserActivity(record, part);
    case 'fertiliser-plan':
      return fertiliserPlanActivity(record, part);
    case 'irrigation':
      // A fertigation's water goes with its salts.
      return record.fertigation ? [] : irrigationActivity(record, part);
    case 'harvest':
      return [harvestActivity(record, part), ...saleActivities(record, part)];
    case 'grazing':
      return grazingActivity(record, part);
    case 'work':
      return workActivity(record, part);
    case 'analysis':
      return analysisActivity(record, part);
    case 'phenology':
      return null;
  }
}
