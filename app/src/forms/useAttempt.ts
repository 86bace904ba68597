import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

import { ClosedCampaignError } from '../errors/ClosedCampaignError';
import { failureText } from '../errors/failureText';
import { useErrorLog } from '../errors/useErrorLog';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

/** Runs what a tap asks for. A failure is noted and told to the user, and the screen stays. */
export function useAttempt(): (action: () => unknown) => Promise<void> {
  const words = useWords();
  const { note } = useErrorLog();
  const { confirm, toast } = useOverlays();
  // A sheet is drawn outside the navigator, where `useRoute` would throw.
  const screen = use(NavigationRouteContext)?.name ?? 'sheet';

  return async (action) => {
    try {
      await action();
    } catch (error) {
      note(`tap ${screen}`, error);
      // A save says "Saved" inside its transaction, and a full disk may fail only the commit.
      toast(null);
      const title =
        error instanceof ClosedCampaignError
          ? words.t('campaigns.closedTitle', { year: error.year })
          : words.t('common.failed');
      void confirm({ title, text: failureText(error, words) });
    }
  };
}
