import type { PlotBody } from '@notebook/domain/farms/plot';
import { bodyLeftBy } from '@notebook/domain/rows/deletedRows';

import type { Database } from '../../services/databases';
import { readSentVersions } from '../log';
import { readUnsentVersions } from '../versions';

/** The plot as a form that was opened on that revision showed it. Null once that version is gone. */
export function readPlotVersion(
  db: Database,
  plotId: string,
  revision: string | null,
): PlotBody | null {
  const key = { table: 'plots', rowId: plotId } as const;
  const versions = [...readSentVersions(db, key), ...readUnsentVersions(db, key)];
  const opened = versions.find((version) => version.revision === revision);
  return opened ? bodyLeftBy('plots', opened) : null;
}
