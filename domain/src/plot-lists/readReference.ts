import { findProvince, findProvinceByName } from '../codes/provinces';
import { splitSigpacReference, unknownEnclosure } from '../farms/sigpac';
import type { RowReader } from './rowReader';

/** `numbers` is the polygon, parcel and enclosure as far as given, also where the rest is not. */
export type Reference = { sigpacRef: string; numbers: number[] };

/** Where the plot lies within its municipality. `municipality` is set where the cell had it too. */
type Parts = {
  municipality: number[] | null;
  aggregateAndZone: number[] | null;
  numbers: number[];
};

export function readReference(row: RowReader): Reference {
  const parts = readParts(row);
  if (parts === null) return { sigpacRef: '', numbers: [] };

  const { numbers } = parts;
  const municipality = parts.municipality ?? readMunicipality(row);
  if (municipality === null) return { sigpacRef: '', numbers };

  // Both are 0 in most places, and often left out. A "Zona" of words is the farm's own.
  const aggregateAndZone =
    parts.aggregateAndZone ??
    (['aggregate', 'zone'] as const).map((part) => Number(/^\d{1,3}$/.exec(row.textOf(part)) ?? 0));
  return { sigpacRef: joinParts(municipality, aggregateAndZone, numbers), numbers };
}

function joinParts(municipality: number[], aggregateAndZone: number[], numbers: number[]): string {
  const [polygon, parcel, enclosure = unknownEnclosure] = numbers;
  return [...municipality, ...aggregateAndZone, polygon, parcel, enclosure].join(':');
}

function readParts(row: RowReader): Parts | null {
  const isGiven = (text: string) => /[^\s-]/.test(text);
  const whole = row.textOf('sigpacRef');
  const cells = [row.textOf('polygon'), row.textOf('parcel'), row.textOf('enclosure')];
  if (![whole, ...cells].some(isGiven)) return null;

  const text = isGiven(whole) ? whole : cells.filter(isGiven).join(' / ');
  // "41, 42" is two parcels, and must not be read as a parcel and its enclosure.
  const isOneEach = cells.every(
    (cell, place) => /^\d+$/.test(cell) || (place === 2 && !isGiven(cell)),
  );
  const heading = row.headingOf(isGiven(whole) ? 'sigpacRef' : 'parcel');
  return (
    (isGiven(whole) || isOneEach ? splitParts(text) : undefined) ??
    row.ask({ meaning: 'sigpacRef', heading, text, canBeBlank: true }, splitParts)
  );
}

/** Seven numbers; five with no aggregate and zone; or a polygon and parcel, and maybe an enclosure. */
function splitParts(text: string): Parts | undefined {
  if (!/^\d[\d\s:/.,;_-]*$/.test(text)) return undefined;

  const all = (text.match(/\d+/g) ?? []).map(Number);
  const parts = {
    municipality: all.length >= 5 ? all.slice(0, 2) : null,
    aggregateAndZone: all.length === 7 ? all.slice(2, 4) : null,
    numbers: all.slice(-3),
  };
  const trial = joinParts(
    parts.municipality ?? [1, 1],
    parts.aggregateAndZone ?? [0, 0],
    parts.numbers,
  );
  return [2, 3, 5, 7].includes(all.length) && splitSigpacReference(trial) ? parts : undefined;
}

function readMunicipality(row: RowReader): number[] | null {
  const province = row.read('province', readProvince);
  const code = row.read('municipality', readCode);
  // Five digits are the province's two and the municipality's three.
  const [ofProvince, own] =
    code !== undefined && code > 999 ? [Math.floor(code / 1000), code % 1000] : [province, code];
  const coded = readAnsweredMunicipality(`${ofProvince}:${own}`);
  if (coded !== undefined && (province ?? ofProvince) === ofProvince) return coded;

  const place = {
    province: findProvince(province ?? null)?.name ?? row.textOf('province'),
    municipality: row.textOf('municipality'),
  };
  const text = [place.municipality, place.province].filter(Boolean).join(', ');
  const heading = row.headingOf('municipality');
  return row.ask(
    { meaning: 'municipality', key: '', heading, text, place, canBeBlank: true },
    readAnsweredMunicipality,
  );
}

function readAnsweredMunicipality(answer: string): number[] | undefined {
  return /^\d{1,2}:\d{1,3}$/.test(answer) ? answer.split(':').map(Number) : undefined;
}

/** "107", "107-MORA" or "Mora (107)". */
function readCode(word: string): number | undefined {
  const digits = /^\d+\b|\b\d+(?=\)?$)/.exec(word)?.[0];
  return digits === undefined ? undefined : Number(digits);
}

function readProvince(word: string): number | undefined {
  return readCode(word) ?? findProvinceByName(word)?.number;
}
