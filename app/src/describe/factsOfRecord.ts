import { campaignOn } from '@notebook/domain/farms/calendar';
import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import { onItsCrop } from '@notebook/domain/notebook/followPlots';
import { type Confirmation, plotsOf } from '@notebook/domain/records/envelope';
import { type ByRecordType, forRecord, type RecordBody } from '@notebook/domain/records/record';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { nameCropsOfRecord } from './cropOfRecordWords';
import {
  fertiliserFacts,
  grazingFacts,
  harvestFacts,
  irrigationFacts,
  phenologyFacts,
  workFacts,
} from './fieldFacts';
import { findingTitle } from './findingWords';
import {
  analysisFacts,
  nonChemicalFacts,
  storeTreatmentFacts,
  treatedSeedFacts,
} from './occasionalFacts';
import { fertiliserPlanFacts } from './planWords';
import { plotsFact } from './plotWords';
import { dateLabelOf } from './recordWords';
import { applicationFacts } from './treatmentFacts';

const ownFacts: ByRecordType<Fact[], [Words, FarmNames]> = {
  treatment: applicationFacts,
  fertiliser: fertiliserFacts,
  phenology: phenologyFacts,
  work: workFacts,
  irrigation: irrigationFacts,
  harvest: harvestFacts,
  grazing: grazingFacts,
  'non-chemical': nonChemicalFacts,
  'treated-seed': treatedSeedFacts,
  'store-treatment': storeTreatmentFacts,
  analysis: analysisFacts,
  'fertiliser-plan': fertiliserPlanFacts,
};

/** Every field of a record but a treatment's products. One that was left out has an empty value. */
export function factsOfRecord(body: RecordBody, words: Words, names: FarmNames): Fact[] {
  const { t, format } = words;
  const plots = plotsOf(body, names.plots);

  return [
    { label: dateLabelOf(body.type, words), value: format.day(body.date) },
    plotsFact(body, plots, words),
    { label: t('terms.crop'), value: nameCrops(body, words, names) },
    ...forRecord(ownFacts, onItsCrop(body, plots), words, names),
    { label: t('common.notes'), value: body.notes },
    { label: t('records.confirmed'), value: describeConfirmations(body.confirmations, words) },
  ];
}

function nameCrops(body: RecordBody, words: Words, { plots, calendar }: FarmNames): string {
  return nameCropsOfRecord(plotsOf(body, plots), body, campaignOn(calendar, body.date), words);
}

function describeConfirmations(confirmations: Confirmation[], words: Words): string {
  const { t, format } = words;
  const titles: Partial<Record<string, string>> = t('records.warnings', { returnObjects: true });
  const lines = confirmations.map(({ warning, userName, confirmedAt }) =>
    t('records.confirmation', {
      warning: titles[warning] ?? findingTitle(warning, words) ?? t('records.otherWarning'),
      name: userName || t('common.someone'),
      when: format.instant(confirmedAt),
    }),
  );
  return lines.join('\n');
}
