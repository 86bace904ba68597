import { type } from 'arktype';

import { idShape } from '../values/id';

/** What the server puts in a push beside its words. */
export type PushData = {
  farmId: string;
  recommendationId?: string;
  incidentId?: string;
  opens?: 'access';
};

/** The Android notification channel that the app creates and each push names. */
export const alertChannelId = 'alerts';

/** `PUT /me/push-token`. Null ends this phone's pushes. */
export const pushTokenRequestShape = type({ token: '(0 < string <= 200) | null' });
export type PushTokenRequest = typeof pushTokenRequestShape.infer;

/** `GET /alerts?farmId=ID`. Without a farm, it covers all of the user's. */
export const alertQueryShape = type({ 'farmId?': idShape });

export const mostAlertsListed = 500;

const mailStateShape = type("'waiting' | 'sent' | 'failed'");
export type MailState = typeof mailStateShape.infer;

const sentAlertShape = type({
  farmId: 'string',
  messageId: 'string',
  recipients: type({
    userId: 'string',
    displayName: 'string',
    read: 'boolean',
    mail: mailStateShape,
  }).array(),
});
export type SentAlert = typeof sentAlertShape.infer;

/** The alerts that the user sent, newest first. */
export const alertListShape = type({ alerts: sentAlertShape.array() });
export type AlertList = typeof alertListShape.infer;
