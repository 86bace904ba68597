import { foldText } from '@notebook/domain/values/text';

import type { Conditions } from '../text/figures';

/** `1-(3)` and `1 o 2`. */
const eitherCount = /^1 ?(- ?\(\d|o \d)|fraccion/;
const splitting =
  /fraccion(ad|ar|an|am|es)|\b(dividi|reparti)\w+ (\w+ ){0,4}(dosis|en (dos|tres|\d))|dosis (dividida|partida)|\bsplit/;

const once = String.raw`\b(?:1|una?) (?:unic[oa] |sol[oa] )?(?:aplicacion|tratamiento)\b|aplicacion unica`;
const severalTimes = String.raw`\b(?:[2-9]|dos|tres|cuatro) (?:aplicaciones|tratamientos)`;
const or = String.raw`.*\bo\b.*`;
const alternatives = new RegExp(
  `(?:${once}|${severalTimes})${or}${severalTimes}|${severalTimes}${or}(?:${once})`,
);

export function isSplitDose(column: string, { use, product }: Conditions): boolean {
  const own = use.map(({ text }) => text).join(' ');
  const texts = [own, ...product.map(({ text }) => text)];
  return (
    eitherCount.test(foldText(column)) ||
    texts.some((text) => splitting.test(text) || alternatives.test(text))
  );
}
