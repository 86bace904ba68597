import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalData } from '../database/localData';
import { readDrafts, removeDraft } from '../database/queries/drafts';
import { useFarmQuery } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';

/** Offers back the forms that were left, or that were open when the app was killed. */
export function UnfinishedDrafts({ farmId }: { farmId: string | null }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const navigation = useNavigation();
  const drafts = useFarmQuery(readDrafts, farmId);

  return drafts.map(({ key, title, route }) => (
    <Notice
      key={key}
      icon="pencil-outline"
      text={t('common.unfinished', { title })}
      actions={[
        { label: t('common.discard'), onPress: () => removeDraft(local.db, key) },
        {
          label: t('common.continue'),
          onPress: () => navigation.dispatch(CommonActions.navigate(route.name, route.params)),
        },
      ]}
    />
  ));
}
