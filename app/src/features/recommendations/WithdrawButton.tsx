import { messageShape } from '@notebook/domain/messages/message';
import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import type { Copy } from '../../database/queries/sentAdvice';
import { describeWindow, nameProducts } from '../../describe/adviceWords';
import { SheetForm } from '../../forms/SheetForm';
import { useAttempt } from '../../forms/useAttempt';
import { useLongJob } from '../../forms/useLongJob';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { canBeWithdrawn, getsNotice, type Withdrawal, withdrawCopy } from './withdrawCopy';

const noticeShape = messageShape.pick('text');

type Props = { advice: Recommendation; copies: Copy[]; onWithdrawn?(): void };

/** Withdraws those of the copies that are not applied, and alerts each farm that was waiting to. */
export function WithdrawButton({ advice, copies, onWithdrawn }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const accountType = useUser().role;
  const { confirm, toast } = useOverlays();
  const job = useLongJob();
  const attempt = useAttempt();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  const [isAsking, setAsking] = useState(false);
  const standing = copies.filter(canBeWithdrawn);
  if (standing.length === 0) return null;

  const label = t('recommendations.withdraw');
  const unreached = standing.filter(({ outcome }) => outcome === 'unreached').length;
  const usualNotice = t('followUp.usualNotice', {
    products: nameProducts(advice),
    days: describeWindow(advice, words),
  });

  async function withdraw(notice: string): Promise<void> {
    setAsking(false);
    const results: Withdrawal[] = [];
    await job.run(standing, ({ id }) => withdrawCopy(local, id, { notice, accountType }), {
      title: t('followUp.withdrawing'),
      onSaved: (saved) => results.push(...saved),
    });

    const count = results.filter((result) => result === 'withdrawn').length;
    const refused = results.filter((result) => result === 'refused').length;
    if (refused > 0)
      void confirm({
        title: t('followUp.stays', { count: refused }),
        text: t('followUp.staysText'),
      });
    if (count === 0) return;
    const withdrawn = t('followUp.withdrawn', { count });
    toast(isOffline ? `${withdrawn}. ${t('followUp.unsent')}` : withdrawn);
    onWithdrawn?.();
  }

  return (
    <>
      <Button kind="plain" danger label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={label} onClose={() => setAsking(false)}>
          <SheetForm
            initial={{ text: usualNotice }}
            shape={noticeShape}
            submitLabel={t('followUp.withdraw')}
            onValid={({ text }) => void attempt(() => withdraw(text))}
          >
            {(form) => (
              <>
                <Text>{t('followUp.withdrawFrom', { count: standing.length })}</Text>
                {unreached > 0 && (
                  <Notice tone="warning" text={t('followUp.tellThem', { count: unreached })} />
                )}
                {standing.some(getsNotice) && (
                  <TextField multiline label={t('followUp.notice')} {...form.field('text')} />
                )}
              </>
            )}
          </SheetForm>
        </Sheet>
      )}
    </>
  );
}
