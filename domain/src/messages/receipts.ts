import type { Member } from '../farms/member';
import type { Message } from './message';

/** A present member of a farm, and how far they have read its thread. */
export type Reader = Pick<Member, 'userId' | 'displayName' | 'role'> & { upToSerial: number };

export type Receipt = Pick<Member, 'userId' | 'displayName'> & { read: boolean };

/** A message with no serial has not reached the server, so nobody else has seen it. */
export function hasRead(upToSerial: number, { serial }: Message): boolean {
  return serial !== null && serial <= upToSerial;
}

/** A message to many is not for a farm's other advisors. */
export function receiptsOf(message: Message, readers: Reader[]): Receipt[] {
  return readers
    .filter((reader) => reader.userId !== message.authorId)
    .filter(({ role }) => message.batchId === undefined || role !== 'advisor')
    .map(({ userId, displayName, upToSerial }) => ({
      userId,
      displayName,
      read: hasRead(upToSerial, message),
    }));
}

/** Of the copies of one message. Whoever has it on several farms reads it once. */
export function receiptsOfCopies(
  copies: Message[],
  readersByFarm: Map<string, Reader[]>,
): Receipt[] {
  const receipts = copies.flatMap((copy) => receiptsOf(copy, readersByFarm.get(copy.farmId) ?? []));
  const readBy = new Set(receipts.filter(({ read }) => read).map(({ userId }) => userId));
  return receipts.map((receipt) => ({ ...receipt, read: readBy.has(receipt.userId) }));
}
