import { groupBy } from '@notebook/domain/values/groupBy';

import { namesCitedBy } from '../../database/keepCitedNames';
import { readFarmName } from '../../database/queries/farmNames';
import { readFarmSync } from '../../database/queries/farmSyncs';
import type { CitedName } from '../../database/tables/farmSyncs';
import type { OutboxChange } from '../../database/tables/outbox';
import { factsOfVersion } from '../../describe/factsOfVersion';
import { headlineOf } from '../../describe/headlineOf';
import { fact, joinParts } from '../../describe/recordWords';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import type { Fact } from '../../ui/Facts';
import { readVersionNames } from './readVersionNames';

/** For sharing what cannot be sent: under each farm's name, the last version of each row. */
export function textOfChanges(db: Database, changes: OutboxChange[], words: Words): string {
  const replaced = new Set(changes.map(({ baseRevision }) => baseRevision));
  const latest = changes.filter(({ revision }) => !replaced.has(revision));

  const parts = [...groupBy(latest, ({ farmId }) => farmId)].flatMap(([farmId, ofFarm]) => {
    const names = readVersionNames(db, farmId);
    const keptNames = readFarmSync(db, farmId)?.citedNames ?? [];
    const texts = ofFarm.map((change) => {
      const facts = [
        ...keptFacts(change, words, keptNames),
        ...factsOfVersion(change, words, names),
      ];
      return textOf(change, facts, words);
    });
    return [readFarmName(db, farmId) || words.t('sync.aFarm'), ...texts];
  });
  return parts.join('\n\n');
}

function textOf(change: OutboxChange, facts: Fact[], words: Words): string {
  const { title, subtitle } = headlineOf(change, words);
  const heading = joinParts(change.deleted ? words.t('sync.deletion') : '', title, subtitle);
  const lines = facts
    .filter(({ value }) => value !== '')
    .map(({ label, value }) => `${label}: ${value}`);
  return [heading, ...lines].join('\n');
}

/** A lost farm's rows have left the phone, and these stand in for them. */
function keptFacts(change: OutboxChange, { t }: Words, keptNames: CitedName[]): Fact[] {
  const labels = {
    plots: t('terms.plots'),
    people: t('operatorId' in change.body ? 'recordFields.operator' : 'terms.applicator'),
    machines: t('terms.machine'),
    traps: t('monitoring.trap'),
  };
  return [...groupBy(namesCitedBy([change], keptNames), ({ table }) => table)].map(
    ([table, cited]) => fact(labels[table], cited.map(({ name }) => name).join(', ')),
  );
}
