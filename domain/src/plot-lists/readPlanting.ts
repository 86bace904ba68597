import { cropOfLandUse } from '../codes/landUses';
import { findCrop } from '../crops/crops';
import { type Cover, covers } from '../farms/plot';
import type { Day } from '../values/day';
import { shortTextLimit } from '../values/text';
import type { AskedMeaning, ListedCrop } from './listReading';
import type { Meaning } from './plotColumns';
import { type ColumnWords, readCover, readOrganic, readWatering, waterings } from './readCells';
import { readCrop } from './readCrop';
import { readAnsweredDay, readDay } from './readDay';
import type { RowReader, WordReader } from './rowReader';

/** All that a row says of what grows there, but for its area. */
export function readPlanting(row: RowReader, landUse: string | null): Omit<ListedCrop, 'areaHa'> {
  const [species = '', ...variety] = row.textOf('cropAndVariety').split(/\s*[./]\s*/);
  const varietyText = row.textOf('variety') || variety.join('. ');
  const [general, system] = (['irrigation', 'irrigationSystem'] as const).map((column) =>
    readChoice(row, { column, meaning: 'irrigation', choices: waterings }, readWatering),
  );
  const watering =
    general === 'dry' || system === 'dry' ? (general ?? system) : (system ?? general);

  const { crop, cropText, otherCropName } = readCropCell(
    row,
    row.textOf('crop') || species,
    landUse,
  );

  return {
    crop,
    cropText,
    otherCropName,
    variety: /^(sin variedad|-)$/i.test(varietyText) ? '' : readText(row, 'variety', varietyText),
    irrigated: watering ? watering !== 'dry' : null,
    irrigationSystem: !watering || watering === 'dry' || watering === 'irrigated' ? null : watering,
    cover:
      readChoice(row, { meaning: 'cover', choices: covers }, readCover) ??
      impliedCover(row, landUse),
    organic: readMark(row, 'organic', readOrganic),
    from: readFrom(row),
  };
}

export function readCropCell(
  row: RowReader,
  text: string,
  landUse: string | null,
): Pick<ListedCrop, 'crop' | 'cropText' | 'otherCropName'> {
  const about = text === '' ? (landUse ?? '') : '';
  const reading =
    text === '' ? (cropOfLandUse(landUse) ?? undefined) : row.read('crop', readCrop, text);
  const crop = row.ask(
    { meaning: 'crop', key: about, heading: row.headingOf('crop'), text, about, reading },
    (id) => findCrop(id) ?? undefined,
  );
  const cropText = text.slice(0, shortTextLimit);
  return {
    crop: crop?.id ?? null,
    cropText,
    otherCropName: crop?.plantable === false ? cropText : '',
  };
}

export function readText(row: RowReader, meaning: 'name' | 'variety', text: string): string {
  const fitting = (given: string) => (given.length <= shortTextLimit ? given.trim() : undefined);
  const asked = { meaning, heading: row.headingOf(meaning), text, canBeBlank: true };
  return fitting(text) ?? row.ask(asked, fitting) ?? '';
}

export function readChoice<Choice extends string>(
  row: RowReader,
  asked: { meaning: AskedMeaning; column?: Meaning; choices: readonly Choice[]; canBeBlank?: true },
  reader: WordReader<Choice | undefined>,
): Choice | null {
  const { meaning, column = meaning, choices, canBeBlank } = asked;
  const text = row.textOf(column);
  if (text === '' || text === '-') return null;
  return (
    row.read(column, reader) ??
    row.ask(
      { meaning, heading: row.headingOf(column), text, choices: [...choices], canBeBlank },
      (answer) => choices.find((choice) => choice === answer),
    )
  );
}

export function readMark(
  row: RowReader,
  meaning: 'organic' | 'nitrateZone',
  reader: WordReader<boolean | undefined>,
): boolean | null {
  const text = row.textOf(meaning);
  if (text === '') return row.read(meaning, isTickedWithCrosses) ? false : null;
  return (
    row.read(meaning, reader) ??
    row.ask({ meaning, heading: row.headingOf(meaning), text, choices: ['yes', 'no'] }, (answer) =>
      ['yes', 'no'].includes(answer) ? answer === 'yes' : undefined,
    )
  );
}

/** Only in such a column does an empty cell say "no". */
function isTickedWithCrosses(_: string, { words }: ColumnWords): boolean {
  return words.has('x');
}

function impliedCover(row: RowReader, landUse: string | null): Cover | null {
  const isGreenhouse = landUse === 'IV' || /invernadero|greenhouse/i.test(row.textOf('irrigation'));
  return isGreenhouse ? 'greenhouse' : null;
}

function readFrom(row: RowReader): Day | null {
  const text = row.textOf('from');
  const day = text === '' || text === '-' ? null : row.read('from', readDay);
  const asked = {
    meaning: 'from',
    heading: row.headingOf('from'),
    text,
    canBeBlank: true,
  } as const;
  return day === undefined ? row.ask(asked, readAnsweredDay) : day;
}
