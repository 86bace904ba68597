import type { Cover, IrrigationSystem } from '../farms/plot';
import type { Geometry } from '../outlines/geometry';
import type { Day } from '../values/day';
import type { Decimal } from '../values/decimal';
import type { Meaning } from './plotColumns';

/** What the user has said in the preview. Sheets and columns go by their index. */
export type ListChoices<Meant = Meaning> = {
  /** Whether a sheet is read. */
  sheets?: Record<number, boolean>;
  /** By sheet, then column. Null ignores it. Set columns with `chooseColumn`. */
  columns?: Record<number, Record<number, Meant | null>>;
  /** By question id. `Question` says what an answer is. */
  answers?: Record<string, string>;
};

export type ListReading = { sheets: SheetReading[]; rows: ListedRow[]; questions: Question[] };

export type SheetReading<Meant = Meaning> = {
  name: string;
  hidden: boolean;
  isRead: boolean;
  /** Its columns tell plots and their areas apart, whether or not it is read. */
  listsPlots: boolean;
  /** False while no column, and no outline, gives an area. */
  hasAreas: boolean;
  rowCount: number;
  /** Those with a heading or a value. `heading` may be empty, and a null `meaning` is ignored. */
  columns: { index: number; heading: string; samples: string[]; meaning: Meant | null }[];
};

/**
 * A cell that was not understood, or a value that is missing. It is asked once for all rows alike.
 *
 * | `meaning`                 | An answer is                                                  |
 * | ------------------------- | ------------------------------------------------------------- |
 * | crop                      | A crop's id. With a group's id, the list's word names it      |
 * | municipality              | Its province's number and its own, as `45:107`                |
 * | areaHa, sigpacAreaHa      | Hectares as a decimal. `choices` has the likely ones, or none |
 * | organic, nitrateZone      | `yes` or `no`, the `choices`                                  |
 * | irrigation                | `dry`, `irrigated` or a system, the `choices`                 |
 * | cover, landUse            | One of the `choices`                                          |
 * | from                      | A day                                                         |
 * | name, variety, references | The text, typed again                                         |
 */
export type Question<Meant = AskedMeaning> = {
  id: string;
  meaning: Meant;
  /** Empty where there is no such column. */
  heading: string;
  /** The cell. Empty where the value is missing. */
  text: string;
  /** Whose value is missing: a plot's name, a second crop's, or a land use's code. Else empty. */
  about: string;
  choices: string[];
  /** The empty answer leaves the value out. For a second crop's day, it leaves that crop out. */
  canBeBlank: boolean;
  /** Null while it is open. */
  answer: string | null;
  /** Every word for a crop is listed, so that "olivo" can be made a table olive. These need no asking. */
  isUnderstood: boolean;
  /** For a municipality: the list's names, to look up. */
  place?: { province: string; municipality: string };
  /** For an area: a decimal comma seems to have split it over two cells. */
  isSplit?: boolean;
};

// prettier-ignore
export type AskedMeaning = Extract<Meaning,
  | 'name' | 'areaHa' | 'crop' | 'variety' | 'sigpacRef' | 'municipality' | 'landUse'
  | 'sigpacAreaHa' | 'cadastralRef' | 'irrigation' | 'cover' | 'organic' | 'nitrateZone' | 'from'>;

/** Null is what the list does not say, or what an open question is about. It is never "no". */
export type ListedCrop = {
  crop: string | null;
  cropText: string;
  otherCropName: string;
  variety: string;
  areaHa: Decimal | null;
  irrigated: boolean | null;
  irrigationSystem: IrrigationSystem | null;
  cover: Cover | null;
  organic: boolean | null;
  /** When it was sown or planted. */
  from: Day | null;
};

export type ListedRow = ListedCrop & {
  /** The same whatever the choices. */
  id: string;
  sheet: number;
  /** As the spreadsheet numbers it. */
  row: number;
  /** No other row has it. It is made up where the list gives none, or gives two rows the same. */
  name: string;
  /** As the list has it, which may be empty. */
  listedName: string;
  sigpacRef: string;
  cadastralRef: string;
  landUse: string | null;
  sigpacAreaHa: Decimal | null;
  nitrateZone: boolean | null;
  outline: Geometry | null;
  /** False for roads, buildings and water, and for forest or scrub with no crop. */
  isFarmland: boolean;
  /** Second crops, in order. With no open question, each has its day, crop and area. */
  laterCrops: ListedCrop[];
  /** Its open questions. With none, it has a crop and an area. */
  questionIds: string[];
};
