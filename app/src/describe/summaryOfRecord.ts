import { plantingName } from '@notebook/domain/crops/crops';
import { plantingOn, type PlotCrops } from '@notebook/domain/farms/plot';
import { plotsOf } from '@notebook/domain/records/envelope';
import { perHectare } from '@notebook/domain/records/perHectare';
import { nameStage } from '@notebook/domain/records/phenology';
import { type ByRecordType, forRecord, type RecordBody } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';

import type { Words } from '../i18n/useWords';
import {
  describeAmount,
  describeDressing,
  describeHerd,
  describeNutrients,
  describeSeedRate,
  describeTask,
  joinParts,
} from './recordWords';
import { describeTicketNumber } from './ticketWords';
import { treatmentSummary } from './treatmentWords';

const summaries: ByRecordType<string, [Words, PlotCrops[]]> = {
  treatment: treatmentSummary,
  fertiliser: (body, words) => joinParts(body.product, describeDressing(body, words)),
  phenology: (stage, { language }, plots) =>
    joinParts(nameStage(stage, plots, language), `BBCH\u00a0${stage.stageCode}`),
  work: (body, words, plots) =>
    joinParts(
      describeTask(body, words),
      isNamedByCrop(body) ? nameCrops(plotsOf(body, plots), body.date, words) : '',
      body.variety ?? '',
      describeSeedRate(body, words),
      describeAmount(body.hours, 'h', words),
    ),
  irrigation: ({ m3, areaHa }, { format }) =>
    joinParts(format.exact(m3, 'm³'), format.rounded(perHectare(m3, areaHa), 'm³/ha')),
  harvest: (body, words) =>
    joinParts(words.format.exact(body.kg, 'kg'), body.buyer, describeTicketNumber(body, words)),
  grazing: (body, words) =>
    joinParts(
      describeHerd(body, words),
      body.endDate ? words.t('records.until', { day: words.format.day(body.endDate) }) : '',
    ),
  'non-chemical': ({ measure, organism, basicSubstance, pest }, { t }) =>
    joinParts(organism ?? basicSubstance ?? t(`occasional.measures.${measure}`), pest),
  'treated-seed': ({ productName, seedKg }, { t, format }) =>
    joinParts(productName, t('occasional.seedAmount', { amount: format.exact(seedKg, 'kg') })),
  'store-treatment': ({ description, productName }) => joinParts(description, productName),
  analysis: ({ material, kind }, { t }) =>
    joinParts(t(`occasional.analysisKinds.${kind}`), t(`occasional.materials.${material}`)),
  'fertiliser-plan': (needs, words) => `${describeNutrients(needs, words)} (kg/ha)`,
};

/** Whether its summary needs its plots' crops. */
export function isNamedByCrop(body: RecordBody): boolean {
  return body.type === 'phenology' || (body.type === 'work' && body.task === 'sowing');
}

function nameCrops(plots: PlotCrops[], day: Day, { language }: Words): string {
  return [...new Set(plots.map((plot) => plantingName(plantingOn(plot, day), language)))].join(
    ', ',
  );
}

export function summaryOfRelease(parts: RecordBody[]): string {
  return parts
    .flatMap((part) => (part.type === 'non-chemical' ? (part.organism ?? part.pest) : []))
    .join(' + ');
}

/**
 * One line that tells a record from its neighbours. Its type, date and plots are not in it, but a
 * stage and a sowing are named by their plots' crop.
 */
export function summaryOfRecord(body: RecordBody, words: Words, plots: PlotCrops[] = []): string {
  return forRecord(summaries, body, words, plots);
}

/** The same for the records of one job, with nothing said twice. */
export function summaryOfParts(parts: RecordBody[], words: Words, plots: PlotCrops[] = []): string {
  return [...new Set(parts.map((part) => summaryOfRecord(part, words, plots)))].join(' + ');
}
