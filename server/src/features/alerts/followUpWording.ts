import type { IncidentBody } from '@notebook/domain/incidents/incident';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import type { Language } from '@notebook/domain/values/language';

import { appName } from '../../queues/writeMail';
import type { Origin, Wording } from './wording';

export function wordDecline(
  { senderName, farmName }: Origin,
  { lines, declinedBecause }: RecommendationBody,
): Record<Language, Wording> {
  const products = lines.map((line) => line.productName).join(' + ');
  const body = `${products}\n${declinedBecause}`.trim();

  return {
    es: {
      title: `${senderName} ha rechazado tu recomendación para ${farmName}`,
      body,
      footer: `Para responder, abre ${appName.es}.`,
    },
    en: {
      title: `${senderName} declined your recommendation for ${farmName}`,
      body,
      footer: `To reply, open ${appName.en}.`,
    },
  };
}

export function wordSevereIncident(
  { senderName, farmName }: Origin,
  { description }: IncidentBody,
  plotName: string | undefined,
): Record<Language, Wording> {
  const body = plotName === undefined ? description : `${plotName}: ${description}`;

  return {
    es: {
      title: `Incidencia grave en ${farmName}, anotada por ${senderName}`,
      body,
      footer: `Abre ${appName.es} para responder o recomendar un tratamiento.`,
    },
    en: {
      title: `Severe incident on ${farmName}, entered by ${senderName}`,
      body,
      footer: `Open ${appName.en} to reply or to recommend a treatment.`,
    },
  };
}
