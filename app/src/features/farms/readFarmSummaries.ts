import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { byName } from '@notebook/domain/values/text';
import { and, eq } from 'drizzle-orm';

import { countOpenIncidents } from '../../database/queries/incidents';
import { countUnread } from '../../database/queries/messages';
import { type CropArea, readCropAreas } from '../../database/queries/cropAreas';
import { bodyField } from '../../database/readRows';
import { members } from '../../database/tables/members';
import { farms } from '../../database/tables/rows';
import type { Database } from '../../services/databases';

export type FarmSummary = {
  id: string;
  name: string;
  holderName: string;
  isClient: boolean;
  /** The largest first. */
  crops: CropArea[];
  areaHa: Decimal;
  openIncidents: number;
  unread: { messages: number; alerts: number };
};

/** A fixed number of queries, however many farms an advisor has. */
export function readFarmSummaries(db: Database, userId: string, today: Day): FarmSummary[] {
  const cropAreas = readCropAreas(db, today);
  const openIncidents = countOpenIncidents(db);
  const unread = countUnread(db, userId);

  return db
    .select({
      id: farms.id,
      name: bodyField<string>(farms, 'name'),
      holderName: bodyField<string>(farms, 'holderName'),
      role: members.role,
    })
    .from(farms)
    .leftJoin(members, and(eq(members.farmId, farms.id), eq(members.userId, userId)))
    .where(eq(farms.deleted, false))
    .all()
    .sort(byName)
    .map(({ role, ...farm }) => {
      const crops = cropAreas.get(farm.id) ?? [];
      return {
        ...farm,
        isClient: role === 'advisor',
        crops,
        areaHa: toDecimal(crops.reduce((total, crop) => total + crop.roughAreaHa, 0)),
        openIncidents: openIncidents.get(farm.id) ?? 0,
        unread: unread.get(farm.id) ?? { messages: 0, alerts: 0 },
      };
    });
}
