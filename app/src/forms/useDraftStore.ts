import { dayOf } from '@notebook/domain/values/day';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import { useLocalData } from '../database/localData';
import { readDrafts, removeDraft, type StoredDraft, writeDraft } from '../database/queries/drafts';
import { inTransaction, withoutDiskSync } from '../database/transaction';
import { useErrorLog } from '../errors/useErrorLog';

type DraftStore = {
  /** Oldest first. */
  read(farmId: string | null): StoredDraft[];
  /** Null removes the draft. It never throws: on a full phone, the write waits for room. */
  keep(key: string, draft: StoredDraft | null): void;
  /** Removes the draft in one transaction with `save`, or throws and keeps it. */
  finish(key: string, save?: () => void): void;
};

/** By key, what waits for room, so that a form that is opened again meanwhile shows it. */
const unwrittenIn = preparedOnce(() => new Map<string, StoredDraft | null>());

export function useDraftStore(): DraftStore {
  const { db, userId, clock } = useLocalData();
  const { writeOrWait } = useErrorLog();
  const unwritten = unwrittenIn(db);
  const today = () => dayOf(clock.now());

  function writeAll(): void {
    for (const [key, draft] of unwritten) {
      if (draft === null) removeDraft(db, key, today());
      else writeDraft(db, draft);
      unwritten.delete(key);
    }
  }

  return {
    read(farmId) {
      const written = readDrafts(db, farmId, today()).filter(({ key }) => !unwritten.has(key));
      return [...written, ...unwritten.values()]
        .filter((draft) => draft !== null)
        .filter((draft) => draft.farmId === farmId);
    },
    keep(key, draft) {
      unwritten.set(key, draft);
      writeOrWait('draft', `drafts ${userId}`, () => withoutDiskSync(db, writeAll));
    },
    finish(key, save) {
      inTransaction(db, () => {
        save?.();
        removeDraft(db, key, today());
      });
      unwritten.delete(key);
    },
  };
}
