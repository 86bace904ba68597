import { type } from 'arktype';

import { positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';

export const workTasks = [
  'tillage',
  'sowing',
  'pruning',
  'green-pruning',
  'clearing-prunings',
  'weeding',
  'mowing',
  'thinning',
  'training',
  'grafting',
  'rolling',
  'drainage',
  'levelling',
  'ridging',
  'other',
] as const;

export const workShape = envelopeShape.merge({
  type: "'work'",
  task: type.enumerated(...workTasks),
  otherTask: shortTextShape,
  hours: positiveDecimalShape.or('null'),
  workers: '(1 <= number.integer <= 9999) | null',
});

export type WorkBody = typeof workShape.infer;
export type Work = Saved<WorkBody>;
