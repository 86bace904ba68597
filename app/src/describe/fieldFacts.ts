import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { areaOn } from '@notebook/domain/farms/plot';
import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import type { DayRange } from '@notebook/domain/records/dayRange';
import { plotsOf } from '@notebook/domain/records/envelope';
import { type FertiliserBody, nutrientForms } from '@notebook/domain/records/fertiliser';
import type { GrazingBody } from '@notebook/domain/records/grazing';
import type { HarvestBody } from '@notebook/domain/records/harvest';
import type { IrrigationBody } from '@notebook/domain/records/irrigation';
import { nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { nameStage, type PhenologyBody } from '@notebook/domain/records/phenology';
import { seedKgOf, type WorkBody } from '@notebook/domain/records/work';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import {
  describeAmount,
  describeDressing,
  describeDuration,
  describeNutrients,
  describePerHectare,
  describeSeedRate,
  describeTask,
  fact,
  nameIn,
  yesOrNo,
} from './recordWords';
import { qualityFacts } from './ticketWords';

export function fertiliserFacts(body: FertiliserBody, words: Words, names: FarmNames): Fact[] {
  const { t, format, language } = words;
  const unit = t(`recordFields.units.${body.compositionUnit}`);
  const supplied = nutrientsPerHectare(body);
  const material = findFertiliserMaterial(body.materialClass);

  return [
    lastDayFact(body, words),
    fact(t('recordFields.fertiliser'), body.product),
    fact(t('recordFields.dose'), describeDressing(body, words)),
    fact(t('recordFields.composition'), `${describeNutrients(body, words)} (${unit})`),
    fact(t('recordFields.supplied'), supplied && describeNutrients(supplied, words)),
    fact(t('recordFields.method'), t(`recordFields.methods.${body.method}`)),
    fact(t('recordFields.area'), format.exact(body.areaHa, 'ha')),
    fact(t('recordFields.fertigationWater'), describeAmount(body.waterM3Ha, 'm³/ha', words)),
    fact(t('recordFields.kind'), body.kind && t(`recordFields.kinds.${body.kind}`)),
    fact(t('recordFields.materialClass'), material && material.name[language]),
    fact(t('recordFields.density'), describeAmount(body.density, 'kg/l', words)),
    ...nutrientForms.map((form) =>
      fact(t(`recordFields.${form}`), describeAmount(body[form], unit, words)),
    ),
    fact(t('recordFields.supplier'), body.supplier),
    fact(t('recordFields.supplierCode'), body.supplierCode),
    fact(t('recordFields.deliveryNote'), body.deliveryNote),
    fact(t('recordFields.operator'), nameIn(names.people, body.operatorId)),
    fact(t('terms.machine'), nameIn(names.machines, body.machineId)),
    fact(t('recordFields.contractorNumber'), body.contractorNumber),
  ];
}

function lastDayFact({ endDate }: DayRange, { t, format }: Words): Fact {
  return fact(t('fertigation.lastDay'), endDate ? format.day(endDate) : null);
}

export function phenologyFacts(
  body: PhenologyBody,
  { t, language }: Words,
  { plots }: FarmNames,
): Fact[] {
  return [fact(t('terms.stage'), nameStage(body, plots, language)), fact('BBCH', body.stageCode)];
}

export function workFacts(body: WorkBody, words: Words, names: FarmNames): Fact[] {
  const { t } = words;
  return [
    fact(t('recordFields.task'), describeTask(body, words)),
    ...seedFacts(body, words, names),
    fact(t('recordFields.hours'), describeAmount(body.hours, 'h', words)),
    fact(t('recordFields.workers'), describeAmount(body.workers, undefined, words)),
  ];
}

function seedFacts(body: WorkBody, words: Words, names: FarmNames): Fact[] {
  const { t, format } = words;
  const { variety = null, lot = null, seedOrigin = null, boughtOn = null, seedState = null } = body;
  const kilos = seedKgOf(body, areaOn(plotsOf(body, names.plots), body.date));

  return [
    fact(t('plots.variety'), variety),
    fact(t('sowing.rate'), describeSeedRate(body, words)),
    fact(t('occasional.seed'), kilos && format.rounded(kilos, 'kg')),
    fact(t('recordFields.lot'), lot),
    fact(t('sowing.origin'), seedOrigin && t(`sowing.origins.${seedOrigin}`)),
    fact(t('sowing.boughtOn'), boughtOn && format.day(boughtOn)),
    fact(t('sowing.state'), seedState && t(`sowing.states.${seedState}`)),
  ];
}

export function irrigationFacts(body: IrrigationBody, words: Words): Fact[] {
  const { t, format } = words;
  return [
    lastDayFact(body, words),
    fact(t('fertigation.recipe'), body.fertigation?.recipeName ?? null),
    fact(t('recordFields.water'), format.exact(body.m3, 'm³')),
    fact(t('recordFields.perHectare'), describePerHectare(body.m3, body.areaHa, 'm³', words)),
    fact(t('recordFields.area'), format.exact(body.areaHa, 'ha')),
    fact(t('recordFields.duration'), describeDuration(body.durationMin)),
    ...waterFacts(body, words),
  ];
}

/** Where the water came from, and what it held. */
export function waterFacts(body: IrrigationBody, words: Words): Fact[] {
  const { t } = words;
  return [
    fact(t('recordFields.source'), t(`recordFields.sources.${body.source}`)),
    fact(t('plots.irrigationSystem'), body.system && t(`terms.irrigationSystems.${body.system}`)),
    fact(t('recordFields.waterNitrogen'), describeAmount(body.nitricNitrogen, 'mg/l', words)),
    fact(t('recordFields.waterPhosphorus'), describeAmount(body.solublePhosphorus, 'mg/l', words)),
  ];
}

export function harvestFacts(body: HarvestBody, words: Words, names: FarmNames): Fact[] {
  const { t, format } = words;
  const areaHa = areaOn(plotsOf(body, names.plots), body.date);

  return [
    fact(t('recordFields.harvested'), format.exact(body.kg, 'kg')),
    fact(t('recordFields.yield'), describePerHectare(body.kg, areaHa, 'kg', words)),
    fact(t('tickets.number'), body.deliveryNote),
    ...qualityFacts(body, words),
    fact(t('recordFields.lot'), body.lot),
    fact(t('recordFields.buyer'), body.buyer),
    fact(t('recordFields.buyerTaxId'), body.buyerTaxId),
    fact(t('recordFields.buyerAddress'), body.buyerAddress),
    fact(t('recordFields.buyerRegisterNumber'), body.buyerRegisterNumber),
    fact(t('recordFields.mown'), body.mown ? t('common.yes') : null),
    fact(
      t('recordFields.declarations'),
      body.declarations.map((name) => t(`recordFields.declarationNames.${name}`)).join(', '),
    ),
  ];
}

export function grazingFacts(body: GrazingBody, words: Words): Fact[] {
  const { t, format } = words;
  const end = body.endDate === null ? t('records.stillGrazing') : format.day(body.endDate);

  return [
    fact(t('recordFields.endDate'), end),
    fact(t('recordFields.species'), t(`recordFields.speciesNames.${body.species}`)),
    fact(t('recordFields.headCount'), describeAmount(body.headCount, undefined, words)),
    fact(t('recordFields.ownAnimals'), yesOrNo(body.ownAnimals, words)),
    fact(t('recordFields.regaCode'), body.regaCode),
  ];
}
