import {
  heldSinceOf,
  type Land,
  landOn,
  numberOfEntry,
  plantedOn,
  type Planting,
  plantingOn,
  type Plot,
} from '../farms/plot';
import { bySerial, type CampaignBook } from '../notebook/campaignBook';
import { dayOfCrop } from '../notebook/cycles';
import { type PlotPart, plotPartsOf } from '../notebook/plotParts';
import type { RecordPart } from '../records/recordParts';
import type { Day } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import type { Period } from '../values/period';
import { foldText } from '../values/text';
import { siexNumber } from './values';

export type Lack =
  | 'unsent'
  | 'noBlock'
  | 'unlistedPest'
  | 'sowingDetails'
  | 'sigpacRef'
  | 'cropCode'
  | 'pestCode'
  | 'catalogueCode'
  | 'justification'
  | 'efficacy'
  | 'applicator'
  | 'machine'
  | 'regNo'
  | 'authorisationCode'
  | 'drainedOn'
  | 'unit'
  | 'amount'
  | 'smallerAmount'
  | 'kind'
  | 'materialClass'
  | 'density'
  | 'fertigation'
  | 'irrigationSystem'
  | 'endDate'
  | 'fewerCrops'
  | 'regaCode'
  | 'lot'
  | 'targetCode';

/** SIEX has no place for the record, or asks for what no form does. */
const lacksBeyondMending: Lack[] = ['noBlock', 'unlistedPest', 'sowingDetails'];

/** Whether the user can do anything to get the record into the file. */
export function canBeMended(lacks: Lack[]): boolean {
  return !lacks.some((lack) => lacksBeyondMending.includes(lack));
}

/** A piece of land with one crop, which SIEX calls a DGC. */
export type Parcel = PlotPart & { id: number; planting: Planting; land: Land; since: Day };

/** SIEX takes one crop and variety an activity, so a record on several is written in parts. */
export type Part = {
  id: number;
  book: CampaignBook;
  parcels: Parcel[];
  /** What falls to these parcels of an amount of the whole record. */
  shareOf(amount: Decimal): Decimal;
  /** The `DGCs` list, with each one's share of the area worked where the record has one. */
  dgcs(areaHa?: Decimal): object[];
  /** Passes a value on. One that is missing is noted, and keeps the record out of the file. */
  need<Value>(value: Value | null | undefined | false, lack: Lack): Value | undefined;
};

/** One item of one of the file's lists. */
export type Activity = { block: string; fields: object };

const partsPerSerial = 1000;

/** At most ten digits, and the same on every phone. */
function idOf(serial: number | null, index: number): number {
  return (serial ?? 0) * partsPerSerial + index + 1;
}

const partsPerCarriedStay = 50;
const yearsThatFitInASerial = 18;

/** Each later campaign of a stay has a range of ids, so that its file replaces no other year's part. */
function firstIndexOf({ carriedFrom }: RecordPart, year: number): number {
  return carriedFrom ? partsPerCarriedStay * (1 + (year % yearsThatFitInASerial)) : 0;
}

export function partsOf(record: RecordPart, book: CampaignBook, lacks: Set<Lack>): Part[] {
  // What is treated in a store has no parcels, wherever it grew.
  const plots = record.type === 'store-treatment' ? [] : book.plotsOf(record);
  const all = plotPartsOf(record, plots)
    .sort((one, other) => bySerial(one.plot, other.plot))
    .map((part) => parcelOf(part, dayOfCrop(part.plot, record, book.campaign), book.campaign));
  const groups = [
    ...groupBy(all, ({ planting }) => `${planting.crop} ${foldText(planting.variety)}`).values(),
  ];
  if (record.carriedFrom && groups.length > partsPerCarriedStay) lacks.add('fewerCrops');

  return (groups.length > 0 ? groups : [[]]).map((parcels: Parcel[], index) => {
    const sharesOf = (amount: Decimal) => parcels.map((parcel) => parcel.shareOf(amount));

    return {
      id: idOf(record.serial, firstIndexOf(record, book.campaign.year) + index),
      book,
      parcels,
      shareOf: (amount) => sum(sharesOf(amount)),
      dgcs(areaHa) {
        if (parcels.length === 0) lacks.add('sigpacRef');
        const areas = areaHa ? sharesOf(areaHa).map((area) => siexNumber(area)) : [];
        return parcels.map(({ id }, place) => ({
          CodigoDGCAjena: id,
          Superficie: areas[place] || undefined,
        }));
      },
      need(value, lack) {
        if (value !== null && value !== undefined && value !== false && value !== '') return value;
        lacks.add(lack);
        return undefined;
      },
    };
  });
}

function parcelOf(part: PlotPart, day: Day, campaign: Period): Parcel {
  const { plot } = part;
  const planting = plantingOn(plot, day);
  return {
    ...part,
    id: idOf(plot.serial, numberOfEntry(plot, planting)),
    planting,
    land: landOn(plot, day),
    since: startOfCrop(plot, day, campaign),
  };
}

/**
 * Not the entry's own day, which a correction in another campaign can move. A plot's first crop also
 * holds the work done before its sowing, so it starts no later than the campaign.
 */
function startOfCrop(plot: Plot, day: Day, campaign: Period): Day {
  const sown = plantedOn(plot, day);
  if (sown !== null && sown !== plot.firstPlantedOn) return sown;
  return heldSinceOf(plot) < campaign.start ? heldSinceOf(plot) : campaign.start;
}
