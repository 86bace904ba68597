import { type } from 'arktype';

import { memberShape } from '../farms/member';
import { shapesFingerprint, withDefaults } from '../rows/defaults';
import { tableNames } from '../rows/tables';
import { instantShape } from '../values/day';
import { idShape } from '../values/id';
import { userShape } from './account';
import { teamPlaceShape, teamRequestShape } from './teams';

export const mostChangesPerPush = 500;
export const mostBytesPerPush = 4_000_000;

/** A log entry's number and its random token, as `12.k3J9x`. Only the server reads into it. */
export const cursorShape = type('0 < string <= 60');

/** One save. The body is checked apart, so that a bad one is refused alone and not with its batch. */
const changeShape = type({
  revision: idShape,
  /** The revision that the form was opened on, or null for a new row. */
  baseRevision: idShape.or('null'),
  table: type.enumerated(...tableNames),
  rowId: idShape,
  /** The whole row. A deletion keeps the last body. */
  body: 'object',
  deleted: 'boolean',
  updatedAt: instantShape,
  /** Sent for a row that has one, so that it keeps it when replayed after a restore. */
  serial: '(1 <= number.integer <= 9999999) | null = null',
  /** The server has applied this very change before, and a restore may have lost it. */
  'replayed?': 'boolean',
  /** Who first made a replayed change, if not its sender. */
  'editorId?': idShape,
});
export type Change = typeof changeShape.infer;

/** A change that the server applied. */
const logEntryShape = changeShape.omit('replayed').merge({
  number: 'number.integer',
  serial: 'number.integer',
  /** Who made this change. */
  editorId: 'string',
  /** Who created the row. */
  authorId: 'string',
  /** Who sent it again after a restore, if not its editor. `editorId` then rests on their word. */
  'restoredBy?': 'string',
});
export type LogEntry = typeof logEntryShape.infer;

/** A server that is older than the app sends bodies that lack its newest fields. */
function fillEntry(entry: LogEntry): LogEntry {
  return { ...entry, body: withDefaults(entry.table, entry.body) };
}

const listedFarmShape = type({
  id: idShape,
  cursor: cursorShape,
  members: memberShape.array(),
  /** True for the owner after a restore, which may have brought back an unlinked advisor. */
  advisorsNeedReview: 'boolean',
  /** While that review is due: the advisors whose links come from the backup, and no later invite. */
  'restoredAdvisorIds?': 'string[]',
  /** The SHA-256 of each photo file that the server lacks. A phone sends those that it holds. */
  missingPhotos: 'string[]',
});
export type ListedFarm = typeof listedFarmShape.infer;

/** `GET /farms` */
export const farmListShape = type({
  farms: listedFarmShape.array(),
  /** The newest catalogue release, so that learning of one costs no request of its own. */
  catalogueVersion: 'string | null',
  /** The profile, which another phone may have changed. */
  'user?': userShape,
  'teamRequests?': teamRequestShape.array(),
  /** The head's comes first. */
  'teamPlaces?': teamPlaceShape.array(),
});
export type FarmList = typeof farmListShape.infer;

/** `POST /farms/:id/changes`. A first push that holds the farm's own row creates the farm. */
export const pushRequestShape = type({
  cursor: cursorShape.or('null'),
  changes: changeShape.array().atMostLength(mostChangesPerPush),
});
export type PushRequest = typeof pushRequestShape.infer;

/** The phone gives "too-large" itself, to a change that a proxy turned away. */
const refusalReasons = [
  'campaign-closed',
  'invalid',
  'not-allowed',
  'over-quota',
  'too-large',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

const changeResultShape = type.or(
  { revision: 'string', outcome: "'applied'" },
  { revision: 'string', outcome: "'conflict'", current: logEntryShape.pipe(fillEntry).or('null') },
  {
    revision: 'string',
    outcome: "'refused'",
    reason: type.enumerated(...refusalReasons),
    detail: 'string',
  },
);
export type ChangeResult = typeof changeResultShape.infer;

export const pushReplyShape = type({ results: changeResultShape.array() });
export type PushReply = typeof pushReplyShape.infer;

/** `GET /farms/:id/changes?after=CURSOR` */
export const logPageShape = type({
  entries: logEntryShape.array(),
  cursor: cursorShape,
  more: 'boolean',
  /** The cursor was a guest's, who is now sent all. The page is the log's first: drop the old copy. */
  'startsOver?': 'boolean',
  /** The fingerprint of the server's shapes. If it is the app's, a first sync is spared the filling. */
  'shapes?': 'string',
});
export type LogPage = typeof logPageShape.infer;

export function fillPage(page: LogPage): LogPage {
  return page.shapes === shapesFingerprint
    ? page
    : { ...page, entries: page.entries.map(fillEntry) };
}
