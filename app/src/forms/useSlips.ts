import type { Slip } from '@notebook/domain/slips/slip';

import { describeSlip } from '../describe/describeSlip';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

/** Asks about all of a form's slips in one question, if it has any. Answers whether to go on saving. */
export function useSlips(): (slips: Slip[]) => Promise<boolean> {
  const words = useWords();
  const { confirm } = useOverlays();

  return async (slips) =>
    slips.length === 0 ||
    confirm({
      title: words.t('slips.title'),
      text: slips.map((slip) => describeSlip(slip, words)).join('\n\n'),
      agreeLabel: words.t('slips.agree'),
      declineLabel: words.t('slips.decline'),
    });
}
