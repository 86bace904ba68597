import type { Deliveries } from '@notebook/domain/notebook/tickets';
import {
  type HarvestBody,
  type QualityFigure,
  qualityFigures,
} from '@notebook/domain/records/harvest';
import { type Decimal, roundForDisplay } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeAmount, fact, joinParts } from './recordWords';

function qualityFact(figure: QualityFigure, value: Decimal | undefined, words: Words): Fact {
  const { t } = words;
  return fact(
    t(`tickets.figures.${figure}`),
    describeAmount(value ?? null, t(`tickets.units.${figure}`), words),
  );
}

export function qualityFacts(ticket: HarvestBody, words: Words): Fact[] {
  return [
    ...qualityFigures.map((figure) => qualityFact(figure, ticket[figure], words)),
    fact(words.t('tickets.grade'), ticket.grade ?? null),
  ];
}

export function describeQuality(ticket: HarvestBody, words: Words): string {
  return joinParts(
    ...qualityFacts(ticket, words).map(({ label, value }) => value && `${label} ${value}`),
  );
}

export function describeTicketNumber({ deliveryNote }: HarvestBody, { t }: Words): string {
  return deliveryNote && t('tickets.numbered', { number: deliveryNote });
}

/** "3 tickets · Oil yield 21 % (over 4,000 kg)" */
export function describeDeliveries({ count, kg, means }: Deliveries, words: Words): string {
  const { t, format } = words;
  const figures = means.map((one) => {
    const { label, value } = qualityFact(one.figure, roundForDisplay(one.value), words);
    const mean = `${label} ${value}`;
    return one.kg === kg
      ? mean
      : t('tickets.meanOfPart', { mean, kilos: format.weighed(one.kg, 'kg') });
  });
  return joinParts(t('tickets.count', { count }), ...figures);
}
