import isEqual from 'fast-deep-equal';

import { groupBy } from '../values/groupBy';
import { sharesPlot } from './envelope';
import type { RecordBody } from './record';

export type JobKind = 'pass' | 'fertigation' | 'release';

/** Null for an ordinary record. */
export function kindOfJob(parts: RecordBody[]): JobKind | null {
  if (parts.length < 2) return null;
  if (parts.some(({ type }) => type === 'treatment')) return 'pass';
  return parts.some(({ type }) => type === 'non-chemical') ? 'release' : 'fertigation';
}

/** The same for every part of a job, and for no other record. */
export function jobKeyOf(record: { id: string; jobId?: string }): string {
  return record.jobId ?? record.id;
}

/** A job's records, or one ordinary record. */
export type Parts<Part> = [Part, ...Part[]];

/** The jobs, and the parts of each, keep the order of the list. */
export function groupByJob<Part extends { id: string; jobId?: string }>(
  records: Part[],
): Parts<Part>[] {
  return [...groupBy(records, jobKeyOf).values()].filter(hasParts);
}

export function hasParts<Part>(parts: Part[]): parts is Parts<Part> {
  return parts.length > 0;
}

/** What the user entered, without what saving adds. */
export function entryOf(part: RecordBody): RecordBody {
  const entry = { ...part };
  delete entry.jobId;
  delete entry.removedPhotoIds;
  return entry;
}

/** For each edited part, the former one of its type that it is most like, while any is left. */
export function matchParts<Former extends RecordBody>(
  former: Former[],
  edited: RecordBody[],
): (Former | undefined)[] {
  const pairs = edited
    .flatMap((part, index) =>
      former
        .filter(({ type }) => type === part.type)
        .map((candidate) => ({ index, candidate, likeness: likenessOf(candidate, part) })),
    )
    .sort((one, other) => other.likeness - one.likeness);

  const matches: (Former | undefined)[] = edited.map(() => undefined);
  for (const { index, candidate } of pairs) {
    if (!matches.includes(candidate)) matches[index] ??= candidate;
  }
  return matches;
}

/** These say which part it is, and so outweigh all the other fields together. */
const namingFields = ['crop', 'product', 'organism'];

function likenessOf(former: RecordBody, edited: RecordBody): number {
  const before = new Map(Object.entries(former));
  const kept = Object.entries(edited).filter(([name, value]) => isEqual(value, before.get(name)));
  const names = kept.filter(([name]) => namingFields.includes(name));
  return names.length * 1000 + (sharesPlot(former, edited) ? 100 : 0) + kept.length;
}
