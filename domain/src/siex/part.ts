import Big from 'big.js';

import { areaOn, plantingOn } from '../farms/plot';
import { bySerial, type CampaignBook } from '../notebook/campaignBook';
import { dayOfCrop } from '../notebook/recordCycles';
import { plotPartsOf, splitInHundredths } from '../notebook/plotParts';
import { stretchesOf } from '../notebook/stretches';
import type { RecordPart } from '../records/recordParts';
import { type Decimal, sum } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import { foldText } from '../values/text';
import { idOfPart, mostPartsOf } from './ids';
import { type Parcel, parcelOf, siexArea } from './parcels';
import type { idFields } from './siexCodes';
import { type SiexFigure, siexNumber } from './values';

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
  | 'seedAmount'
  | 'seedSource'
  | 'targetCode';

/** SIEX has no place for the record, or asks for what no form does. */
const lacksBeyondMending: Lack[] = ['noBlock', 'unlistedPest', 'sowingDetails'];

/** Whether the user can do anything to get the record into the file. */
export function canBeMended(lacks: Lack[]): boolean {
  return !lacks.some((lack) => lacksBeyondMending.includes(lack));
}

/** What the file does not say of a record that is in it. */
export type Omission = 'sale' | 'waterAnalysis';

/** All that a record's activities depend on. */
export type Sources = Pick<
  CampaignBook,
  'campaign' | 'farm' | 'people' | 'machines' | 'records' | 'plotsOf' | 'ledger' | 'signerOf'
>;

/** SIEX takes one crop and variety an activity, so a record on several is written in parts. */
export type Part = Shortfalls & {
  id: number;
  /** The record, or of a range the stretch that these parcels lasted. */
  stretch: RecordPart;
  book: Sources;
  parcels: Parcel[];
  /** What falls to these parcels of an amount of the whole record. */
  shareOf(amount: Decimal): Decimal;
  /** The `DGCs` list, with each one's share of the area worked where the record has one. */
  dgcs(areaHa?: Decimal): object[];
};

/** Gathers what one record is short of, while its parts are written. */
type Shortfalls = {
  /** With any of these, the record cannot go in the file. */
  lacks: Set<Lack>;
  omissions: Set<Omission>;
  /** Passes a value on, and notes one that is missing. */
  need<Value>(value: Value | null | undefined | false, lack: Lack): Value | undefined;
  /** Rounds a figure, and notes one with too many digits. */
  figure(figure: SiexFigure): number | undefined;
  /** The same for one that must not be rounded to 0. */
  amount(figure: SiexFigure): number | undefined;
};

/** One item of one of the file's lists. */
export type Activity = { block: keyof typeof idFields; id: number; fields: object };

export function noShortfalls(): Shortfalls {
  const lacks = new Set<Lack>();
  const need: Shortfalls['need'] = (value, lack) => {
    if (value !== null && value !== undefined && value !== false && value !== '') return value;
    lacks.add(lack);
    return undefined;
  };
  const figure = (given: SiexFigure) => need(siexNumber(given), 'smallerAmount');
  const amount = (given: SiexFigure) => need(siexNumber(given) !== 0, 'amount') && figure(given);
  return { lacks, omissions: new Set(), need, figure, amount };
}

export function partsOf(record: RecordPart, book: Sources, shortfalls: Shortfalls): Part[] {
  const parts = stretchesOf(record, book.plotsOf(record)).flatMap((stretch) =>
    partsByCrop(stretch, book, shortfalls),
  );
  shortfalls.need(parts.length <= mostPartsOf(record), 'fewerCrops');
  return parts.map((part, index) => ({ ...part, id: idOfPart(record, book.campaign.year, index) }));
}

function partsByCrop(
  record: RecordPart,
  book: Sources,
  shortfalls: Shortfalls,
): Omit<Part, 'id'>[] {
  const { campaign } = book;
  // What is treated in a store has no parcels, wherever it grew.
  const plots = record.type === 'store-treatment' ? [] : [...new Set(book.plotsOf(record))];
  const all = plotPartsOf(record, plots, splitInHundredths)
    .sort((one, other) => bySerial(one.plot, other.plot))
    .map(({ plot, shareOf }) => ({
      ...parcelOf(plot, plantingOn(plot, dayOfCrop(plot, record, campaign))),
      shareOf,
    }));
  const groups = [
    ...groupBy(all, ({ planting }) => `${planting.crop} ${foldText(planting.variety)}`).values(),
  ];

  return (groups.length > 0 ? groups : [all]).map((parcels) => ({
    ...shortfalls,
    stretch: record,
    book,
    parcels,
    shareOf: (amount) => sum(parcels.map(({ shareOf }) => shareOf(amount))),
    dgcs(areaHa) {
      shortfalls.need(parcels.length > 0, 'sigpacRef');
      if (areaHa === undefined) return parcels.map(({ id }) => ({ CodigoDGCAjena: id }));

      // A record that did not follow its plots' correction goes as entered, as it does in every file.
      const exceedsPlots = new Big(areaHa).gt(areaOn(plots, record.date));
      shortfalls.figure({ value: areaHa });
      return parcels.map(({ id, planting, shareOf }) => ({
        CodigoDGCAjena: id,
        Superficie: siexArea(shareOf(areaHa), exceedsPlots ? areaHa : planting.areaHa),
      }));
    },
  }));
}
