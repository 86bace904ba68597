import type { PlotGroup } from '@notebook/domain/farms/plotGroup';
import { byName } from '@notebook/domain/values/text';

import type { Database } from '../../services/databases';
import { readFarmRows } from '../readRows';

export function readPlotGroups(db: Database, farmId: string): PlotGroup[] {
  return readFarmRows(db, 'plot_groups', farmId).sort(byName);
}
