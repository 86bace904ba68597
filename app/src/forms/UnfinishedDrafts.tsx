import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalData } from '../database/localData';
import { readDraftsToOffer, type StoredDraft } from '../database/queries/drafts';
import { useFarmQuery } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { useToday } from '../services/useToday';
import { IconButton } from '../ui/Button';
import { useOverlays } from '../ui/Overlays';
import { Reminder } from '../ui/Reminder';
import { useAttempt } from './useAttempt';
import { routeToDraft } from './useDraft';
import { useDraftStore } from './useDraftStore';
import { useOccasion } from './useOccasionWords';

/** Offers back the forms that were left, or that were open when the app was killed. */
export function UnfinishedDrafts({ farmId }: { farmId: string | null }): ReactNode {
  const { userId } = useLocalData();
  const drafts = useFarmQuery(readDraftsToOffer, farmId, userId, useToday());
  return drafts.map((draft) => <UnfinishedDraft key={draft.key} draft={draft} />);
}

function UnfinishedDraft({ draft }: { draft: StoredDraft }): ReactNode {
  const { t } = useWords();
  const store = useDraftStore();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { confirm } = useOverlays();
  const occasion = useOccasion(draft.values);
  const title = t('drafts.unfinished', { title: draft.title });

  async function askAndDiscard(): Promise<void> {
    const question = { title, text: t('drafts.discardText'), agreeLabel: t('common.discard') };
    if (await confirm({ ...question, danger: true })) await attempt(() => store.finish(draft.key));
  }

  return (
    <Reminder
      icon="pencil-outline"
      title={title}
      verb={t('common.continue')}
      detail={occasion}
      onPress={() => navigation.dispatch(CommonActions.navigate(...routeToDraft(draft)))}
      end={<IconButton icon="delete-outline" label={t('common.discard')} onPress={askAndDiscard} />}
    />
  );
}
