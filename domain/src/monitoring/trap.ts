import { type } from 'arktype';

import { dayShape } from '../values/day';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';

const catchesShape = type('0 <= number.integer <= 999999');

export const trapShape = type({
  plotId: idShape,
  name: nameShape,
  pest: nameShape,
  threshold: catchesShape,
  /** Taken down: its counts stay, and the round passes it by. */
  archived: 'boolean',
});

export type TrapBody = typeof trapShape.infer;
export type Trap = Saved<TrapBody>;

export const trapCountShape = type({
  trapId: idShape,
  date: dayShape,
  count: catchesShape,
  /** The trap's when it was counted. `withThresholdInForce` gives the one that judges it. */
  threshold: catchesShape,
});

export type TrapCountBody = typeof trapCountShape.infer;
export type TrapCount = Saved<TrapCountBody>;
