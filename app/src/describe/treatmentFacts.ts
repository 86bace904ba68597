import { cropName } from '@notebook/domain/crops/crops';
import { stageLabel } from '@notebook/domain/crops/stages';
import type { Plot } from '@notebook/domain/farms/plot';
import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import { nameTargets } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Mix, TreatmentBody } from '@notebook/domain/records/treatment';
import { tankCapacityOf } from '@notebook/domain/treatments/tankLoads';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { safetyText } from './limitWords';
import { plotsFact } from './plotWords';
import { describeAmount, describePerHectare, fact, joinParts, nameIn } from './recordWords';
import { describeDose, describeProductAmount } from './treatmentWords';

/** Each product on one line, so that two versions of a mix can be compared. */
export function lineFacts({ lines }: Mix, words: Words): Fact[] {
  return lines.map((line, index) => ({
    label: words.t('treatments.productNumber', { number: index + 1 }),
    value: describeLine(line, words),
  }));
}

/** Those that `TreatmentDetails` does not show. */
export function applicationFacts(treatment: TreatmentBody, words: Words, names: FarmNames): Fact[] {
  const { t, format, language } = words;
  const { crop, stageCode, drainedOn, sky, justification, efficacy } = treatment;
  const stage = stageCode && joinParts(stageCode, stageLabel(crop, stageCode, language) ?? '');

  return [
    ...mixFacts(treatment, words),
    fact(t('terms.applicator'), nameIn(names.people, treatment.applicatorId)),
    fact(t('terms.machine'), nameIn(names.machines, treatment.machineId)),
    fact(t('crew.tankCapacity'), describeAmount(tankCapacityOf(treatment, null), 'l', words)),
    fact(t('treatments.startTime'), treatment.startTime),
    fact(t('treatments.drainedOn'), drainedOn && format.day(drainedOn)),
    fact(t('treatments.sky'), sky && t(`treatments.skies.${sky}`)),
    fact(t('treatments.wind'), describeAmount(treatment.windSpeed, 'm/s', words)),
    fact(t('treatments.temperature'), describeAmount(treatment.temperatureC, '°C', words)),
    fact(t('terms.stage'), stage),
    fact(t('terms.justification'), justification && t(`terms.justifications.${justification}`)),
    fact(t('terms.efficacy'), efficacy && t(`terms.efficacies.${efficacy}`)),
  ];
}

function mixFacts({ areaHa, tankVolumeL }: Mix, words: Words): Fact[] {
  const { t, format } = words;
  const spray =
    tankVolumeL &&
    joinParts(
      format.rounded(tankVolumeL, 'l'),
      describePerHectare(tankVolumeL, areaHa, 'l', words),
    );
  return [
    fact(t('treatments.area'), format.exact(areaHa, 'ha')),
    fact(t('treatments.spray'), spray),
  ];
}

function describeLine(line: ProductLine, words: Words): string {
  const { t } = words;
  const parts = [
    line.productName,
    line.regNo,
    nameTargets(line),
    describeDose(line, words),
    describeProductAmount(line.totalProduct, line.totalMeasure, words),
    t('treatments.safetyIs', { interval: safetyText(line.safetyDays, words) }),
    line.origin.kind === 'outside' && t(`terms.outsideReasons.${line.origin.reason}`),
    line.origin.kind === 'outside' && line.origin.keepsPapers && t('treatments.outside.papersKept'),
    line.authorisationCode,
    line.countedUnit && t(`assistant.countedUnits.${line.countedUnit}`),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function recommendationFacts(
  advice: RecommendationBody,
  words: Words,
  plots: Plot[],
): Fact[] {
  const { t, format } = words;
  return [
    fact(t('recommendations.window'), `${format.day(advice.from)} – ${format.day(advice.until)}`),
    plotsFact(advice, plots, words),
    fact(t('terms.crop'), cropName(advice.crop, words.language)),
    ...mixFacts(advice, words),
    fact(t('recommendations.reason'), advice.reason),
    fact(t('recommendations.declinedBecause'), advice.declinedBecause),
  ];
}
