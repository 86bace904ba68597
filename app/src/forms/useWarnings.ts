import type { Confirmation } from '@notebook/domain/records/envelope';

import { useUser } from '../api/signedIn';
import { useWords } from '../i18n/useWords';
import { useServices } from '../services/services';
import { useOverlays } from '../ui/Overlays';

/** A rule's finding, in people's words. */
export type Warning = { code: string; title: string; text: string };

type ConfirmWarnings = (
  warnings: Warning[],
  earlier: Confirmation[],
) => Promise<Confirmation[] | null>;

/**
 * Asks about each warning. Answers with all that is now confirmed, or with null when the user goes
 * back to the form.
 */
export function useWarnings(): ConfirmWarnings {
  const { t } = useWords();
  const { confirm } = useOverlays();
  const { clock } = useServices();
  const user = useUser();

  return async (warnings, earlier) => {
    const confirmations = new Map(
      earlier.map((confirmation) => [confirmation.warning, confirmation]),
    );
    for (const { code, title, text } of warnings) {
      if (!(await confirm({ title, text, agreeLabel: t('records.saveAnyway') }))) return null;

      confirmations.set(code, {
        warning: code,
        userId: user.id,
        userName: user.displayName,
        confirmedAt: clock.now().toISOString(),
      });
    }
    return [...confirmations.values()];
  };
}
