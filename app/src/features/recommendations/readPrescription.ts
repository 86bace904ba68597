import { campaignOn } from '@notebook/domain/farms/calendar';
import { ownerIdIn } from '@notebook/domain/farms/campaign';
import { signerIn } from '@notebook/domain/recommendations/signerOf';

import { readFollowed } from '../../database/queries/advice';
import { readCalendar } from '../../database/queries/campaigns';
import { readCitedPlots } from '../../database/queries/farms';
import { readMembers } from '../../database/queries/members';
import { readRow } from '../../database/readRows';
import type { Prescription } from '../../reports/prescription';
import type { Database } from '../../services/databases';

export function readPrescription(db: Database, recommendationId: string): Prescription | null {
  const [advice] = readFollowed(db, [recommendationId]);
  const farm = readRow(db, 'farms', advice?.farmId);
  if (advice === undefined || farm === null) return null;

  const campaign = campaignOn(readCalendar(db, farm.id), advice.from);
  const signer = signerIn(advice, ownerIdIn(campaign, readMembers(db, farm.id)));
  return { advice: { ...advice, signer }, farm, plots: readCitedPlots(db, [advice]) };
}
