import { type } from 'arktype';

import { addYears, type Day, dayShape } from '../values/day';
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

/** Royal Decree 1311/2012, article 20. */
const yearsACardLasts = 10;

/** They have cards on record, and none covers that day. */
export function lacksValidCard({ cards }: PersonBody, day: Day): boolean {
  return (
    cards.length > 0 &&
    !cards.some(({ expiry }) => day <= expiry && addYears(expiry, -yearsACardLasts) <= day)
  );
}
