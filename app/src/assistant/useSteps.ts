import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Draft } from '../forms/useDraft';
import type { MixDraft, Step } from './mixDraft';

export type Steps = {
  step: Step;
  goTo(step: Step, changes?: Partial<MixDraft>): void;
  /** Leaves from any step. The draft stays, and is offered back. */
  leave(): void;
};

const waysBack = ['GO_BACK', 'POP'];

/** The header's arrow, the iOS swipe and Android's button each go back one step. */
export function useSteps({ values, update, isFinished }: Draft<MixDraft>): Steps {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const { trail } = values;

  usePreventRemove(trail.length > 1, ({ data: { action } }) => {
    const isStepBack = waysBack.includes(action.type) && !isLeaving.current && !isFinished();
    if (isStepBack) update(stepBack(values));
    else navigation.dispatch(action);
  });

  return {
    step: trail.at(-1) ?? 'plots',
    goTo(step, changes) {
      // Coming back to the review closes a detour, so that going back does not walk it again.
      const endsDetour = step === 'review' && trail.includes(step);
      const before = endsDetour ? trail.slice(0, trail.indexOf(step)) : trail;
      update({ ...changes, trail: [...before, step] });
    },
    leave() {
      isLeaving.current = true;
      navigation.goBack();
    },
  };
}

/** Backing out of "Add another product" takes that product out of the mix again. */
function stepBack({ trail, lines, lineIndex }: MixDraft): Partial<MixDraft> {
  const earlier = trail.slice(0, -1);
  if (trail.at(-1) !== 'product' || earlier.at(-1) !== 'review') return { trail: earlier };
  return { trail: earlier, lines: lines.slice(0, lineIndex), lineIndex: lineIndex - 1 };
}
