import type { MessageBody } from '@notebook/domain/messages/message';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import { type Day, startOf } from '@notebook/domain/values/day';
import { type Language, locales } from '@notebook/domain/values/language';

import { appName } from '../../queues/writeMail';

export type Wording = { title: string; body: string; footer: string };
export type Origin = { senderName: string; farmName: string };

export function wordMessage(
  { senderName, farmName }: Origin,
  { text }: MessageBody,
): Record<Language, Wording> {
  return {
    es: {
      title: `Alerta de ${senderName} en ${farmName}`,
      body: text,
      footer: `Para responder, abre ${appName.es}.`,
    },
    en: {
      title: `Alert from ${senderName} on ${farmName}`,
      body: text,
      footer: `To reply, open ${appName.en}.`,
    },
  };
}

/** It gives no dose: the app checks the advice again for the day on which it is applied. */
export function wordRecommendation(
  { senderName, farmName }: Origin,
  { lines, from, until, reason, signer }: RecommendationBody,
): Record<Language, Wording> {
  const products = lines.map((line) => line.productName).join(' + ');
  const bodyIn = (language: Language) =>
    `${products}, ${writeDays(from, until, language)}\n${reason}`.trim();

  return {
    es: {
      title: signer.byOwner
        ? `Recomendación desde la cuenta de ${farmName}, a nombre de ${senderName}`
        : `Recomendación de ${senderName} para ${farmName}`,
      body: bodyIn('es'),
      footer: `Abre ${appName.es} para ver las dosis y confirmarla, ajustarla o rechazarla.`,
    },
    en: {
      title: signer.byOwner
        ? `Recommendation from the account of ${farmName}, as ${senderName}`
        : `Recommendation from ${senderName} for ${farmName}`,
      body: bodyIn('en'),
      footer: `Open ${appName.en} to see the doses, and to confirm, adjust or decline it.`,
    },
  };
}

function writeDays(from: Day, until: Day, language: Language): string {
  const format = new Intl.DateTimeFormat(locales[language], { dateStyle: 'long' });
  return format.formatRange(startOf(from), startOf(until));
}
