import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import type { AnalysisBody } from '@notebook/domain/records/analysis';
import type { NonChemicalBody } from '@notebook/domain/records/nonChemical';
import type { StoreTreatmentBody } from '@notebook/domain/records/storeTreatment';
import type { TreatedSeedBody } from '@notebook/domain/records/treatedSeed';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeAmount, fact, nameIn } from './recordWords';

export function nonChemicalFacts(body: NonChemicalBody, words: Words, names: FarmNames): Fact[] {
  const { t, format } = words;
  const unit = t(`recordFields.units.${body.intensityUnit}`);

  return [
    fact(t('occasional.measure'), t(`occasional.measures.${body.measure}`)),
    fact(t('measures.organism'), body.organism ?? null),
    fact(t('measures.basicSubstance'), body.basicSubstance ?? null),
    fact(t('terms.pest'), body.pest),
    fact(t('occasional.intensity'), describeAmount(body.intensity, unit, words)),
    fact(t('occasional.product'), body.tradeName ?? null),
    fact(t('recordFields.supplier'), body.supplier ?? null),
    fact(t('recordFields.lot'), body.lot ?? null),
    fact(t('measures.mdfNumber'), body.mdfNumber ?? null),
    fact(t('recordFields.area'), format.exact(body.areaHa, 'ha')),
    ...controlFacts(body, words, names),
  ];
}

export function storeTreatmentFacts(
  body: StoreTreatmentBody,
  words: Words,
  names: FarmNames,
): Fact[] {
  const { t, format } = words;
  const unit = t(`occasional.targetUnits.${body.target}`);

  return [
    fact(t('occasional.target'), t(`occasional.targets.${body.target}`)),
    fact(t('occasional.description'), body.description),
    fact(t('occasional.targetCode'), body.targetCode === null ? null : String(body.targetCode)),
    fact(t('occasional.amountTreated'), format.exact(body.amountTreated, unit)),
    fact(t('terms.pest'), body.pest),
    fact(t('occasional.product'), body.productName),
    fact(t('occasional.regNo'), body.regNo),
    fact(t('occasional.totalProduct'), format.exact(body.totalProduct, body.totalMeasure)),
    ...controlFacts(body, words, names),
  ];
}

function controlFacts(
  { applicatorId, machineId, justification, efficacy }: NonChemicalBody | StoreTreatmentBody,
  { t }: Words,
  names: FarmNames,
): Fact[] {
  return [
    fact(t('terms.applicator'), nameIn(names.people, applicatorId)),
    fact(t('terms.machine'), nameIn(names.machines, machineId)),
    fact(t('terms.justification'), justification && t(`terms.justifications.${justification}`)),
    fact(t('terms.efficacy'), efficacy && t(`terms.efficacies.${efficacy}`)),
  ];
}

export function treatedSeedFacts(body: TreatedSeedBody, words: Words): Fact[] {
  const { t, format } = words;
  return [
    fact(t('occasional.seed'), format.exact(body.seedKg, 'kg')),
    fact(t('recordFields.area'), format.exact(body.areaHa, 'ha')),
    fact(t('occasional.treatedAt'), t(`occasional.treatmentPlaces.${body.treatedAt}`)),
    fact(t('occasional.product'), body.productName),
    fact(t('occasional.regNo'), body.regNo),
    fact(t('occasional.substance'), body.substance),
    fact(t('occasional.totalProduct'), describeAmount(body.totalProduct, body.totalMeasure, words)),
    fact(t('recordFields.lot'), body.lot),
    fact(t('terms.efficacy'), body.efficacy && t(`terms.efficacies.${body.efficacy}`)),
  ];
}

export function analysisFacts(body: AnalysisBody, { t }: Words): Fact[] {
  return [
    fact(t('occasional.material'), t(`occasional.materials.${body.material}`)),
    fact(t('occasional.analysisKind'), t(`occasional.analysisKinds.${body.kind}`)),
    fact(t('occasional.laboratory'), body.laboratory),
    fact(t('occasional.laboratoryAddress'), body.laboratoryAddress),
    fact(t('occasional.reportNumber'), body.reportNumber),
    fact(t('occasional.results'), body.results),
  ];
}
