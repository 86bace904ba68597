import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import { hectaresIn } from '@notebook/domain/outlines/geometry';
import type { SubjectRow } from '@notebook/domain/papers/papersOf';
import type { PhotoSubject } from '@notebook/domain/photos/photo';
import { type ByTable, forTable, type TableBody } from '@notebook/domain/rows/forTable';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { factsOfRecord } from './factsOfRecord';
import { recipeFacts } from './fertigationWords';
import { paperFacts } from './paperWords';
import { plotsFact } from './plotWords';
import { fact, nameIn, yesOrNo } from './recordWords';
import { campaignFacts, farmFacts, machineFacts, personFacts, plotFacts } from './setUpFacts';
import { countFacts, purchaseFacts } from './storeWords';
import { lineFacts, recommendationFacts } from './treatmentFacts';

/** Only a paper's version needs `paperSubjects`. */
export type VersionNames = FarmNames & { paperSubjects?: SubjectRow[] };

// A version holds only a decision. Whether it is treated or applied follows from other rows.
const factsByTable: ByTable<Fact[], [Words, VersionNames]> = {
  farms: farmFacts,
  plots: plotFacts,
  outlines: ({ plotId, sigpacRef, geometry }, { t, format }, names) => [
    fact(t('terms.plot'), nameIn(names.plots, plotId)),
    fact('SIGPAC', sigpacRef),
    fact(t('outlines.area'), format.rounded(hectaresIn(geometry), 'ha')),
  ],
  plot_groups: (group, words, names) => [
    fact(words.t('plotGroups.name'), group.name),
    plotsFact(group, names.plots, words),
  ],
  campaigns: campaignFacts,
  people: personFacts,
  machines: machineFacts,
  recipes: recipeFacts,
  records: (record, words, names) => [
    ...(record.type === 'treatment' ? lineFacts(record, words) : []),
    ...factsOfRecord(record, words, names),
    removedPhotosFact(record, words),
  ],
  photos: () => [],
  incidents: (incident, { t, format }, names) => [
    fact(t('common.date'), format.day(incident.date)),
    fact(t('terms.plot'), nameIn(names.plots, incident.plotId)),
    fact(t('incidents.kind'), t(`incidents.kinds.${incident.kind}`)),
    fact(t('incidents.severity'), t(`incidents.severity${incident.severity}`)),
    fact(
      t('incidents.status'),
      t(incident.status === 'closed' ? 'incidents.statuses.closed' : 'incidents.notClosed'),
    ),
    fact(t('incidents.closedOn'), incident.closedOn ? format.day(incident.closedOn) : ''),
    fact(t('incidents.description'), incident.description),
    fact(t('incidents.treatments'), String(incident.treatmentIds.length || '')),
    removedPhotosFact(incident, { t }),
  ],
  traps: (trap, words, names) => [
    fact(words.t('monitoring.name'), trap.name),
    fact(words.t('terms.plot'), nameIn(names.plots, trap.plotId)),
    fact(words.t('terms.pest'), trap.pest),
    fact(words.t('monitoring.threshold'), String(trap.threshold)),
    fact(words.t('monitoring.takenDown'), yesOrNo(trap.archived, words)),
  ],
  trap_counts: ({ date, count }, { t, format }) => [
    fact(t('common.date'), format.day(date)),
    fact(t('monitoring.catches'), String(count)),
  ],
  messages: ({ text }, { t }) => [fact(t('messages.message'), text)],
  read_markers: () => [],
  recommendations: (advice, words, names) => [
    ...lineFacts(advice, words),
    ...recommendationFacts(advice, words, names.plots),
    fact(
      words.t('incidents.status'),
      words.t(
        advice.state === 'declined'
          ? 'recommendations.states.declined'
          : 'recommendations.notDeclined',
      ),
    ),
  ],
  signatures: () => [],
  purchases: purchaseFacts,
  stock_counts: countFacts,
  papers: (paper, words, { paperSubjects = [] }) => [
    ...paperFacts(paper, words, paperSubjects),
    removedPhotosFact(paper, words),
  ],
};

function removedPhotosFact({ removedPhotoIds }: PhotoSubject, { t }: Pick<Words, 't'>): Fact {
  return fact(t('sync.removedPhotos'), String(removedPhotoIds?.length ?? ''));
}

/** Every field in people's words, so that two versions of a row of any table can be compared. */
export function factsOfVersion(version: TableBody, words: Words, names: VersionNames): Fact[] {
  return forTable(factsByTable, version, words, names);
}

export type FactPair = { label: string; one: string; other: string };

/** Matches two versions' facts by label. */
export function pairFacts(ones: Fact[], others: Fact[]): FactPair[] {
  const valueIn = (facts: Fact[], label: string) =>
    facts.find((found) => found.label === label)?.value ?? '';
  const labels = new Set([...ones, ...others].map(({ label }) => label));
  return [...labels].map((label) => ({
    label,
    one: valueIn(ones, label),
    other: valueIn(others, label),
  }));
}
