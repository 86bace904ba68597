import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useAccountStore } from '../../api/account';
import { forgetSignIn } from '../../api/credentials';
import { useEraseNotebook } from '../../components/account/useEraseNotebook';
import { FailureNotice } from '../../components/FailureNotice';
import { useLocalData } from '../../database/localData';
import { readUnsentWork, type UnsentWork } from '../../database/queries/unsentWork';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useErrorLog } from '../../errors/useErrorLog';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useShareWork } from './useShareWork';

/** Erases the notebook of an account that was deleted elsewhere. Unsent work makes it wait for a yes. */
export function AccountDeletedScreen(): ReactNode {
  const { t } = useWords();
  const { tokenStore } = useServices();
  const { db } = useLocalData();
  const { confirm } = useOverlays();
  const account = useAccountStore();
  const errorLog = useErrorLog();
  const eraseNotebook = useEraseNotebook();
  const unsent = useLiveQuery(readUnsentWork);

  const {
    mutate: erase,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      errorLog.erase();
      // The sign-in goes last, so that an app that is killed here comes back to finish.
      eraseNotebook();
      await forgetSignIn({ account, tokenStore }, 'account-deleted');
    },
  });

  // Read afresh: a form that was open may have written its draft as it closed. On a full phone,
  // that draft is among the writes that wait for room.
  useEffect(() => {
    if (readUnsentWork(db) === null && errorLog.room.waiting.size === 0) erase();
  }, [db, errorLog, erase]);

  async function askToErase(): Promise<void> {
    const question = { title: t('account.deleted.question'), text: t('account.deleted.forGood') };
    if (await confirm({ ...question, agreeLabel: t('account.deleted.agree'), danger: true }))
      erase();
  }

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <Button danger label={t('account.deleted.erase')} busy={isPending} onPress={askToErase} />
      }
    >
      <Text kind="headline" role="heading">
        {t('account.deleted.title')}
      </Text>
      <FailureNotice error={error} />
      {unsent && <UnsentWorkOffer {...unsent} />}
    </Screen>
  );
}

function UnsentWorkOffer({ changes, photos, draftTitles }: UnsentWork): ReactNode {
  const { t } = useWords();
  const share = useShareWork({ changes, photos });

  return (
    <>
      <Text>{t('account.deleted.unsent')}</Text>
      {changes.length + photos.length > 0 && (
        <Button kind="main" label={t('account.deleted.share')} onPress={share} />
      )}
      {draftTitles.length > 0 && (
        <Notice
          tone="warning"
          text={t('account.deleted.drafts', { titles: draftTitles.join(', ') })}
        />
      )}
    </>
  );
}
