import { findCrop, isAmongCrops } from '@notebook/domain/crops/crops';

import { cropMentions, cropsIn } from '../text/cropMentions';
import type { Wording } from '../text/figures';
import type { Sentence } from '../text/sentences';

export type CropScope = { crop: string; exceptCrops: string[] };

const filler = String.raw`(?:[ :]+(?:en|para|el|la|los|las|uso|de|cultivos?|tipo|sobre|autorizado|hojas|este|producto)\b)*[ :]*`;
const leavingOut = new RegExp(
  String.raw`\b(?:excepto|salvo|exclu(?:id[oa]s?|ye|yendo)|excepcion|no incluye|no (?:se |esta )?(?:autoriza\w*|aplicar|usar|utilizar|tratar))${filler}`,
  'g',
);
const confining = new RegExp(
  String.raw`(?:\b(?:solo|solamente|unicamente|exclusiv(?:o|amente))|^(?:uso(?: exclusivo)?(?: al aire libre)?(?: e invernadero)?|indicado) (?:en|para))${filler}`,
  'g',
);
const endOfList = /[:;.]|\b(contra|excepto|salvo|con un|durante|desde)\b/;
/** "Two applications, except in lemon" and "after flowering, not in apricot" leave no crop out. */
const aboutOneLimit =
  /\d|floracion|aplicaciones|profesional|aire libre|invernadero(?!s permanentes\))/;

/** "Almond, walnut and others", or "for olives, only those picked from the tree". */
const leavesGroupOpen = /\by (otr[oa]s|demas)\b(?! orugas| brotes)|^(en el caso|para \w+,? solo)/;

/** Where a ban goes on to part of a crop: "…nor on some varieties", "…or maize grown for seed". */
const qualifiedBan = /,? (?:ni|y|o) (?:en algunas variedades|(?:en )?\w+ para (?:la )?produccion)/;

const confinedTo = String.raw`(?:^\W*(?:para|plantas madre)|\b(?:exclusiv\w+|unicamente|solo|indicado en))\b[^.,;]{0,45}`;
const seedCropsOnly = new RegExp(
  `${confinedTo}(?:produccion|obtencion) de (?:semilla|simiente)[^,]*$`,
);
const nurseriesOnly = new RegExp(`${confinedTo}(?:viveros?|semilleros?|plantones)`);
const grownInNurseries = ['flowers', 'forest-and-shrubs'];

/** What is left of the row's crop or group once its conditions have narrowed it. */
export function readCrops({ crop, use, product }: Wording): CropScope[] {
  if (use.some(({ text }) => isForPropagation(crop, text))) return [];

  const closedLists = use.filter(({ text }) => !leavesGroupOpen.test(text));
  const listed = [...listedAfter(confining, closedLists), ...openingList(use)];
  const named = listed.includes(crop) ? [] : outermost(membersOf(crop, listed));
  const leftOut = listedAfter(leavingOut, [...use, ...product.flatMap(plainBanIn)]);

  return (named.length > 0 ? named : [crop]).map((kept) => ({
    crop: kept,
    exceptCrops: outermost(membersOf(kept, leftOut)),
  }));
}

const givesALimit = /dosis|aplicaciones/;
const notForThoseNamed = /excluyendo|excepto|aerea/;
/** Brackets only say what a group takes in. */
const inBrackets = /\([^)]*$/;

/** The members of a group that a row's conditions name, and so may give limits of their own. */
export function namedMembers({ crop, exceptCrops }: CropScope, { use }: Wording): string[] {
  const named = use
    .filter(({ text }) => givesALimit.test(text) && !notForThoseNamed.test(text))
    .flatMap(({ text, cropMentions }) =>
      cropMentions.filter(({ end }) => !inBrackets.test(text.slice(0, end))),
    )
    .flatMap(({ subject }) => subject);
  return outermost(membersOf(crop, named)).filter((id) => !isAmongCrops(id, exceptCrops));
}

/** The group without these members, and each of them on its own. */
export function setApart({ crop, exceptCrops }: CropScope, members: string[]): CropScope[] {
  return [
    { crop, exceptCrops: outermost([...exceptCrops, ...members]) },
    ...members.map((member) => ({ crop: member, exceptCrops: membersOf(member, exceptCrops) })),
  ];
}

/**
 * Spots a use that is only for nurseries, so that it is not offered for every field of a crop
 * group.
 */
function isForPropagation(crop: string, text: string): boolean {
  if (seedCropsOnly.test(text)) return true;
  const isFieldGroup = findCrop(crop)?.plantable === false && !isAmongCrops(crop, grownInNurseries);
  return isFieldGroup && nurseriesOnly.test(text);
}

function listedAfter(keyword: RegExp, sentences: Sentence[]): string[] {
  return sentences.flatMap(({ text }) =>
    [...text.matchAll(keyword)].flatMap((match) => {
      const [list = ''] = text.slice(match.index + match[0].length).split(endOfList);
      const startsWithCrop = cropMentions(list)[0]?.start === 0;
      return startsWithCrop && !aboutOneLimit.test(text.slice(0, match.index)) ? cropsIn(list) : [];
    }),
  );
}

/** Conditions that open with a bare list: "(Melón y sandía): aplicar…". */
function openingList([first]: Sentence[]): string[] {
  const text = first?.text.replace(/^\(/, '') ?? '';
  const [list] = cropMentions(text);
  return list?.start === 0 && /^([.),;]|$)/.test(text.slice(list.end)) ? list.subject : [];
}

/** The product's conditions name crops for many reasons, so only "No aplicar en X." counts there. */
function plainBanIn(sentence: Sentence): Sentence[] {
  if (sentence.cropMentions.length === 0 || !/^\W*no /.test(sentence.text)) return [];

  const [text = ''] = sentence.text.split(qualifiedBan);
  const endsInCrop = sentence.cropMentions.some(
    ({ start, end }) => start < text.length && /^\W*$/.test(text.slice(end)),
  );
  return endsInCrop ? [{ ...sentence, text }] : [];
}

function membersOf(group: string, named: string[]): string[] {
  return named.filter((id) => id !== group && isAmongCrops(id, [group]));
}

function outermost(ids: string[]): string[] {
  return [...new Set(ids)].filter(
    (id) => !ids.some((other) => other !== id && isAmongCrops(id, [other])),
  );
}
