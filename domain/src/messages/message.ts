import { type } from 'arktype';

import { instantShape } from '../values/day';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { longTextShape } from '../values/text';

/** The sender is the row's author. */
export const messageShape = type({
  text: longTextShape.to('string > 0'),
  isAlert: 'boolean',
  sentAt: instantShape,
  /** What the copies of one message to many farms have in common. */
  'batchId?': idShape,
});

export type MessageBody = typeof messageShape.infer;
export type Message = Saved<MessageBody>;

/**
 * How far its author has read a farm's thread. It counts by serial, not by time: a message written
 * offline on Monday and sent on Friday is still unread for someone who looked on Wednesday.
 */
export const readMarkerShape = type({ upToSerial: 'number.integer >= 0' });

export function readMarkerIdOf(farmId: string, userId: string): string {
  return `${farmId}-${userId}`;
}
