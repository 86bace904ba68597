import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { StoredDraft } from '../database/queries/drafts';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import { type Draft, routeToDraft } from './useDraft';
import { useGoneMessage } from './useGoneMessage';
import { useOccasionWords } from './useOccasionWords';

type Props<Values> = { draft: Draft<Values> };

/** Heads a form that cannot be saved, that an earlier visit filled in, or that has an unfinished twin. */
export function DraftNotice<Values extends object>({ draft }: Props<Values>): ReactNode {
  const gone = useGoneMessage(draft);

  if (gone)
    return <Notice tone="error" title={gone.title} text={gone.text} actions={[gone.wayOut]} />;
  if (draft.origin !== 'fresh') return <RestoredNotice draft={draft} />;
  return draft.earlier && <EarlierNotice earlier={draft.earlier} draft={draft} />;
}

function RestoredNotice<Values extends object>({ draft }: Props<Values>): ReactNode {
  const { t } = useWords();
  const heading = t(draft.origin === 'merged' ? 'drafts.merged' : 'drafts.restored');

  return (
    <Notice
      icon="history"
      {...useOccasionWords(heading, draft.values)}
      actions={[{ label: t('drafts.startAgain'), onPress: draft.startAgain }]}
    />
  );
}

function EarlierNotice<Values extends object>({
  draft,
  earlier,
}: Props<Values> & { earlier: StoredDraft }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const words = useOccasionWords(t('drafts.earlier'), earlier.values);
  // Later steps leave it out, but it does not go at a keystroke and move the field from under the thumb.
  const [wasTyped] = useState(draft.isTyped);
  if (wasTyped) return null;

  function open(): void {
    if (!draft.isTyped) draft.startAgain();
    navigation.dispatch(StackActions.replace(...routeToDraft(earlier)));
  }

  return (
    <Notice
      icon="pencil-outline"
      {...words}
      actions={[{ label: t('drafts.openEarlier'), onPress: open }]}
    />
  );
}
