import { cropName, plantingName } from '@notebook/domain/crops/crops';
import type { HistoryEntry } from '@notebook/domain/farms/plotHistory';
import type { PlotChanges, PlotFacts } from '@notebook/domain/farms/plotStates';
import { knownPartOf } from '@notebook/domain/farms/sigpac';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { RecordBody } from '@notebook/domain/records/record';
import { pick } from '@notebook/domain/values/pick';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeAmount, describeDressing, fact, joinParts, yesOrNo } from './recordWords';
import { describeProductAmount } from './treatmentWords';

// A plot's history, and what an edit of it does to a record.

/** Each fact under its label on the form, always in the same order. */
export function describePlotFacts(facts: PlotFacts, words: Words): Fact[] {
  const { t, format, language } = words;
  const { crop, otherCropName, irrigationSystem, cycleDay } = facts;
  const described: Record<keyof PlotFacts, Fact> = {
    crop: fact(t('terms.crop'), cropName(crop, language)),
    otherCropName: fact(t('plots.otherCropName'), otherCropName),
    variety: fact(t('plots.variety'), facts.variety),
    areaHa: fact(t('plots.area'), format.exact(facts.areaHa, 'ha')),
    irrigated: fact(t('plots.irrigated'), yesOrNo(facts.irrigated, words)),
    irrigationSystem: fact(
      t('plots.irrigationSystem'),
      irrigationSystem && t(`terms.irrigationSystems.${irrigationSystem}`),
    ),
    organic: fact(t('plots.organic'), yesOrNo(facts.organic, words)),
    cover: fact(t('plots.cover'), t(`terms.covers.${facts.cover}`)),
    cycleDay: fact(t('plots.cycleDay'), cycleDay && format.dayAndMonth(`2001-${cycleDay}`)),
    cadastralRef: fact(t('plots.cadastralRef'), facts.cadastralRef),
    sigpacRef: fact(t('plots.sigpacRef'), knownPartOf(facts.sigpacRef)),
    landUse: fact(t('plots.landUse'), facts.landUse),
    sigpacAreaHa: fact(t('plots.sigpacArea'), describeAmount(facts.sigpacAreaHa, 'ha', words)),
    nitrateZone: fact(t('plots.nitrateZone'), yesOrNo(facts.nitrateZone, words)),
    protectedZone: fact(t('plots.protectedZone'), t(`plots.protectedZones.${facts.protectedZone}`)),
    waterPoint: fact(t('plots.waterPoint'), t(`plots.waterPoints.${facts.waterPoint}`)),
    waterPointDistanceM: fact(
      t('plots.waterPointDistance'),
      describeAmount(facts.waterPointDistanceM, 'm', words),
    ),
    archived: fact(t('plots.archived'), yesOrNo(facts.archived, words)),
  };
  return Object.values(described);
}

/** "Superficie: 4 ha → 2 ha", for each fact that differs. */
export function describePlotChanges(
  before: PlotFacts,
  changes: PlotChanges,
  words: Words,
): string[] {
  const after = { ...before, ...changes };
  return describeDifferences(
    describePlotFacts(before, words),
    describePlotFacts(after, words),
    words,
  );
}

/** The details are what changed that day, and that the title does not say. */
export function describeHistoryEntry(
  { isPlanting, facts, before }: HistoryEntry,
  words: Words,
): { title: string; details: string[] } {
  const { t, format, language } = words;
  const detailsBeside = (said: (keyof PlotFacts)[]) =>
    before ? describePlotChanges({ ...before, ...pick(facts, said) }, facts, words) : [];

  if (isPlanting) {
    return {
      title: joinParts(plantingName(facts, language), format.exact(facts.areaHa, 'ha')),
      details: [
        facts.variety,
        ...detailsBeside(['crop', 'otherCropName', 'variety', 'areaHa']),
      ].filter((detail) => detail !== ''),
    };
  }
  if (facts.archived === before?.archived)
    return { title: t('plotHistory.change'), details: detailsBeside([]) };
  return {
    title: t(facts.archived ? 'plots.archived' : 'plotHistory.restored'),
    details: detailsBeside(['archived']),
  };
}

/** The figures of a record that follow its area, before and after. */
export function describeCarried(record: RecordBody, carried: RecordBody, words: Words): string[] {
  return describeDifferences(figuresOf(record, words), figuresOf(carried, words), words);
}

function figuresOf(record: RecordBody, words: Words): Fact[] {
  const { t, format } = words;
  if (!('areaHa' in record)) return [];
  const area = fact(t('plots.area'), format.exact(record.areaHa, 'ha'));

  switch (record.type) {
    case 'treatment':
      return [
        area,
        ...record.lines.map(({ productName, totalProduct, totalMeasure }) =>
          fact(productName, describeProductAmount(totalProduct, totalMeasure, words)),
        ),
        fact(t('plotHistory.spray'), record.tankVolumeL && format.rounded(record.tankVolumeL, 'l')),
      ];
    case 'fertiliser':
      return [area, fact(t('recordFields.dose'), describeDressing(record, words))];
    case 'irrigation':
      return [
        area,
        fact(t('plotHistory.water'), format.rounded(perHectare(record.m3, record.areaHa), 'm³/ha')),
      ];
    default:
      return [area];
  }
}

function describeDifferences(before: Fact[], after: Fact[], { t }: Words): string[] {
  const blank = t('sync.empty');
  return after.flatMap(({ label, value }, index) => {
    const old = before[index]?.value;
    return old === value ? [] : `${label}: ${old || blank} → ${value || blank}`;
  });
}
