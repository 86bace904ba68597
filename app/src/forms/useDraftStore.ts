import { useLocalData } from '../database/localData';
import { readDraft, removeDraft, type StoredDraft, writeDraft } from '../database/queries/drafts';
import { inTransaction } from '../database/transaction';
import { useErrorLog } from '../errors/useErrorLog';
import type { Database } from '../services/databases';

type DraftStore = {
  read(key: string): StoredDraft | null;
  /** Null removes the draft. It never throws: on a full phone, the write waits for room. */
  keep(key: string, draft: StoredDraft | null): void;
  /** Removes the draft in one transaction with `save`, or throws and keeps it. */
  finish(key: string, save?: () => void): void;
};

/** By key, what waits for room, so that a form that is opened again meanwhile shows it. */
type Unwritten = Map<string, StoredDraft | null>;

const unwrittenByDatabase = new WeakMap<Database, Unwritten>();

function unwrittenIn(db: Database): Unwritten {
  const unwritten = unwrittenByDatabase.get(db) ?? new Map();
  unwrittenByDatabase.set(db, unwritten);
  return unwritten;
}

export function useDraftStore(): DraftStore {
  const { db, userId } = useLocalData();
  const { writeOrWait } = useErrorLog();
  const unwritten = unwrittenIn(db);

  function writeAll(): void {
    for (const [key, draft] of unwritten) {
      if (draft === null) removeDraft(db, key);
      else writeDraft(db, draft);
      unwritten.delete(key);
    }
  }

  return {
    read(key) {
      const waiting = unwritten.get(key);
      return waiting === undefined ? readDraft(db, key) : waiting;
    },
    keep(key, draft) {
      unwritten.set(key, draft);
      writeOrWait('draft', `drafts ${userId}`, writeAll);
    },
    finish(key, save) {
      inTransaction(db, () => {
        save?.();
        removeDraft(db, key);
      });
      unwritten.delete(key);
    },
  };
}
