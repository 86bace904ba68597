import type { Plot } from '@notebook/domain/farms/plot';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { drawsLand, outlineIdOf } from '@notebook/domain/outlines/outline';

import type { Database } from '../../services/databases';
import { readRows } from '../readRows';

/** By plot id, for those of the plots that have one. */
export function readOutlines(
  db: Database,
  plots: Pick<Plot, 'id' | 'sigpacRef'>[],
): Map<string, Geometry> {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const outlines = readRows(db, 'outlines', [...plotsById.keys()].map(outlineIdOf));

  return new Map(
    outlines
      .filter((outline) => drawsLand(outline, plotsById.get(outline.plotId) ?? outline))
      .map(({ plotId, geometry }) => [plotId, geometry]),
  );
}
