import type { Block } from '@notebook/domain/treatments/findings';

import { describeFinding } from '../describe/findingWords';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import { doseErrorsOf } from './doseErrors';
import type { Assistant } from './useAssistant';

/** Wraps the last step's button: a mix that is unfinished or blocked says why, and is not saved. */
export function useMixGuard(
  assistant: Assistant,
  blocks: Block[],
  submit: () => unknown,
): () => unknown {
  const words = useWords();
  const { confirm, toast } = useOverlays();
  const [block] = blocks;

  return () => {
    if (block) return confirm(describeFinding(block, words));

    // Going back from a dose skips that step's own checks.
    const lineIndex = assistant.values.lines.findIndex((line) =>
      Object.values(doseErrorsOf(line, assistant, words)).some(Boolean),
    );
    if (lineIndex < 0 && assistant.mix !== null) return submit();

    assistant.goTo('dose', { lineIndex: Math.max(0, lineIndex) });
    return toast(words.t('assistant.unfinishedLine'));
  };
}
