import type { Member } from '../farms/member';
import type { Message } from './message';

/** A present member of a farm, and how far they have read its thread. */
export type Reader = Pick<Member, 'userId' | 'displayName'> & { upToSerial: number };

export type Receipt = Pick<Member, 'userId' | 'displayName'> & { read: boolean };

/** A message with no serial has not reached the server, so nobody else has seen it. */
export function hasRead(upToSerial: number, { serial }: Message): boolean {
  return serial !== null && serial <= upToSerial;
}

export function receiptsOf(message: Message, readers: Reader[]): Receipt[] {
  return readers
    .filter((reader) => reader.userId !== message.authorId)
    .map(({ userId, displayName, upToSerial }) => ({
      userId,
      displayName,
      read: hasRead(upToSerial, message),
    }));
}
