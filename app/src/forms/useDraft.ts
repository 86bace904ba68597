import type { FieldRecord } from '@notebook/domain/records/record';
import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useLocalData } from '../database/localData';
import { leadingPartOf } from '../database/openParts';
import { type DraftSubject, nameOfSubject, type StoredDraft } from '../database/queries/drafts';
import { readJob } from '../database/queries/jobs';
import { readRow } from '../database/readRows';
import { useLiveQuery, useRow } from '../database/useLiveQuery';
import type { Wanting } from '../routes';
import type { Database } from '../services/databases';
import { useToday } from '../services/useToday';
import { type ChosenRows, readGoneRows, rowsChosenIn } from './chosenRows';
import {
  type DraftState,
  type LinkedValues,
  restoreDraft,
  type SlightValues,
  startDraft,
  workIn,
} from './draftState';
import { useDraftStore } from './useDraftStore';

export type DraftOptions<Values> = SlightValues<keyof NoInfer<Values> & string> &
  LinkedValues<keyof NoInfer<Values> & string> & {
    /** Names the draft where it is offered back. */
    title: string;
    farmId: string | null;
    subject: DraftSubject;
    /** From the row as it now stands, since "Start again" saves these over its present revision. */
    initial: Values;
    /** In place of `initial` under a restored draft, whose own values say what part of the row it edits. */
    initialFor?(restored: NoInfer<Values>): NoInfer<Values>;
    /** The position to open on, wherever an earlier visit was left. */
    openOn?(values: NoInfer<Values>): Partial<NoInfer<Values>>;
    /** Turns the values that an earlier release stored into today's. */
    upgrade?(db: Database, stored: object): object;
  };

export type Draft<Values> = Omit<DraftState<Values>, 'baseValues'> & {
  title: string;
  subject: DraftSubject;
  /** The row's revision as it now stands, which may be later than `baseRevision`. */
  revision: string | null;
  /** What the form cannot be saved without, and is no longer there. */
  gone: 'farm' | 'row' | ChosenRows | null;
  /** It holds more of the user's work than a new entry's first choices. */
  isTyped: boolean;
  /** An unfinished entry of the same kind, which this one did not take over. */
  earlier: StoredDraft | null;
  update(changes: Partial<Values>): void;
  /** Also after `finish`, for a form that stays on screen. */
  startAgain(): void;
  /** Saves and drops the draft in one transaction, so that a kill cannot leave both or neither. */
  finish(save?: () => void): void;
  isFinished(): boolean;
};

/** `latestValues` is for a change that comes after a wait, when `values` may be old. */
export type LiveDraft<Values> = Draft<Values> & { latestValues(): Values };

type DraftParameters = { draftKey?: string };

/** The route that opens this very draft, where it was left. */
export function routeToDraft({ key, route }: StoredDraft): [string, DraftParameters & Wanting] {
  return [route.name, { ...route.params, draftKey: key, wanted: undefined }];
}

/** A form's values, written to the database as they change, under what they edit. */
export function useDraft<Values extends object>(options: DraftOptions<Values>): LiveDraft<Values> {
  const { title, farmId, initial, position } = options;
  const { subject, revision } = useLiveQuery(readSubject, options.subject);
  const firstChoices = subject.id === undefined ? options.firstChoices : undefined;
  const store = useDraftStore();
  const { db, randomId } = useLocalData();
  const today = useToday();
  const { name, params } = useRoute();
  const fresh = startDraft({ values: initial, revision });

  const [{ key, restored, earlier }] = useState(() => {
    const { draftKey }: DraftParameters = params ?? {};
    const left = store.read(farmId);
    const last = left.findLast((draft) => draft.subject === nameOfSubject(subject));
    const own = left.find((draft) => draft.key === draftKey) ?? (firstChoices ? null : last);
    return { key: own?.key ?? randomId(), restored: own, earlier: own ? null : last };
  });
  const [state, setState] = useState(() => {
    const opened = restored ? reopen(db, restored, revision, options) : fresh;
    return { ...opened, values: { ...opened.values, ...options.openOn?.(opened.values) } };
  });
  // One tap may update twice before the next render.
  const latest = useRef(state);
  const isFinished = useRef(false);
  const [isLeaving, setLeaving] = useState(false);
  const gone = useGone(options, state, revision);

  function keep(next: DraftState<Values>): void {
    latest.current = next;
    setState(next);

    const { origin, ...contents } = next;
    const work = workIn(next, { position, firstChoices });
    const place = { key, farmId, subject: nameOfSubject(subject), route: { name, params } };
    const keptUntil = work === 'typed' ? null : today;
    store.keep(key, work === 'none' ? null : { ...place, ...contents, title, keptUntil });
  }

  return {
    ...state,
    title,
    subject,
    revision,
    // A form that has just deleted its own row is still in sight as it slides away.
    gone: isLeaving ? null : gone,
    isTyped: workIn(state, { position, firstChoices }) === 'typed',
    earlier: earlier ?? null,
    isFinished: () => isFinished.current,
    latestValues: () => latest.current.values,
    update(changes) {
      // A photo may finish compressing after Save, and must not bring the draft back.
      if (isFinished.current) return;
      keep({ ...latest.current, values: { ...latest.current.values, ...changes } });
    },
    startAgain() {
      isFinished.current = false;
      setLeaving(false);
      keep(fresh);
    },
    finish(save) {
      store.finish(key, save);
      isFinished.current = true;
      setLeaving(true);
    },
  };
}

function reopen<Values extends object>(
  db: Database,
  draft: StoredDraft,
  revision: string | null,
  options: DraftOptions<Values>,
): DraftState<Values> {
  const stored = options.upgrade?.(db, draft.values) ?? draft.values;
  const values = options.initialFor?.({ ...options.initial, ...stored }) ?? options.initial;
  return restoreDraft({ ...draft, values: stored }, { values, revision }, options);
}

/** A job's first open part stands for it, through whichever part its form was reached. */
function readSubject(
  db: Database,
  subject: DraftSubject,
): Pick<Draft<object>, 'subject' | 'revision'> {
  if (subject.id === undefined) return { subject, revision: null };
  const row =
    subject.table === 'records'
      ? readLeadingPart(db, subject.id)
      : readRow(db, subject.table, subject.id);
  return { subject: { ...subject, id: row?.id ?? subject.id }, revision: row?.revision ?? null };
}

function readLeadingPart(db: Database, recordId: string): FieldRecord | undefined {
  const parts = readJob(db, recordId);
  // The form of an ordinary record can save only the one that it was opened on.
  if (parts.length < 2) return parts.find(({ id }) => id === recordId);
  return leadingPartOf(db, parts);
}

function useGone<Values extends object>(
  { farmId, subject, initial }: DraftOptions<Values>,
  { values, baseRevision }: DraftState<Values>,
  revision: string | null,
): Draft<Values>['gone'] {
  const farm = useRow('farms', farmId);
  const chosen = rowsChosenIn(values, revision === null ? {} : initial);
  const [goneRows = null] = useLiveQuery(readGoneRows, chosen);
  const needsRow = subject.mayLackRow ? baseRevision !== null : subject.id !== undefined;

  if (farmId !== null && farm === null) return 'farm';
  return needsRow && revision === null ? 'row' : goneRows;
}
