import { cropName } from '@notebook/domain/crops/crops';
import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import type { RecordBody } from '@notebook/domain/records/record';
import { groupBy } from '@notebook/domain/values/groupBy';
import isEqual from 'fast-deep-equal';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { type FactPair, factsOfVersion, pairFacts } from './factsOfVersion';
import { joinParts } from './recordWords';
import { summaryOfRecord } from './summaryOfRecord';

/** What tells each part of a job from the others. */
export function nameParts(parts: RecordBody[], words: Words): string[] {
  const hasSeveralDays = new Set(parts.map(({ date }) => date)).size > 1;
  const names = parts.map((part) =>
    joinParts(namePart(part, words), hasSeveralDays ? words.format.day(part.date) : ''),
  );
  return names.map((name, index) => {
    const namesakesBefore = names.slice(0, index).filter((other) => other === name).length;
    return namesakesBefore === 0 ? name : `${name} (${namesakesBefore + 1})`;
  });
}

function namePart(part: RecordBody, { t, language }: Words): string {
  if (part.type === 'treatment') return cropName(part.crop, language);
  if (part.type === 'fertiliser') return part.product;
  return (part.type === 'non-chemical' && part.organism) || t(`terms.recordTypes.${part.type}`);
}

/** A fact is said once where several parts have it, and none of them gives it another value. */
export function splitFacts(factsOfParts: Fact[][]): { shared: Fact[]; own: Fact[][] } {
  const shared = [...groupBy(factsOfParts.flat(), ({ label }) => label).values()]
    .filter((facts) => facts.length > 1 && facts.every((one) => isEqual(one, facts[0])))
    .flatMap((facts) => facts.slice(0, 1));
  const isOwn = (one: Fact) => shared.every(({ label }) => label !== one.label);
  return { shared, own: factsOfParts.map((facts) => facts.filter(isOwn)) };
}

/** Matches two versions of a job, part by part. What goes the same way in several parts is said once. */
export function pairJobFacts(
  ones: RecordBody[],
  others: RecordBody[],
  words: Words,
  names: FarmNames,
): FactPair[] {
  const byName = (parts: RecordBody[]) =>
    new Map(nameParts(parts, words).map((name, index) => [name, parts[index]]));
  const [before, after] = [byName(ones), byName(others)];
  const factsOf = (body: RecordBody) => factsOfVersion({ table: 'records', body }, words, names);
  const summaryOf = (body?: RecordBody) => (body ? summaryOfRecord(body, words) : '');

  const pairs = [...new Set([...before.keys(), ...after.keys()])].flatMap((part) => {
    const [one, other] = [before.get(part), after.get(part)];
    return one && other
      ? pairFacts(factsOf(one), factsOf(other)).map((pair) => ({ part, pair }))
      : { part: '', pair: { label: part, one: summaryOf(one), other: summaryOf(other) } };
  });
  return [...groupBy(pairs, ({ pair }) => pair.label).values()].flatMap((alike) =>
    alike.length > 1 && alike.every(({ pair }) => isEqual(pair, alike[0]?.pair))
      ? alike.slice(0, 1).map(({ pair }) => pair)
      : alike.map(({ part, pair }) => ({ ...pair, label: joinParts(part, pair.label) })),
  );
}
