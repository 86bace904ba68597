import { readFarmNames } from '../../database/queries/farmNames';
import type { OutboxChange } from '../../database/tables/outbox';
import { factsOfVersion } from '../../describe/factsOfVersion';
import { headlineOf } from '../../describe/headlineOf';
import { joinParts } from '../../describe/recordWords';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';

/** For sharing a change that cannot be sent. */
export function textOfChange(db: Database, change: OutboxChange, words: Words): string {
  const { title, subtitle } = headlineOf(change, words);
  const facts = factsOfVersion(change, words, readFarmNames(db, change.farmId)).filter(
    ({ value }) => value !== '',
  );
  const heading = joinParts(change.deleted ? words.t('sync.deletion') : '', title, subtitle);
  return [heading, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n');
}
