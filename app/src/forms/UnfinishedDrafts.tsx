import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readDrafts, type StoredDraft } from '../database/queries/drafts';
import { useFarmQuery } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { useToday } from '../services/useToday';
import { Notice } from '../ui/Notice';
import { useAttempt } from './useAttempt';
import { routeToDraft } from './useDraft';
import { useDraftStore } from './useDraftStore';
import { useOccasionWords } from './useOccasionWords';

/** Offers back the forms that were left, or that were open when the app was killed. */
export function UnfinishedDrafts({ farmId }: { farmId: string | null }): ReactNode {
  const drafts = useFarmQuery(readDrafts, farmId, useToday());
  return drafts.map((draft) => <UnfinishedDraft key={draft.key} draft={draft} />);
}

function UnfinishedDraft({ draft }: { draft: StoredDraft }): ReactNode {
  const { t } = useWords();
  const store = useDraftStore();
  const navigation = useNavigation();
  const attempt = useAttempt();

  return (
    <Notice
      icon="pencil-outline"
      {...useOccasionWords(t('drafts.unfinished', { title: draft.title }), draft.values)}
      actions={[
        { label: t('common.discard'), onPress: () => attempt(() => store.finish(draft.key)) },
        {
          label: t('common.continue'),
          onPress: () => navigation.dispatch(CommonActions.navigate(...routeToDraft(draft))),
        },
      ]}
    />
  );
}
