import type { Parts } from '@notebook/domain/records/job';
import type { Bookkeeping } from '@notebook/domain/values/saved';

import { readSubjectsOfUnsentPhotos } from '../../database/queries/unsentPhotos';
import { useFarmQuery } from '../../database/useLiveQuery';

/** For a record's or an incident's mark: it has not been sent until its photos have. */
export function useStateWithPhotos(farmId: string): <Row extends Bookkeeping>(row: Row) => Row {
  const waiting = useFarmQuery(readSubjectsOfUnsentPhotos, farmId);
  return (row) =>
    row.syncState === 'synced' && waiting.has(row.id) ? { ...row, syncState: 'local' } : row;
}

/** The same for each part of a job. */
export function usePartsWithPhotos(
  farmId: string,
): <Row extends Bookkeeping>(parts: Parts<Row>) => Parts<Row> {
  const withPhotos = useStateWithPhotos(farmId);
  return ([first, ...others]) => [withPhotos(first), ...others.map(withPhotos)];
}
