import { findCampaign } from '@notebook/domain/farms/calendar';
import { type CampaignBook, campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import type { RowOf, TableName } from '@notebook/domain/rows/tables';
import { byName } from '@notebook/domain/values/text';

import type { Database } from '../../services/databases';
import { withoutStuckChanges } from '../standingRows';
import { readFarmNotebook } from './farms';

/** Reads the farm's every record. Null for a farm or a campaign that is not on this phone. */
export function readCampaignBook(
  db: Database,
  farmId: string,
  campaignId: string,
): CampaignBook | null {
  const notebook = readFarmNotebook(db, farmId);
  const campaign = notebook && findCampaign(notebook.calendar, campaignId);
  if (notebook === null || campaign === null) return null;

  const isClosed = campaign.status === 'closed';
  return campaignBookOf(isClosed ? asItStands(db, notebook) : notebook, campaign);
}

/** Without the changes that the server turned down, so that a closed campaign is alike on every phone. */
function asItStands(db: Database, notebook: FarmNotebook): FarmNotebook {
  const { farm, plots, people, machines, records, recommendations, signatures } = notebook;
  const standing = <Table extends TableName>(table: Table, shown: RowOf<Table>[]) =>
    withoutStuckChanges(db, { table, farmId: farm.id }, shown);

  return {
    ...notebook,
    plots: standing('plots', plots).sort(byName),
    people: standing('people', people).sort(byName),
    machines: standing('machines', machines).sort(byName),
    records: standing('records', records),
    recommendations: standing('recommendations', recommendations),
    signatures: standing('signatures', signatures),
  };
}
