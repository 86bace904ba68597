import { useEffect, useRef } from 'react';

import { useLocalData } from '../database/localData';
import { readEditorsSince } from '../database/log';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import type { Draft } from './useDraft';
import { useGoneMessage } from './useGoneMessage';

type DraftGuard = {
  /** Tells the user, if something that the form needs has gone. */
  isAnythingGone(): Promise<boolean>;
  /** The revision to save over, or null to stay on the form. */
  agreeOnBase(): Promise<{ baseRevision: string | null } | null>;
};

/** What Save asks about all that has happened to the notebook since a draft was begun. */
export function useDraftGuard<Values extends object>(draft: Draft<Values>): DraftGuard {
  const { t } = useWords();
  const { db, userId } = useLocalData();
  const { confirm } = useOverlays();
  const message = useGoneMessage(draft);

  // A pull may come while Save waits for an answer.
  const latestMessage = useRef(message);
  useEffect(() => {
    latestMessage.current = message;
  });

  return {
    async isAnythingGone() {
      if (latestMessage.current === null) return false;

      const { title, text, wayOut } = latestMessage.current;
      if (await confirm({ title, text, agreeLabel: wayOut.label })) wayOut.onPress();
      return true;
    },
    async agreeOnBase() {
      const { subject, baseRevision, revision } = draft;
      if (subject.id === undefined || revision === baseRevision) return { baseRevision };

      // Another person's change makes a conflict, whose screen shows both versions.
      const row = { table: subject.table, rowId: subject.id };
      const editorIds = readEditorsSince(db, row, baseRevision);
      if (editorIds.some((editorId) => editorId !== userId)) return { baseRevision };

      const replaces = await confirm({
        title: t('drafts.replaceTitle'),
        text: t('drafts.replaceText'),
        agreeLabel: t('drafts.replace'),
      });
      return replaces ? { baseRevision: revision } : null;
    },
  };
}
