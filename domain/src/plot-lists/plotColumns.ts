import { readTypedNumber } from '../values/typedNumber';
import { type Heading, headingText } from './findTable';
import { type Cell, textIn, wordIn } from './sheet';

/** What a column can be taken for, in the order to offer them. */
// prettier-ignore
export const meanings = [
  'name', 'areaHa', 'crop', 'variety', 'cropAndVariety', 'sigpacRef', 'province', 'municipality',
  'aggregate', 'zone', 'polygon', 'parcel', 'enclosure', 'landUse', 'sigpacAreaHa', 'cadastralRef',
  'irrigation', 'irrigationSystem', 'cover', 'organic', 'nitrateZone', 'from', 'until',
  'cropOrder', 'secondCrop',
] as const;
export type Meaning = (typeof meanings)[number];

/** The index of each meaning's column. */
export type Places = Map<Meaning, number>;

const areaWord = 'sup|superf\\w*|area|hectareas?|hectares?|has?|m2|size|surface|extension';
const sownWord = 'cult\\w*|decl\\w*|semb\\w*|solic\\w*|plant\\w*|neta|sown|cropped';
const areaDetail = `${sownWord}|total|parcela|finca|util|real|catastral|area|has?|hectareas|hectares|m2|metros|cuadrados`;

/** For a heading with no accents, marks or small words. The first pattern that fits decides. */
const patterns: [Meaning, RegExp][] = [
  ['sigpacAreaHa', /^(sup\w*|area|has?) (sigpac|recinto)|^sigpac area/],
  ['landUse', /^uso( sigpac| suelo)?$|land use/],
  ['sigpacRef', /^(ref\w* |recinto )?sigpac( ref\w*)?$|^pol\w* parc\w*( rec\w*)?$/],
  ['cadastralRef', /^(ref\w* )?ca[td]astr\w*( ref\w*| parcela)?$|^ref ?cat$/],
  ['areaHa', new RegExp(`^((total|sown|plot|field) )?(${areaWord})( (${areaDetail}))*$`)],
  ['province', /^(nombre )?prov(incia|ince)?( sigpac| nombre)?$/],
  ['municipality', /^(termino |nombre )?(mun(icip\w*| cat)?|termino|pueblo)( sigpac| nombre)?$/],
  ['aggregate', /^ag+r(eg\w*)?( sigpac)?$/],
  ['zone', /^zon[ae]( sigpac)?$/],
  ['polygon', /^pol(ig|igono|ygon)?( sigpac)?$/],
  ['parcel', /^par(c|cela?)?( sigpac)?$/],
  ['enclosure', /^(rec(into)?|enclosure)( sigpac)?$/],
  [
    'name',
    /^(nombre|name|finca|paraje|alias|denominacion|plot|field|parcela?)( (parcela|finca|name))?$/,
  ],
  ['cropAndVariety', /^(especie|cultivo|crop) (variedad|variety)$/],
  ['cropOrder', /principal secundario|^(orden|tipo) cosecha$|^orden cultivo$/],
  ['secondCrop', /^(segund[oa]|second|2[oa]?) (cultivo|cosecha|crop)$|^cultivo secundario$/],
  [
    'crop',
    /^(desc\w* |nombre |tipo )?(cultivos?|especie|producto|crop|species)( (name|nombre|desc\w*|type|siex|asociado|principal|actual|declarado))?$/,
  ],
  ['variety', /^(desc\w* )?(variedad|variety|cultivar)$/],
  ['from', /^(fecha|f) (inicio|siembra|plantacion)\b|^(sowing|planting|start) date$/],
  ['until', /^(fecha|f) fin( cultivo)?$|^end date$/],
  ['irrigationSystem', /^(sist\w*|tipo|metodo) riego$|^irrigation (system|type|method)$/],
  [
    'irrigation',
    /^(?!sup|sector|comunidad|dotacion|fecha|turno).*(secano|regadio|riego|irrigat)|^(regada|s r|sec reg|sist\w* explotacion)$/,
  ],
  ['cover', /aire libre|invernadero|greenhouse|^(cultivo )?protegido$|^cover$|^sistema cultivo$/],
  [
    'organic',
    /ecologic|\borganic\b|^(prod\w* )?(eco|bio|ae|manejo|certificacion)$|^(sistema|tipo) (produccion|agricultura)$/,
  ],
  ['nitrateZone', /nitrat|vulnerable|^zvn$/],
];

