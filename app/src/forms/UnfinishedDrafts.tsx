import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalData } from '../database/localData';
import { readDrafts, removeDraft } from '../database/queries/drafts';
import { useFarmQuery } from '../database/useLiveQuery';
import { useErrorLog } from '../errors/useErrorLog';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import { useAttempt } from './useAttempt';
import { draftWriteKey } from './useDraft';

/** Offers back the forms that were left, or that were open when the app was killed. */
export function UnfinishedDrafts({ farmId }: { farmId: string | null }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const navigation = useNavigation();
  const { room } = useErrorLog();
  const attempt = useAttempt();
  const drafts = useFarmQuery(readDrafts, farmId);

  function discard(key: string): void {
    removeDraft(local.db, key);
    room.waiting.delete(draftWriteKey(local, key));
  }

  return drafts.map(({ key, title, route }) => (
    <Notice
      key={key}
      icon="pencil-outline"
      text={t('common.unfinished', { title })}
      actions={[
        { label: t('common.discard'), onPress: () => attempt(() => discard(key)) },
        {
          label: t('common.continue'),
          onPress: () => navigation.dispatch(CommonActions.navigate(route.name, route.params)),
        },
      ]}
    />
  ));
}
