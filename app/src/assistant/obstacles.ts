import type { Block } from '@notebook/domain/treatments/findings';

import { hasErrors } from '../forms/fieldErrors';
import type { Words } from '../i18n/useWords';
import { feedErrorsOf } from './feedDraft';
import { repeatsAnother } from './knownProduct';
import type { LineDraft } from './lineDraft';
import { missingFiguresOf, outsideErrorsOf } from './lineErrors';
import { type MixView, verdictOn } from './mixView';
import type { Step } from './steps';

/** A step that is unfinished, or a rule that the finished mix breaks. */
export type Obstacle = { step: Step } | { block: Block };

/** Why the mix cannot be saved, if it cannot. Going back from a step skips that step's own checks. */
export function obstacleTo(view: MixView, words: Words): Obstacle | null {
  const { lines } = view.values;
  if (view.wholeAreaHa === null) return { step: { name: 'plots' } };
  if (lines.length === 0) return { step: { name: 'product', line: 0 } };

  for (const [line, draft] of lines.entries()) {
    const name = unfinishedStepOf(draft, view, words);
    if (name !== null) return { step: { name, line, isRefused: true } };
  }

  const twice = lines.findIndex(
    (line) => line.origin.kind === 'outside' && repeatsAnother(line, view),
  );
  if (twice >= 0)
    return { step: { name: 'outside', line: twice, chosenAgainAs: lines[twice]?.productName } };

  const feed = view.values.feeds.findIndex((draft) => hasErrors(feedErrorsOf(draft, view, words)));
  if (feed >= 0) return { step: { name: 'feed', feed, isRefused: true } };

  const [block] = verdictOn(view).blocks;
  return block ? { block } : null;
}

export function unfinishedStepOf(
  line: LineDraft,
  view: MixView,
  words: Words,
): 'outside' | 'dose' | null {
  if (line.origin.kind === 'outside' && hasErrors(outsideErrorsOf(line, words))) return 'outside';
  return hasErrors(missingFiguresOf(line, view, words)) ? 'dose' : null;
}