const yesOrNoHint = /\b(s n|si no|y n|yes no)\b/g;
const smallWords = /\b(no?|num(ero)?|cod(igo)?|code|del?|la|en|in|y|o|20\d\d( \d\d)?|\d$)\b/g;
/** Under another heading, these say little by themselves. */
const dependentWords = /^(nombre|name|sigpac|recinto|has?|m2|)$/;

/** What each heading is taken for. Where two mean the same, the more telling one is read. */
export function placesOf(headings: Heading[]): Places {
  const places: Places = new Map();
  const known = headings.flatMap((heading, place) => {
    const meaning = meaningOf(heading);
    return meaning ? { place, meaning, weight: weightOf(wordIn(headingText(heading))) } : [];
  });
  for (const { place, meaning } of known.sort((one, other) => other.weight - one.weight))
    if (!places.has(meaning)) places.set(meaning, place);

  // With no polygon beside it, "Parcela" is what the plot is called.
  const parcel = places.get('parcel');
  if (parcel !== undefined && !places.has('polygon')) {
    if (!/nombre|name/i.test(headings[places.get('name') ?? -1]?.text ?? ''))
      places.set('name', parcel);
    places.delete('parcel');
  }
  return places;
}

export function namesPlots(places: Places): boolean {
  return places.has('name') || places.has('sigpacRef') || places.has('polygon');
}

export function givesAreas(places: Places): boolean {
  return places.has('areaHa') || places.has('sigpacAreaHa');
}

export function countPlotColumns(headings: Heading[]): number {
  const places = placesOf(headings);
  const isList =
    givesAreas(places) ||
    (namesPlots(places) &&
      (['crop', 'sigpacRef', 'parcel'] as const).some((one) => places.has(one)));
  return isList && places.size > 1 ? places.size : 0;
}

/** Cells pasted with no headings: a name, then the area and the crop in either order. */
export function guessPlaces(firstRow: Cell[]): Places {
  const [, second = '', third = ''] = firstRow.map(textIn);
  const isNumber = (text: string) => readTypedNumber(text.slice(0, 30)).length > 0;
  if (second === '' || isNumber(second) === isNumber(third)) return new Map();

  const order: Meaning[] = isNumber(second)
    ? ['name', 'areaHa', 'crop']
    : ['name', 'crop', 'areaHa'];
  return new Map(order.slice(0, firstRow.length).map((meaning, place) => [meaning, place]));
}

function bareWords(heading: string): string {
  return wordIn(heading)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(yesOrNoHint, '')
    .replace(smallWords, '')
    .replace(/ +/g, ' ')
    .trim();
}

function meaningOf(heading: Heading): Meaning | undefined {
  const own = bareWords(heading.text);
  const whole = heading.above === '' ? own : bareWords(headingText(heading));
  return (dependentWords.test(own) ? [whole, own] : [own, whole])
    .map((words) => patterns.find(([, pattern]) => pattern.test(words))?.[0])
    .find((meaning) => meaning !== undefined);
}

/** Of "Cultivo 2026" and "Cultivo 2027", the later. Of a total area and a sown one, the sown. */
function weightOf(heading: string): number {
  const year = Number(/\b20(\d\d)\b/.exec(heading)?.[1] ?? 0);
  const isCode = /\bcod/.test(heading);
  // A municipality's code is sure. A crop's is not: one code is two of our crops.
  if (/munic|provin/.test(heading)) return Number(isCode);
  if (isCode || heading.includes('catastral')) return year - 1;
  return year + Number(new RegExp(`\\b(${sownWord}|nombre|name)\\b`).test(heading));
}
