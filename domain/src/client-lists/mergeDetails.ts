import isEqual from 'fast-deep-equal';

import { isBlank } from '../plot-lists/listedFacts';
import { nameKeyOf } from './marks';

/** `changes` will be saved. `differences` are where the list says something else, and is not followed. */
export type Merge<Body> = { changes: Partial<Body>; differences: Partial<Body> };

/** People write these in many ways, which are no reason to change them. */
const freeTexts = ['name', 'holderName', 'address', 'town', 'phone', 'email'];

export function statedOf<Body>(values: {
  [Field in keyof Body]?: Body[Field] | null;
}): Partial<Body> {
  // Each is of its field's type, now that the nulls are out.
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => !isBlank(value)),
  ) as Partial<Body>;
}

/** The list fills what is blank, and takes the place of the rest only when the user says so. */
export function mergeDetails<Body extends object>(
  before: Body,
  stated: Partial<Body>,
  replaces: boolean,
): Merge<Body> {
  const merge: Merge<Body> = { changes: {}, differences: {} };
  for (const field of Object.keys(stated) as (keyof Body & string)[]) {
    const [old, listed] = [before[field], stated[field]];
    if (isBlank(listed) || saysSame(field, old, listed)) continue;
    merge[isBlank(old) || replaces ? 'changes' : 'differences'][field] = listed;
  }
  return merge;
}

export function hasAny(values: object): boolean {
  return Object.keys(values).length > 0;
}

function saysSame(field: string, one: unknown, other: unknown): boolean {
  if (freeTexts.includes(field)) return nameKeyOf(String(one)) === nameKeyOf(String(other));
  if (Array.isArray(one) && Array.isArray(other))
    return isEqual([...one].sort(), [...other].sort());
  return isEqual(one, other);
}
