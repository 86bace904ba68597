import type { Plot } from '@notebook/domain/farms/plot';
import { drawsLand } from '@notebook/domain/outlines/outline';
import type { Day } from '@notebook/domain/values/day';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { outlines } from '../tables/rows';
import { readActivePlots } from './farms';

/** The plots in use that have no outline. No geometry is parsed, so a long list can ask. */
export function readPlotsToOutline(db: Database, farmId: string, day: Day): Plot[] {
  const drawn = db
    .select({ plotId: bodyField(outlines, 'plotId'), sigpacRef: bodyField(outlines, 'sigpacRef') })
    .from(outlines)
    .where(and(eq(outlines.farmId, farmId), eq(outlines.deleted, false)))
    .all();
  const byPlotId = new Map(drawn.map((outline) => [outline.plotId, outline]));

  return readActivePlots(db, farmId, day).filter((plot) => {
    const outline = byPlotId.get(plot.id);
    return outline === undefined || !drawsLand(outline, plot);
  });
}
