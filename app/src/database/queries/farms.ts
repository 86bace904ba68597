import type { Campaign } from '@notebook/domain/farms/campaign';
import type { Farm } from '@notebook/domain/farms/farm';
import type { Machine } from '@notebook/domain/farms/machine';
import type { Member } from '@notebook/domain/farms/member';
import type { Person } from '@notebook/domain/farms/person';
import type { Plot } from '@notebook/domain/farms/plot';
import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import { byName } from '@notebook/domain/values/text';
import { eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { isAmong } from '../isAmong';
import { readFarmRows, readRow, selectRows } from '../readRows';
import { members } from '../tables/members';
import { plots } from '../tables/rows';

export function readFarms(db: Database): Farm[] {
  return selectRows(db, 'farms').sort(byName);
}

/** Archived ones too. */
export function readPlots(db: Database, farmId: string): Plot[] {
  return readFarmRows(db, 'plots', farmId).sort(byName);
}

export function readCitedPlots(db: Database, citing: { plotIds: string[] }[]): Plot[] {
  const ids = new Set(citing.flatMap(({ plotIds }) => plotIds));
  return selectRows(db, 'plots', { where: isAmong(plots.id, [...ids]) }).sort(byName);
}

export function readActivePlots(db: Database, farmId: string): Plot[] {
  return readPlots(db, farmId).filter((plot) => !plot.archived);
}

/** Newest first. */
export function readCampaigns(db: Database, farmId: string): Campaign[] {
  return readFarmRows(db, 'campaigns', farmId).sort((one, other) => other.year - one.year);
}

export function readPeople(db: Database, farmId: string): Person[] {
  return readFarmRows(db, 'people', farmId).sort(byName);
}

export function readMachines(db: Database, farmId: string): Machine[] {
  return readFarmRows(db, 'machines', farmId).sort(byName);
}

export function readMembers(db: Database, farmId: string): Member[] {
  return db.select().from(members).where(eq(members.farmId, farmId)).all();
}

/** Every record that the farm has, so it is for checks and exports and never for a screen's reads. */
export function readFarmNotebook(db: Database, farmId: string): FarmNotebook | null {
  const farm = readRow(db, 'farms', farmId);
  if (farm === null) return null;

  return {
    farm,
    members: readMembers(db, farmId),
    campaigns: readCampaigns(db, farmId),
    plots: readPlots(db, farmId),
    people: readPeople(db, farmId),
    machines: readMachines(db, farmId),
    records: readFarmRows(db, 'records', farmId),
    recommendations: readFarmRows(db, 'recommendations', farmId),
    signatures: readFarmRows(db, 'signatures', farmId),
  };
}

export function hasAnyPlot(db: Database, farmId: string): boolean {
  return selectRows(db, 'plots', { where: eq(plots.farmId, farmId), limit: 1 }).length > 0;
}
