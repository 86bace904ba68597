import { foldText } from '@notebook/domain/values/text';
import { readTypedNumber } from '@notebook/domain/values/typedNumber';

import type { Cell } from './readSheets';

/** For a heading with no accents, marks or small words. The first pattern that fits decides. */
const patterns = {
  sigpacAreaHa: /^(sup\w*|area) sigpac|^sigpac area/,
  landUse: /^uso( sigpac)?$|land use/,
  sigpacRef: /^(ref\w* )?sigpac( ref\w*)?$/,
  cadastralRef: /catastr|cadastr/,
  areaHa:
    /^(sup|superf\w*|area|hectareas?|hectares?|has?|size|surface|extension)( (cultivada|declarada|sembrada|total|neta|parcela))?( (has?|hectareas|hectares|m2))?$/,
  province: /^prov(incia|ince)?$/,
  municipality: /^(termino )?mun(icip\w*| cat)?( nombre)?$/,
  aggregate: /^ag+r(eg\w*)?$/,
  zone: /^zon[ae]$/,
  polygon: /^pol(igono|ygon)?$/,
  parcel: /^parc(ela?)?$/,
  enclosure: /^(rec(into)?|enclosure)$/,
  name: /^(nombre|name|finca|paraje|alias|denominacion|plot|field|parcela?)( (parcela|finca|name))?$/,
  cropAndVariety: /^(especie|cultivo|crop) (variedad|variety)$/,
  crop: /^(desc\w* |nombre |tipo )?(cultivo|especie|producto|crop|species)( name| type| siex)?$/,
  variety: /^(desc\w* )?(variedad|variety|cultivar)$/,
  irrigation: /secano|regadio|riego|irrigat|^s r$|^sistema explotacion$/,
  cover: /aire libre|protegido|invernadero|greenhouse|^cover$|^sistema cultivo$/,
  organic: /^eco(logic[oa])?$|organic/,
  nitrateZone: /nitrat|vulnerable/,
};

export type Heading = keyof typeof patterns;

export type Columns = {
  /** The index of the first row of plots. */
  start: number;
  /** Empty for a list with no headings. */
  headings: string[];
  places: Map<Heading, number>;
};

export const mostTitleRows = 50;
const mostColumns = 200;
const smallWords = /\b(no?|num(ero)?|cod(igo)?|code|del?|la|en|in|y|o)\b/g;

export function findColumns(rows: Cell[][]): Columns | null {
  for (const [index, row] of rows.slice(0, mostTitleRows).entries()) {
    const headings = row
      .slice(0, mostColumns)
      .map((cell) => foldText(String(cell).slice(0, 200).normalize('NFKC')));
    const places = placesOf(headings);
    if (places.has('areaHa') && places.size > 1) return { start: index + 1, headings, places };
  }
  return guessColumns(rows);
}

function placesOf(headings: string[]): Map<Heading, number> {
  const places = new Map<Heading, number>();
  // Of "Cód. Producto" and "Desc. Producto", the words say more: one code is two of our crops.
  const codesLast = [...headings.entries()].sort(
    ([, one], [, other]) => Number(one.startsWith('cod')) - Number(other.startsWith('cod')),
  );

  for (const [place, heading] of codesLast) {
    const bare = heading
      .replace(/[^a-z0-9]+/g, ' ')
      .replace(smallWords, '')
      .replace(/ +/g, ' ')
      .trim();
    const name = (Object.keys(patterns) as Heading[]).find((candidate) =>
      patterns[candidate].test(bare),
    );
    if (name !== undefined && !places.has(name)) places.set(name, place);
  }

  // With no polygon beside it, "Parcela" is what the plot is called.
  const parcel = places.get('parcel');
  if (parcel !== undefined && !places.has('polygon')) {
    if (!headings[places.get('name') ?? -1]?.match(/nombre|name/)) places.set('name', parcel);
    places.delete('parcel');
  }
  return places;
}

/** Cells pasted with no headings: a name, then the area and the crop in either order. */
function guessColumns(rows: Cell[][]): Columns | null {
  const start = rows.findIndex((row) => row.some((cell) => cell !== ''));
  const [, second = '', third = ''] = rows[start] ?? [];
  const isNumber = (cell: Cell) => readTypedNumber(String(cell).slice(0, 30)).length > 0;
  if (second === '' || third === '' || isNumber(second) === isNumber(third)) return null;

  const order: Heading[] = isNumber(second)
    ? ['name', 'areaHa', 'crop']
    : ['name', 'crop', 'areaHa'];
  return { start, headings: [], places: new Map(order.map((heading, place) => [heading, place])) };
}
