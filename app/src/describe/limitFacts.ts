import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse, Season } from '@notebook/domain/catalogue/release';
import { type Allowance, countsOf, leftOf } from '@notebook/domain/treatments/applications';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { safetyText, stageWindowText, volumeRangeText } from './limitWords';
import { describeAmount, fact, joinParts } from './recordWords';

/** Which application a job is, under the tightest of its label's counts. */
export function applicationText(tightest: Allowance, { t }: Words): string {
  const { most, used, before } = tightest;
  const per = t(`assistant.countedPer.${tightest.per}`);
  if (leftOf(tightest) === 0) return t('labelLimits.noneLeft', { most, per });
  return joinParts(
    t('assistant.applicationNumber', { number: before + 1, most, per }),
    used > before ? t('labelLimits.later', { count: used - before }) : '',
  );
}

/** For where there is no plot to count on. */
export function mostApplicationsText(use: AuthorisedUse, { t }: Words): string {
  const counts = countsOf(use).map(({ most, per }) =>
    t('labelLimits.atMost', { most, per: t(`assistant.countedPer.${per}`) }),
  );
  return joinParts(...counts) || t('catalogue.seeLabel');
}

/** The limits that only some labels have. Those that this one lacks are empty. */
export function furtherLimitsOf(use: AuthorisedUse, words: Words): Fact[] {
  const { t } = words;
  const { everyYears, sharedCount, sulphurOilGapDays } = use;
  const measure = (use.unit && doseUnitFacts[use.unit].measure) ?? t('labelLimits.litresOrKilos');
  const inSeason = (amount: number | null, unit: string | undefined, season: Season) =>
    amount === null
      ? ''
      : `${describeAmount(amount, unit, words)} ${t(`assistant.countedPer.${season ?? 'cycle'}`)}`;

  const timing = joinParts(
    stageWindowText(use, words),
    use.notInFlower ? t('labelLimits.notInFlower') : '',
    use.beforeCrop ? t('labelLimits.beforeCrop') : '',
    everyYears === null ? '' : t('labelLimits.everyYears', { years: everyYears }),
  );
  return [
    fact(t('labelLimits.timing'), timing),
    fact(t('treatments.sprayRate'), volumeRangeText(use, words)),
    fact(t('labelLimits.total'), inSeason(use.maxPerSeasonHa, `${measure}/ha`, use.seasonOfCap)),
    fact(t('labelLimits.copper'), inSeason(use.maxCopperPerYear, 'kg/ha', 'year')),
    fact(
      t('labelLimits.withSubstance', { substances: sharedCount?.substances.join(', ') }),
      sharedCount && inSeason(sharedCount.maxApps, undefined, sharedCount.per),
    ),
    fact(
      t('labelLimits.sulphurAndOil'),
      sulphurOilGapDays === null ? '' : safetyText(sulphurOilGapDays, words),
    ),
  ];
}
