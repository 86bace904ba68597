import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Draft } from '../forms/useDraft';
import type { MixDraft } from './mixDraft';
import { afterMove, type Move } from './steps';

export type Steps = {
  move(move: Move): void;
  /** Leaves from any step. The draft stays, and is offered back. */
  leave(): void;
};

const waysBack = ['GO_BACK', 'POP'];

/** The header's arrow, the iOS swipe and Android's button each go back one step. */
export function useSteps({ values, update, isFinished }: Draft<MixDraft>): Steps {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const move = (made: Move) => update(afterMove(values, made));

  usePreventRemove(values.trail.length > 1, ({ data: { action } }) => {
    const isStepBack = waysBack.includes(action.type) && !isLeaving.current && !isFinished();
    if (isStepBack) move({ type: 'back' });
    else navigation.dispatch(action);
  });

  return {
    move,
    leave() {
      isLeaving.current = true;
      navigation.goBack();
    },
  };
}
