import type { ListedPlot } from '@notebook/domain/api/plotLists';
import { cadastralReferenceShape } from '@notebook/domain/farms/identifiers';
import { plotAreaShape } from '@notebook/domain/farms/plot';
import { sigpacReferenceShape } from '@notebook/domain/farms/sigpac';
import type { Decimal } from '@notebook/domain/values/decimal';
import { nameShape, shortTextShape } from '@notebook/domain/values/text';
import { type, type ArkErrors } from 'arktype';

import type { Heading } from './findColumns';
import { readCover, readIrrigation, readYesOrNo } from './readCells';
import type { PlotListWords } from './wording';

/** A row's problem, in the user's words. */
export class RowProblem extends Error {}

type RowReader = {
  words: PlotListWords;
  textOf(heading: Heading): string;
  headingOf(heading: Heading): string;
  areasOf(heading: 'areaHa' | 'sigpacAreaHa'): Decimal[];
  cropOf(text: string): string | null;
};

type Field = keyof PlotListWords['fields'];

/** Throws a `RowProblem` for the first thing that it cannot read. */
export function readPlotRow(row: RowReader): Omit<ListedPlot, 'row'> {
  const { textOf, headingOf, words } = row;

  function read<Value>(
    field: Field,
    reader: (text: string, heading: string) => Value | ArkErrors | undefined,
    text = textOf(field),
  ): Value {
    const value = reader(text, headingOf(field));
    if (value !== undefined && !(value instanceof type.errors)) return value;
    throw new RowProblem(
      text === ''
        ? words.missing(words.fields[field])
        : words.wrong(words.fields[field], text.slice(0, 60)),
    );
  }

  const sigpacRef = read(
    'sigpacRef',
    (text) => sigpacReferenceShape(text),
    textOf('sigpacRef') || joinSigpacParts(row),
  );
  const [species = '', ...variety] = textOf('cropAndVariety').split(/\s*[./]\s*/);
  const cropText = read('crop', (text) => shortTextShape(text), textOf('crop') || species);
  const numbers = sigpacRef
    ? sigpacRef.split(':').slice(4)
    : [textOf('polygon'), textOf('parcel'), textOf('enclosure')];

  return {
    name: read(
      'name',
      (text) => nameShape(text),
      textOf('name') || numbers.filter(Boolean).join('-'),
    ),
    areaHa: readArea(row, 'areaHa'),
    crop: row.cropOf(cropText),
    cropText,
    variety: read(
      'variety',
      (text) => shortTextShape(text),
      (textOf('variety') || variety.join('. ')).replace(/^sin variedad$/i, ''),
    ),
    sigpacRef,
    sigpacAreaHa: textOf('sigpacAreaHa') === '' ? null : readArea(row, 'sigpacAreaHa'),
    landUse: /^[A-Z]{2}(?!\p{L})/u.exec(textOf('landUse').toUpperCase())?.[0] ?? null,
    cadastralRef: read('cadastralRef', (text) => cadastralReferenceShape(text)),
    ...read('irrigation', readIrrigation),
    cover: read('cover', readCover),
    organic: read('organic', readYesOrNo),
    nitrateZone: read('nitrateZone', readYesOrNo),
  };
}

function readArea(
  { textOf, areasOf, words }: RowReader,
  field: 'areaHa' | 'sigpacAreaHa',
): Decimal {
  const text = textOf(field).slice(0, 60);
  const [area, other] = areasOf(field);

  if (text === '') throw new RowProblem(words.missing(words.fields[field]));
  if (area === undefined) throw new RowProblem(words.wrong(words.fields[field], text));
  if (other !== undefined) throw new RowProblem(words.ambiguous(text, [area, other]));
  if (plotAreaShape(area) instanceof type.errors) throw new RowProblem(words.areaRange(text));
  return area;
}

/** Empty unless the row has every number. Aggregate and zone are 0 in most places, and often left out. */
function joinSigpacParts({ textOf }: RowReader): string {
  const numberIn = (heading: Heading) => /^\d+/.exec(textOf(heading))?.[0];
  const parts = [
    numberIn('province'),
    numberIn('municipality'),
    numberIn('aggregate') ?? '0',
    numberIn('zone') ?? '0',
    numberIn('polygon'),
    numberIn('parcel'),
    numberIn('enclosure'),
  ];
  return parts.includes(undefined) ? '' : parts.join(':');
}
