import { plantingName } from '@notebook/domain/crops/crops';
import { plantingOn } from '@notebook/domain/farms/plot';
import type { Lot } from '@notebook/domain/notebook/lots';
import {
  countIntervals,
  type Interval,
  intervalStates,
  type IntervalState,
  type Received,
  type Source,
  type Trace,
} from '@notebook/domain/notebook/trace';
import { perHectare } from '@notebook/domain/records/perHectare';
import { isRange } from '@notebook/domain/records/rangeParts';
import type { Period } from '@notebook/domain/values/period';

import type { Words } from '../i18n/useWords';
import { safetyText } from './limitWords';
import { joinParts } from './recordWords';
import { summaryOfRecord } from './summaryOfRecord';

export function nameLot({ name }: Lot, { t }: Words): string {
  return name ? t('trace.lotNamed', { name }) : t('trace.noLot');
}

export function describeDays({ start, end }: Period, { format }: Words): string {
  return start === end ? format.day(start) : `${format.day(start)} – ${format.day(end)}`;
}

/** "12 000 kg · 1 jul 2027 · Harinera del Duero" */
export function describeLot(lot: Lot, words: Words): string {
  const buyers = new Set(lot.tickets.map(({ buyer }) => buyer));
  return joinParts(words.format.exact(lot.kg, 'kg'), describeDays(lot, words), ...buyers);
}

export function describeSource({ plot, period, kg }: Source, words: Words): string {
  const planting = plantingOn(plot, period.end);
  return joinParts(
    plantingName(planting, words.language),
    planting.variety,
    words.format.weighed(kg, 'kg'),
  );
}

export function describeDaysOf({ record }: Received, words: Words): string {
  const end = isRange(record) ? record.endDate : record.date;
  return describeDays({ start: record.date, end }, words);
}

/** By the hectare or as the plot's part, and never with a total that other plots are in. */
export function describeReceived({ record, plot, shareOf }: Received, words: Words): string {
  const { t, format } = words;
  switch (record.type) {
    case 'fertiliser':
      return joinParts(
        record.product,
        format.rounded(record.dose, t(`recordFields.units.${record.doseUnit}`)),
      );
    case 'irrigation':
      return joinParts(
        format.rounded(shareOf(record.m3), 'm³'),
        format.rounded(perHectare(record.m3, record.areaHa), 'm³/ha'),
      );
    case 'work':
      return summaryOfRecord({ ...record, hours: null }, words, [plot]);
    case 'treated-seed':
      return summaryOfRecord({ ...record, seedKg: shareOf(record.seedKg) }, words);
    default:
      return summaryOfRecord(record, words, [plot]);
  }
}

export function describeWait({ line, state, safeFrom }: Interval, words: Words): string {
  const { t, format } = words;
  return joinParts(
    t(`trace.states.${state}`),
    state === 'unknown' ? '' : safetyText(line.safetyDays, words),
    state === 'broken' && safeFrom ? t('trace.safeFrom', { day: format.day(safeFrom) }) : '',
  );
}

/** The lot's worst state, and the count of each. */
export function verdictOnLot(trace: Trace, { t }: Words): { state: IntervalState; text: string } {
  const counts = countIntervals(trace);
  const found = intervalStates.filter((state) => counts[state] > 0);
  const texts = found.map((state) => t(`trace.counts.${state}`, { count: counts[state] }));
  return { state: found[0] ?? 'kept', text: joinParts(...texts) || t('trace.noTreatments') };
}
