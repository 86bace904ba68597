import { cropName } from '@notebook/domain/crops/crops';
import type {
  FertiliserPlanBody,
  PlannedDressing,
  Soil,
} from '@notebook/domain/records/fertiliserPlan';
import { nutrientSymbols } from '@notebook/domain/records/nutrients';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeNutrients, fact, joinParts } from './recordWords';
import { describeWorksheet } from './worksheetWords';

export function fertiliserPlanFacts(plan: FertiliserPlanBody, words: Words): Fact[] {
  const { t, format, language } = words;
  return [
    fact(t('plan.from'), plan.plannedFrom ? format.day(plan.plannedFrom) : null),
    fact(t('occasional.expectedYield'), format.exact(plan.expectedYieldKgHa, 'kg/ha')),
    fact(t('occasional.previousCrop'), cropName(plan.previousCrop, language)),
    fact(t('occasional.needs'), describeNutrients(plan, words)),
    fact(t('occasional.madeWithTool'), plan.madeWithTool ? t('common.yes') : null),
    ...planDetails(words).map(({ label, describe }) => fact(label, describe(plan))),
  ];
}

type PlanDetail = { label: string; describe(plan: FertiliserPlanBody): string };

/** What a plan holds beyond its summary, for its page and for a spreadsheet. */
export function planDetails(words: Words): PlanDetail[] {
  const { t } = words;
  return [
    { label: t('plan.origins.worksheet'), describe: (plan) => describeWorksheet(plan, words) },
    { label: t('plan.soil'), describe: ({ soil }) => (soil ? describeSoil(soil, words) : '') },
    {
      label: t('plan.dressings'),
      describe: ({ dressings = [] }) =>
        dressings.map((one) => describePlannedDressing(one, words)).join('\n'),
    },
    ...planSetting(words),
  ];
}

/** Those of them that are a line of text in print too. */
export function planSetting({ t }: Words): PlanDetail[] {
  return [
    { label: t('plan.rotation'), describe: ({ rotation = '' }) => rotation },
    { label: t('plan.waterSupply'), describe: ({ waterSupply = '' }) => waterSupply },
    {
      label: t('plan.measuresTitle'),
      describe: ({ measures = [] }) =>
        joinParts(...measures.map((one) => t(`plan.measures.${one}`))),
    },
    {
      label: t('plan.exemptionsTitle'),
      describe: ({ exemptions = [] }) =>
        joinParts(...exemptions.map((one) => t(`plan.exemptions.${one}`))),
    },
  ];
}

/** The law asks for the oxides, and laboratories give the elements. */
const oxideRatios = { p: '2.291', k: '1.205' };

export function describeSoil(soil: Soil, { t, format }: Words): string {
  const { texture, organicMatterPercent, ph, phosphorusMgKg, potassiumMgKg } = soil;
  function level(label: string, mgKg: Decimal | null, nutrient: 'p' | 'k'): string {
    if (mgKg === null) return '';
    const oxide = toDecimal(new Big(mgKg).times(oxideRatios[nutrient]).round());
    return `${label}: ${format.exact(mgKg, 'mg/kg')} (${format.exact(oxide, nutrientSymbols[nutrient])})`;
  }
  return joinParts(
    texture ? `${t('plan.texture')}: ${t(`plan.textures.${texture}`)}` : '',
    organicMatterPercent
      ? `${t('plan.organicMatter')}: ${format.exact(organicMatterPercent, '%')}`
      : '',
    ph ? `pH: ${format.exact(ph)}` : '',
    level(t('plan.phosphorus'), phosphorusMgKg, 'p'),
    level(t('plan.potassium'), potassiumMgKg, 'k'),
  );
}

function describePlannedDressing(dressing: PlannedDressing, words: Words): string {
  const { timing, material, method, machinery } = dressing;
  const how = words.t(`recordFields.methods.${method}`);
  return `${timing}: ${joinParts(material, describeNutrients(dressing, words), how, machinery)}`;
}
