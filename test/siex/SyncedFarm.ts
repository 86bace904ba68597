import { bodyOf } from '@notebook/domain/values/saved';

import { savePlotEdit } from '../../app/src/database/plots/savePlots';
import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readOutbox } from '../../app/src/database/queries/outbox';
import { readRow, selectRows } from '../../app/src/database/readRows';
import {
  closeCampaign,
  reopenCampaign,
  saveCampaignDates,
} from '../../app/src/database/saveCampaigns';
import { deleteRow, saveRow } from '../../app/src/database/saveRow';
import { readSiex } from '../../app/src/features/export/readExportState';
import { savePage } from '../../app/src/sync/savePage';
import { aCampaign, aFarm } from '../support/builders';
import { localDataWith } from '../support/localData';

const farmId = 'farm';
export const years = [2026, 2027];

/** A farm on a phone's database, whose every change has reached the server by the time of an export. */
export class SyncedFarm {
  sentRowIds = [];

  constructor(rowsByTable) {
    this.local = localDataWith({
      farms: [aFarm({ reaCode: 'ES370000000001', regaCode: 'ES370700000001', province: 37 })],
      campaigns: years.map((year) => aCampaign({ year })),
      ...rowsByTable,
    });
  }

  /** Adds the row, replaces it, or brings it back. */
  save(table, row) {
    const stored = selectRows(this.local.db, table, { deleted: 'either' }).find(
      ({ id }) => id === row.id,
    );
    saveRow(this.local, table, {
      farmId,
      id: row.id,
      baseRevision: stored?.revision,
      body: bodyOf(row),
    });
  }

  edit(table, id, changes) {
    const row = readRow(this.local.db, table, id);
    if (row) this.save(table, { ...row, ...changes });
  }

  delete(table, id) {
    const row = readRow(this.local.db, table, id);
    if (row) deleteRow(this.local, table, row);
  }

  editPlot(plotId, edit) {
    savePlotEdit(this.local, { farmId, plotIds: [plotId], edit });
  }

  correctPlot(plotId, changes, day = '2027-06-01') {
    this.editPlot(plotId, { kind: 'details', day, changes });
  }

  close(year) {
    closeCampaign(this.local, { farmId, year });
  }

  reopen(year) {
    reopenCampaign(this.local, { farmId, year });
  }

  isClosed(year) {
    return this.campaign(year).status === 'closed';
  }

  endCampaignOn(year, end) {
    const { start, revision } = this.campaign(year);
    saveCampaignDates(this.local, { farmId, baseRevision: revision, body: { year, start, end } });
  }

  campaign(year) {
    return readRow(this.local.db, 'campaigns', `${farmId}-${year}`);
  }

  /** Pulls each unsent change back, as the server would have numbered it. */
  sync() {
    const { sentRowIds, local } = this;
    const entries = readOutbox(local.db, farmId).map(({ position, obstacle, ...change }) => {
      sentRowIds.push(change.rowId);
      const serial = sentRowIds.indexOf(change.rowId) + 1;
      return { ...change, number: sentRowIds.length, serial, authorId: change.editorId };
    });
    savePage(local.db, farmId, { entries, cursor: `${sentRowIds.length}.token` });
  }

  summary(year = 2027) {
    const { db } = this.local;
    return readSiex(db, readCampaignBook(db, farmId, `${farmId}-${year}`));
  }

  exportWithNoSignal(year = 2027) {
    return JSON.parse(this.summary(year).json);
  }

  export(year = 2027) {
    this.sync();
    return this.exportWithNoSignal(year);
  }

  exportAll() {
    return years.map((year) => this.export(year));
  }
}
