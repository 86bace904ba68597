import type { LogEntry } from '@notebook/domain/api/sync';
import isEqual from 'fast-deep-equal';

import type { OutboxChange } from '../database/tables/outbox';

export function saysTheSame(
  change: OutboxChange,
  current: Pick<LogEntry, 'deleted' | 'body'>,
): boolean {
  return (
    change.deleted === current.deleted && (change.deleted || isEqual(change.body, current.body))
  );
}
