import { standingConfirmations } from '@notebook/domain/records/confirmations';
import type { Confirmation } from '@notebook/domain/records/envelope';
import isEqual from 'fast-deep-equal';

import { useUser } from '../api/signedIn';
import { useLocalData } from '../database/localData';
import { useWords } from '../i18n/useWords';
import type { Database } from '../services/databases';
import { useServices } from '../services/services';
import { useOverlays } from '../ui/Overlays';

/** A rule's finding, in people's words. */
export type Warning = {
  code: string;
  title: string;
  text: string;
  /** The answer is remembered for further records of this occasion, such as a day's tickets. */
  occasion?: string;
};

export type Warnings = {
  /** Every warning that the record raises as it is about to be saved. */
  applying: { code: string }[];
  /** Those of them that the user has yet to confirm. */
  toAsk: Warning[];
  /** Its form shows the warnings, so it is not asked those that were agreed for its occasion. */
  isFurther?: boolean;
};

type ConfirmWarnings = (
  warnings: Warnings,
  earlier: Confirmation[],
) => Promise<Confirmation[] | null>;

/** Kept in memory, word for word: a stored confirmation does not say which treatment it was about. */
const agreedByAccount = new WeakMap<Database, Warning[]>();

/**
 * Asks about each new warning. Answers with the confirmations of those that apply, or with null when
 * the user goes back to the form.
 */
export function useWarnings(): ConfirmWarnings {
  const { t } = useWords();
  const { confirm } = useOverlays();
  const { clock } = useServices();
  const user = useUser();
  const { db } = useLocalData();

  return async ({ applying, toAsk, isFurther }, earlier) => {
    const confirmations = [...earlier];
    const agreed = agreedByAccount.get(db) ?? [];
    for (const warning of toAsk) {
      const { code, title, text } = warning;
      const isAgreed = isFurther && agreed.some((other) => isEqual(other, warning));
      if (!isAgreed && !(await confirm({ title, text, agreeLabel: t('records.saveAnyway') })))
        return null;

      confirmations.push({
        warning: code,
        userId: user.id,
        userName: user.displayName,
        confirmedAt: clock.now().toISOString(),
      });
    }
    agreedByAccount.set(db, [...agreed, ...toAsk.filter(({ occasion }) => occasion)]);
    return standingConfirmations(confirmations, applying);
  };
}
