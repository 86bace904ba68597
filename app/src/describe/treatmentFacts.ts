import { cropName } from '@notebook/domain/crops/crops';
import { stageLabel } from '@notebook/domain/crops/stages';
import type { Plot } from '@notebook/domain/farms/plot';
import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import { plotsOf } from '@notebook/domain/records/envelope';
import { nameTargets } from '@notebook/domain/records/lineTargets';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Mix, TreatmentBody } from '@notebook/domain/records/treatment';
import { tankCapacityOf } from '@notebook/domain/treatments/tankLoads';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { safetyText } from './limitWords';
import { fact, nameIn } from './recordWords';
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
  const { crop, sky, windSpeed, temperatureC, stageCode, justification, efficacy } = treatment;
  const stage =
    stageCode && [stageCode, stageLabel(crop, stageCode, language)].filter(Boolean).join(' · ');
  const tankL = tankCapacityOf(treatment, null);

  const facts = [
    ...mixFacts(treatment, words),
    { label: t('terms.applicator'), value: nameIn(names.people, treatment.applicatorId) },
    { label: t('terms.machine'), value: nameIn(names.machines, treatment.machineId) },
    { label: t('crew.tankCapacity'), value: tankL && format.exact(tankL, 'l') },
    { label: t('treatments.startTime'), value: treatment.startTime },
    {
      label: t('treatments.drainedOn'),
      value: treatment.drainedOn && format.day(treatment.drainedOn),
    },
    { label: t('treatments.sky'), value: sky && t(`treatments.skies.${sky}`) },
    { label: t('treatments.wind'), value: windSpeed && format.exact(windSpeed, 'm/s') },
    { label: t('treatments.temperature'), value: temperatureC && format.exact(temperatureC, '°C') },
    { label: t('terms.stage'), value: stage },
    {
      label: t('terms.justification'),
      value: justification && t(`terms.justifications.${justification}`),
    },
    { label: t('terms.efficacy'), value: efficacy && t(`terms.efficacies.${efficacy}`) },
  ];
  return facts.map(({ label, value }) => ({ label, value: value ?? '' }));
}

function mixFacts({ areaHa, tankVolumeL }: Mix, { t, format }: Words): Fact[] {
  const spray = tankVolumeL && [
    format.rounded(tankVolumeL, 'l'),
    format.rounded(perHectare(tankVolumeL, areaHa), 'l/ha'),
  ];
  return [
    { label: t('treatments.area'), value: format.exact(areaHa, 'ha') },
    { label: t('treatments.spray'), value: spray?.join(' · ') ?? '' },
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
    fact(
      t('terms.plots'),
      plotsOf(advice, plots)
        .map(({ name }) => name)
        .join(', '),
    ),
    fact(t('terms.crop'), cropName(advice.crop, words.language)),
    ...mixFacts(advice, words),
    fact(t('recommendations.reason'), advice.reason),
    fact(t('recommendations.declinedBecause'), advice.declinedBecause),
  ];
}
