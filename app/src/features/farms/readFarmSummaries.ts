import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';

import { readAwaitedAdvice } from '../../database/queries/awaitedAdvice';
import { type CropArea, readCropAreas } from '../../database/queries/cropAreas';
import { readFarmHeadings } from '../../database/queries/farms';
import { countOpenIncidents } from '../../database/queries/incidents';
import { countUnread } from '../../database/queries/messages';
import type { Database } from '../../services/databases';

export type FarmSummary = {
  id: string;
  name: string;
  holderName: string;
  town: string;
  isClient: boolean;
  /** The largest first. */
  crops: CropArea[];
  areaHa: Decimal;
  openIncidents: number;
  awaitedAdvice: Recommendation[];
  unread: { messages: number; alerts: number };
};

/** A fixed number of queries, however many farms an advisor has. */
export function readFarmSummaries(db: Database, userId: string, today: Day): FarmSummary[] {
  const cropAreas = readCropAreas(db, today);
  const openIncidents = countOpenIncidents(db);
  const awaitedAdvice = readAwaitedAdvice(db, userId);
  const unread = countUnread(db, userId);

  return readFarmHeadings(db, userId).map(({ role, ...farm }) => {
    const crops = cropAreas.get(farm.id) ?? [];
    return {
      ...farm,
      isClient: role === 'advisor',
      crops,
      areaHa: toDecimal(crops.reduce((total, crop) => total + crop.roughAreaHa, 0)),
      openIncidents: openIncidents.get(farm.id) ?? 0,
      awaitedAdvice: awaitedAdvice.get(farm.id) ?? [],
      unread: unread.get(farm.id) ?? { messages: 0, alerts: 0 },
    };
  });
}
