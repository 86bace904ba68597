import type { Block } from '@notebook/domain/treatments/findings';
import type { ReactNode } from 'react';

import { describeFinding } from '../describe/findingWords';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import type { Assistant } from './useAssistant';
import { actionsOf, waysOnFrom } from './waysOn';

/** What stops the mix from being saved, each with its ways on. */
export function BlockNotices({
  assistant,
  blocks,
}: {
  assistant: Assistant;
  blocks: Block[];
}): ReactNode {
  const words = useWords();

  return blocks.map((block, index) => (
    <Notice
      key={index}
      tone="error"
      {...describeFinding(block, words)}
      actions={actionsOf(waysOnFrom(block, assistant), assistant.move, words)}
    />
  ));
}
