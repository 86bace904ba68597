import type { RecordBody } from '@notebook/domain/records/record';
import { groupBySave } from '@notebook/domain/rows/revisions';

import { describeEntry } from '../../components/records/describeEntry';
import {
  lastOfEachRow,
  readJobKey,
  readSentOfJob,
  readUnsentOfEntry,
  readUnsentOfJob,
} from '../../database/jobVersions';
import { readSentVersions } from '../../database/log';
import type { OutboxChange } from '../../database/tables/outbox';
import type { RowKey, Version } from '../../database/versions';
import { pairJobFacts } from '../../describe/factsOfJob';
import {
  type FactPair,
  factsOfVersion,
  pairFacts,
  type VersionNames,
} from '../../describe/factsOfVersion';
import { headlineOf } from '../../describe/headlineOf';
import { joinParts } from '../../describe/recordWords';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';

/** One version of a row, or of a whole job. A job's has `parts`, and is deleted once it has none. */
export type EntryVersion = Omit<Version, 'farmId'> & { parts?: RecordBody[] };

/** What those changes, oldest first, leave of a job. */
function jobAfter(changes: Version[]): EntryVersion | null {
  const last = changes.at(-1);
  const parts = [...lastOfEachRow(changes).values()]
    .filter(({ deleted }) => !deleted)
    .map(({ body }) => body as RecordBody);
  return last ? { ...last, parts, deleted: parts.length === 0 } : null;
}

/** Oldest first. Any part of a job has the whole job's, with one version for each save. */
export function readHistory(db: Database, row: RowKey): (EntryVersion & { isSent: boolean })[] {
  const job = readJobKey(db, row);
  const sent: Version[] = job ? readSentOfJob(db, job) : readSentVersions(db, row);
  const saves = groupBySave([...sent, ...readUnsentOfEntry(db, row)]);
  const sentCount = groupBySave(sent).length;

  return saves.flatMap(([first], index) => {
    const version = job ? jobAfter(saves.slice(0, index + 1).flat()) : first;
    return version ? { ...version, isSent: index < sentCount } : [];
  });
}

type Sides = { mine: EntryVersion; theirs: EntryVersion | null };

/** This phone's version of a stuck change's row or job, and the one that it clashes with. */
export function readSides(db: Database, change: OutboxChange): Sides {
  const job = readJobKey(db, change);
  if (job === null)
    return {
      mine: change,
      theirs: change.obstacle?.kind === 'conflict' ? change.obstacle.current : null,
    };

  const sent = readSentOfJob(db, job);
  return {
    mine: jobAfter([...sent, ...readUnsentOfJob(db, job)]) ?? change,
    theirs: jobAfter(sent),
  };
}

export function pairVersions(
  one: EntryVersion,
  other: EntryVersion | null,
  words: Words,
  names: VersionNames,
): FactPair[] {
  if (one.parts) return pairJobFacts(one.parts, other?.parts ?? [], words, names);
  return pairFacts(
    factsOfVersion(one, words, names),
    other ? factsOfVersion(other, words, names) : [],
  );
}

/** A job that this phone deleted is named by the other side's parts. */
export function headlineOfSides(
  { mine, theirs }: Sides,
  words: Words,
): ReturnType<typeof headlineOf> {
  const [first, ...others] = (mine.deleted ? theirs?.parts : mine.parts) ?? [];
  if (first === undefined) return headlineOf(mine, words);

  const { title, summary } = describeEntry([first, ...others], words);
  return { title: summary, subtitle: joinParts(title, words.format.day(first.date)) };
}
