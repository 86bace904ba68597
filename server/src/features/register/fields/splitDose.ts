import { foldText } from '@notebook/domain/values/text';

import type { Conditions } from '../text/figures';

/** `1-(3)` and `1 o 2`. */
const eitherCount = /^1 ?(- ?\(\d|o \d)|fraccion/;
const splitting =
  /fraccion(ad|ar|an|am|es)|\b(dividi|reparti)\w+ (\w+ ){0,4}(dosis|en (dos|tres|\d))|dosis (dividida|partida)|\bsplit/;

const higherIfFewer = /\bsi (solo|unicamente) se realizan? .* la dosis/;

const once = String.raw`\b(?:1|una?) (?:unic[oa] |sol[oa] )?(?:aplicacion|tratamiento)\b|aplicacion unica`;
const several = String.raw`\b(?:[2-9]|dos|tres|cuatro) (?:aplicaciones|tratamientos)`;
const or = String.raw`.*\bo\b.*`;
const alternatives = new RegExp(
  String.raw`(?:${once})${or}${several}|(${several})${or}(?!\1)(?:${once}|${several})`,
);

export function isSplitDose(column: string, { use, product }: Conditions): boolean {
  const own = use.map(({ text }) => text).join(' ');
  const texts = [own, ...product.map(({ text }) => text)];
  return (
    eitherCount.test(foldText(column)) ||
    texts.some((text) =>
      [splitting, alternatives, higherIfFewer].some((pattern) => pattern.test(text)),
    )
  );
}
