import { type } from 'arktype';

import { isFarmland, isWild, landUses } from '../codes/landUses';
import { cadastralReferenceShape } from '../farms/identifiers';
import { type Geometry, hectaresIn } from '../outlines/geometry';
import type { Decimal } from '../values/decimal';
import type { ListedRow } from './listReading';
import { readAnsweredArea } from './readAreas';
import { readLandUse, readNitrateZone } from './readCells';
import { readChoice, readMark, readPlanting, readText } from './readPlanting';
import { readReference } from './readReference';
import type { AreaMeaning, RowReader } from './rowReader';

/** A row as it stands, before second crops are joined to their plots and names are made distinct. */
export type PlotRow = { listed: ListedRow; reader: RowReader; numbers: number[] };

type Whereabouts = Pick<ListedRow, 'sheet' | 'row' | 'outline' | 'questionIds'>;

const landUseCodes = landUses.map(({ code }) => code);

export function readPlotRow(row: RowReader, whereabouts: Whereabouts): PlotRow {
  const { sigpacRef, numbers } = readReference(row);
  const listedName = readText(row, 'name', row.textOf('name'));
  const cadastralRef = readCadastralReference(row);
  const landUse = readChoice(
    row,
    { meaning: 'landUse', choices: landUseCodes, canBeBlank: true },
    readLandUse,
  );
  const sigpacAreaHa = isStated(row, 'sigpacAreaHa') ? readArea(row, 'sigpacAreaHa') : null;
  const { sheet, outline, questionIds } = whereabouts;
  const areaHa = readSownArea(row, sigpacAreaHa, outline);
  const nitrateZone = readMark(row, 'nitrateZone', readNitrateZone);
  const planting = readPlanting(row, landUse);

  const listed = {
    id: row.id,
    sheet,
    row: whereabouts.row,
    name: listedName || numbers.join('-') || cadastralRef,
    listedName,
    areaHa,
    sigpacRef,
    cadastralRef,
    landUse,
    sigpacAreaHa,
    nitrateZone,
    isFarmland: isFarmland(landUse) && !(isWild(landUse) && planting.cropText === ''),
    outline,
    laterCrops: [],
    questionIds,
    ...planting,
  };
  return { listed, reader: row, numbers };
}

/** Official files round a sliver's area to 0. */
function isStated(row: RowReader, meaning: AreaMeaning): boolean {
  return !/^(0*[.,]?0*|-)$/.test(row.textOf(meaning));
}

function readSownArea(
  row: RowReader,
  sigpacAreaHa: Decimal | null,
  outline: Geometry | null,
): Decimal | null {
  if (isStated(row, 'areaHa')) return readArea(row, 'areaHa');
  if (outline !== null) return sigpacAreaHa ?? readAnsweredArea(hectaresIn(outline)) ?? null;
  // A sown area of 0 says that the whole enclosure is not the farm's.
  return row.textOf('areaHa').includes('0') ? null : sigpacAreaHa;
}

function readArea(row: RowReader, meaning: AreaMeaning): Decimal | null {
  const { hectares, choices } = row.areaOf(meaning);
  const isSplit = row.isSplit && meaning === 'areaHa';
  if (hectares !== null && !isSplit) return hectares;

  const asked = {
    meaning,
    heading: row.headingOf(meaning),
    text: row.textOf(meaning),
    choices: hectares === null ? choices : [hectares],
    canBeBlank: meaning === 'sigpacAreaHa',
    isSplit,
  };
  // "Media" or "?" stands for another area in each row, where a number stands for the same.
  const ofRow = asked.choices.length === 0 && !/\d/.test(asked.text) && meaning === 'areaHa';
  return row.ask(
    ofRow ? { ...asked, key: row.id, about: row.textOf('name') } : asked,
    readAnsweredArea,
  );
}

/** For a row that gave no area, and is no other row's second crop. */
export function askMissingArea({ listed, reader }: PlotRow): Decimal | null {
  const isAsked = listed.questionIds.some(
    (id) => id.startsWith('areaHa|') || id.startsWith('sigpacAreaHa|'),
  );
  if (isAsked) return null;

  const [heading, text] = [reader.headingOf('areaHa'), reader.textOf('areaHa')];
  return reader.ask(
    { meaning: 'areaHa', key: listed.id, heading, text, about: listed.name },
    readAnsweredArea,
  );
}

function readCadastralReference(row: RowReader): string {
  const text = row.textOf('cadastralRef');
  if (text === '') return '';

  const parse = (given: string) => {
    const reference = cadastralReferenceShape(given);
    return reference instanceof type.errors ? undefined : reference;
  };
  const heading = row.headingOf('cadastralRef');
  return (
    parse(text) ??
    row.ask({ meaning: 'cadastralRef', heading, text, canBeBlank: true }, parse) ??
    ''
  );
}
