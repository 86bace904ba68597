import { type } from 'arktype';

import { dayShape } from '../values/day';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { ropoNumberShape, taxIdShape } from './identifiers';

export const cardLevels = ['basic', 'qualified', 'fumigator', 'pilot'] as const;

/** An applicator's licence. Expired ones stay, since they cover the treatments of their time. */
export const cardShape = type({ level: type.enumerated(...cardLevels), expiry: dayShape });
export type Card = typeof cardShape.infer;

export const personShape = type({
  name: nameShape,
  taxId: taxIdShape,
  ropoNumber: ropoNumberShape,
  cards: cardShape.array().atMostLength(20),
});

export type PersonBody = typeof personShape.infer;
export type Person = Saved<PersonBody>;

export const blankPerson: PersonBody = { name: '', taxId: '', ropoNumber: '', cards: [] };
