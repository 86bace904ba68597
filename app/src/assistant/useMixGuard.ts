import { describeFinding } from '../describe/findingWords';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import { obstacleTo } from './obstacles';
import type { Assistant } from './useAssistant';
import { actionsOf, waysOnFrom } from './waysOn';

/** Wraps the last step's button: a mix that is unfinished or blocked says why, and is not saved. */
export function useMixGuard(assistant: Assistant, submit: () => unknown): () => unknown {
  const words = useWords();
  const { confirm, toast } = useOverlays();

  return () => {
    const obstacle = obstacleTo(assistant, words);
    // With a plot or the farm gone, the form's own refusal names the cause.
    if (obstacle === null || assistant.draft.gone !== null) return submit();
    if ('block' in obstacle) {
      const actions = actionsOf(waysOnFrom(obstacle.block, assistant), assistant.move, words);
      return confirm({ ...describeFinding(obstacle.block, words), actions });
    }

    assistant.move({ type: 'mend', step: obstacle.step });
    if ('chosenAgainAs' in obstacle.step) return undefined;
    return toast(
      words.t(obstacle.step.name === 'plots' ? 'assistant.choosePlot' : 'assistant.unfinishedLine'),
    );
  };
}
