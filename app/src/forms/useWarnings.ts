import { standingConfirmations } from '@notebook/domain/records/confirmations';
import type { Confirmation } from '@notebook/domain/records/envelope';

import { useUser } from '../api/signedIn';
import { useWords } from '../i18n/useWords';
import { useServices } from '../services/services';
import { useOverlays } from '../ui/Overlays';

/** A rule's finding, in people's words. */
export type Warning = { code: string; title: string; text: string };

export type Warnings = {
  /** Every warning that the record raises as it is about to be saved. */
  applying: { code: string }[];
  /** Those of them that the user has yet to confirm. */
  toAsk: Warning[];
};

type ConfirmWarnings = (
  warnings: Warnings,
  earlier: Confirmation[],
) => Promise<Confirmation[] | null>;

/**
 * Asks about each new warning. Answers with the confirmations of those that apply, or with null when
 * the user goes back to the form.
 */
export function useWarnings(): ConfirmWarnings {
  const { t } = useWords();
  const { confirm } = useOverlays();
  const { clock } = useServices();
  const user = useUser();

  return async ({ applying, toAsk }, earlier) => {
    const confirmations = [...earlier];
    for (const { code, title, text } of toAsk) {
      if (!(await confirm({ title, text, agreeLabel: t('records.saveAnyway') }))) return null;

      confirmations.push({
        warning: code,
        userId: user.id,
        userName: user.displayName,
        confirmedAt: clock.now().toISOString(),
      });
    }
    return standingConfirmations(confirmations, applying);
  };
}
