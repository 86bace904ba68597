import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readDrafts } from '../database/queries/drafts';
import { useFarmQuery } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import { useAttempt } from './useAttempt';
import { useDraftStore } from './useDraftStore';

/** Offers back the forms that were left, or that were open when the app was killed. */
export function UnfinishedDrafts({ farmId }: { farmId: string | null }): ReactNode {
  const { t } = useWords();
  const store = useDraftStore();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const drafts = useFarmQuery(readDrafts, farmId);

  return drafts.map(({ key, title, route }) => (
    <Notice
      key={key}
      icon="pencil-outline"
      text={t('common.unfinished', { title })}
      actions={[
        { label: t('common.discard'), onPress: () => attempt(() => store.finish(key)) },
        {
          label: t('common.continue'),
          onPress: () => navigation.dispatch(CommonActions.navigate(route.name, route.params)),
        },
      ]}
    />
  ));
}
