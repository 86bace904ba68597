import { alertChannelId } from '@notebook/domain/api/alerts';
import { type } from 'arktype';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushTicket,
} from 'expo-server-sdk';

import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from './pushSender';

const requestErrorShape = type({ 'code?': 'string', 'statusCode?': 'number' });

type ExpoClientOptions = ConstructorParameters<typeof Expo>[0];

/** An `accessToken` is needed only where the Expo project has enhanced push security on. */
export function createExpoPushSender(options: ExpoClientOptions): PushSender {
  const expo = new Expo(options);

  return {
    send(messages) {
      return sendChunks(expo, expo.chunkPushNotifications(messages.map(toExpoMessage)));
    },

    async readReceipts(receiptIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const ready = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(ready)) {
          receipts.set(id, receipt.status === 'ok' ? { outcome: 'delivered' } : toFailure(receipt));
        }
      }
      return receipts;
    },
  };
}

function toExpoMessage(message: PushMessage): ExpoPushMessage {
  // At normal priority, a sleeping Android phone may hold a push back.
  return { ...message, priority: 'high', sound: 'default', channelId: alertChannelId };
}

async function sendChunks(expo: Expo, chunks: ExpoPushMessage[][]): Promise<PushTicket[]> {
  const tickets = await Promise.all(chunks.map((chunk) => sendChunk(expo, chunk)));
  return tickets.flat();
}

async function sendChunk(expo: Expo, chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
  try {
    return (await expo.sendPushNotificationsAsync(chunk)).map(toTicket);
  } catch (error) {
    const { code, statusCode } = requestErrorShape.allows(error) ? error : {};

    // One token from another build of the app makes Expo refuse everyone else's push with it.
    if (code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && chunk.length > 1) {
      const eachAlone = chunk.map((message) => [message]);
      return sendChunks(expo, eachAlone);
    }
    return chunk.map(() => failureOfRequest(statusCode));
  }
}

function failureOfRequest(statusCode: number | undefined): PushFailure {
  if (statusCode === undefined) return { outcome: 'failed', reason: 'No reply' };

  const reason = `HTTP ${statusCode}`;
  if (statusCode === 401 || statusCode === 403) return { outcome: 'misconfigured', reason };

  const isFinal = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return { outcome: isFinal ? 'refused' : 'failed', reason };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { outcome: 'accepted', receiptId: ticket.id } : toFailure(ticket);
}

/** The reason gets logged, so it leaves out Expo's message, which quotes the token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'unknown';
  if (reason === 'DeviceNotRegistered') return { outcome: 'unregistered', reason };
  if (reason === 'InvalidCredentials') return { outcome: 'misconfigured', reason };
  return { outcome: reason === 'MessageRateExceeded' ? 'failed' : 'refused', reason };
}
