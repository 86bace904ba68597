import { type } from 'arktype';

import { taxIdShape } from '../farms/identifiers';
import { bareCodeOf, foldText } from '../values/text';

const legalForm = /^(s[lac]u?|slne|cb|sat|s?coop\w*|sca|ltd)$/;

/** Equal for "PÉREZ GIL, Ana" and "Ana Pérez Gil". "Ana Gil Pérez" is someone else. */
export function nameKeyOf(name: string): string {
  const [before = '', ...rest] = foldText(name)
    .split(',')
    .map((part) => part.replace(/[\s.'’"«»()/_-]/g, ''));
  const after = rest.join('');
  return legalForm.test(after) ? before + after : after + before;
}

/** The same however it was typed: a VAT number starts with ES, and people drop a DNI's first zeros. */
export function taxKeyOf(text: string): string {
  const bare = bareCodeOf(text).replace(/^ES/, '');
  return /^\d{5,7}[A-Z]$/.test(bare) ? bare.padStart(9, '0') : bare;
}

/** Equal for "0012" and 12. Empty for a text with no number in it. */
export function memberKeyOf(text: string): string {
  return /\d/.test(text) ? bareCodeOf(text).replace(/^0+/, '') : '';
}

/** It may be a mistyped NIF, and so one holder's. A note such as "falta" may stand for many. */
export function resemblesTaxId(text: string): boolean {
  return /[1-9]/.test(text) && /\d{5}/.test(bareCodeOf(text));
}

export function readTaxId(text: string): string | undefined {
  const taxId = taxIdShape(taxKeyOf(text));
  return taxId instanceof type.errors || taxId === '' ? undefined : taxId;
}

/** Both are known, and they are not the same. */
export function clash(one: string, other: string): boolean {
  return one !== '' && other !== '' && one !== other;
}

export function agree(one: string, other: string): boolean {
  return one !== '' && one === other;
}
