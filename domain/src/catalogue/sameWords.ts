import { groupBy } from '../values/groupBy';
import type { AuthorisedUse, Product } from './release';

/**
 * Each product's uses, without those whose words in the register are the same in both. However
 * differently two readers took those words, the ministry changed nothing there.
 */
export function usesReworded(before: Product, after: Product): [AuthorisedUse[], AuthorisedUse[]] {
  if (before.conditions !== after.conditions) return [before.uses, after.uses];

  const [earlier, later] = [wordsByTarget(before), wordsByTarget(after)];
  const isReworded = (use: AuthorisedUse) =>
    earlier.get(targetOf(use)) !== later.get(targetOf(use));
  return [before.uses.filter(isReworded), after.uses.filter(isReworded)];
}

function targetOf({ label, pest }: AuthorisedUse): string {
  return `${label.crop}\n${pest}`;
}

function wordsByTarget({ uses }: Product): Map<string, string> {
  return new Map([...groupBy(uses, targetOf)].map(([target, own]) => [target, wordsOf(own)]));
}

/** Taken apart again, since two readers may join the register's rows into different uses. */
function wordsOf(uses: AuthorisedUse[]): string {
  const parts = uses
    .flatMap(({ label }) => Object.entries(label))
    .flatMap(([column, words]) =>
      words.split(/; |\n\n/).map((part) => part && `${column} ${part}`),
    );
  return [...new Set(parts)].filter(Boolean).sort().join('\n');
}
