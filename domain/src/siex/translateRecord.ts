import { findCrop } from '../crops/crops';
import { splitSigpacReference } from '../farms/sigpac';
import type { CampaignBook } from '../notebook/campaignBook';
import type { FieldRecord } from '../records/record';
import type { RecordPart } from '../records/recordParts';
import { spanishDate } from '../values/day';
import { fertiliserActivity, fertiliserPlanActivity } from './fertiliserBlocks';
import {
  analysisActivity,
  grazingActivity,
  harvestActivity,
  irrigationActivity,
  workActivity,
} from './fieldBlocks';
import { type Activity, type Lack, type Parcel, type Part, partsOf } from './part';
import { coverCodes } from './siexCodes';
import {
  nonChemicalActivity,
  storeTreatmentActivity,
  treatedSeedActivity,
  treatmentActivity,
} from './treatmentBlocks';
import { siexNumber } from './values';

export type Translation = {
  /** By their ids, as are the parcels. */
  activities: Map<number, Activity>;
  parcels: Map<number, object>;
  /** With any of these, the record cannot go in the file. */
  lacks: Lack[];
};

export function translateRecord(record: RecordPart, book: CampaignBook): Translation {
  const lacks = new Set<Lack>(record.syncState === 'synced' ? [] : ['unsent']);
  const activities = new Map<number, Activity>();
  const parcels = new Map<number, object>();

  for (const part of partsOf(record, book, lacks)) {
    const activity = part.need(activityOf(record, part), 'noBlock');
    if (activity) activities.set(part.id, activity);
    for (const parcel of part.parcels) parcels.set(parcel.id, declareParcel(parcel, part));
  }
  return { activities, parcels, lacks: lacks.has('noBlock') ? ['noBlock'] : [...lacks] };
}

function activityOf(record: FieldRecord, part: Part): Activity | null {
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
      return irrigationActivity(record, part);
    case 'harvest':
      return harvestActivity(record, part);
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

/** The code that every crop has for "no variety given". The app does not carry SIEX's 89,000. */
const varietyNotGiven = 0;

function declareParcel({ id, plot, planting, land, since }: Parcel, { need }: Part): object {
  const place = need(splitSigpacReference(land.sigpacRef), 'sigpacRef');
  need(plot.serial, 'unsent');

  return {
    CodigoDGCAjena: id,
    ReferenciaCatastral: land.cadastralRef || undefined,
    Provincia: String(place?.province).padStart(2, '0'),
    Municipio: String(place?.municipality).padStart(3, '0'),
    Agregado: place?.aggregate,
    Zona: place?.zone,
    Poligono: place?.polygon,
    Parcela: place?.parcel,
    Recinto: place?.enclosure,
    Superficie: siexNumber(planting.areaHa) || undefined,
    FechaInicio: spanishDate(since),
    Cultivo: need(findCrop(planting.crop)?.siexCode, 'cropCode'),
    Variedad: varietyNotGiven,
    SistemaExplotacion: planting.irrigated ? 'R' : 'S',
    SistCultivo: coverCodes[planting.cover],
  };
}
