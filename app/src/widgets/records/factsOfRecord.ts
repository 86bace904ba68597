import { type Confirmation, plotsOf } from '@notebook/domain/records/envelope';
import { type ByRecordType, forRecord, type RecordBody } from '@notebook/domain/records/record';

import type { Words } from '../../i18n/useWords';
import type { Fact } from '../../ui/Facts';
import { treatmentFacts } from '../treatments/treatmentFacts';
import type { FarmNames } from './farmNames';
import {
  fertiliserFacts,
  grazingFacts,
  harvestFacts,
  irrigationFacts,
  phenologyFacts,
  workFacts,
} from './fieldFacts';
import { dateLabelOf } from './recordWords';
import {
  analysisFacts,
  fertiliserPlanFacts,
  nonChemicalFacts,
  storeTreatmentFacts,
  treatedSeedFacts,
} from './registerFacts';

const ownFacts: ByRecordType<Fact[], [Words, FarmNames]> = {
  treatment: treatmentFacts,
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

/** Every field of a record, those left out too, so that two versions of it can be compared. */
export function factsOfRecord(body: RecordBody, words: Words, names: FarmNames): Fact[] {
  const { t, format } = words;
  const plotNames = plotsOf(body, names.plots).map((plot) => plot.name);

  return [
    { label: dateLabelOf(body.type, words), value: format.day(body.date) },
    { label: t('terms.plots'), value: plotNames.join(', ') },
    ...forRecord(ownFacts, body, words, names),
    { label: t('common.notes'), value: body.notes },
    { label: t('records.confirmed'), value: describeConfirmations(body.confirmations, words) },
  ];
}

function describeConfirmations(confirmations: Confirmation[], { t, format }: Words): string {
  const titles: Partial<Record<string, string>> = t('records.warnings', { returnObjects: true });
  const lines = confirmations.map(({ warning, userName, confirmedAt }) =>
    t('records.confirmation', {
      warning: titles[warning] ?? t('records.otherWarning'),
      name: userName || t('common.someone'),
      when: format.instant(confirmedAt),
    }),
  );
  return lines.join('\n');
}
