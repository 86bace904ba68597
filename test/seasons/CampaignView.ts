import { checkNotebook } from '@notebook/domain/checks/checkNotebook';

import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readIncidents } from '../../app/src/database/queries/incidents';
import { readTimeline } from '../../app/src/database/queries/timeline';
import { readJudgedCounts } from '../../app/src/database/queries/traps';
import { csvTypesIn } from '../../app/src/features/export/exportFiles';
import { readSiex } from '../../app/src/features/export/readExportState';
import { readCycleInputs, readPlotPage } from '../../app/src/features/plot-page/readPlotPage';
import { readPlotLines } from '../../app/src/features/plots/readPlotLines';
import { readPlotStrip } from '../../app/src/features/plots/readPlotStrip';
import { writeNotebookHtml } from '../../app/src/reports/pdf/writeNotebookHtml';
import { writeCsv } from '../../app/src/reports/writeCsv';
import { isoDay } from './ledger/days';

const copy = { madeAt: '2029-06-15T08:00:00Z', lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

/** What the app shows of one campaign after one step. Each thing is read once, and only if asked for. */
export class CampaignView {
  reads = new Map();

  constructor(phone, campaign) {
    this.phone = phone;
    this.campaign = campaign;
    this.today = isoDay(phone.today);
  }

  once(name, read) {
    if (!this.reads.has(name)) this.reads.set(name, read(this.phone.local.db, this.phone.farmId));
    return this.reads.get(name);
  }

  timeline() {
    const page = { campaign: this.campaign, limit: 1000 };
    return this.once('timeline', (db, farmId) => readTimeline(db, farmId, page));
  }

  plotList() {
    return this.once('plot list', (db, farmId) => readPlotLines(db, farmId, this));
  }

  plotStrip() {
    return this.once('plot strip', (db, farmId) => readPlotStrip(db, farmId, this, []));
  }

  sightings() {
    const { start, end } = this.campaign;
    return this.once('sightings', (db, farmId) => [
      ...readIncidents(db, farmId, this.campaign),
      ...readJudgedCounts(db, this.phone.trapId, { until: end }).filter(
        ({ date }) => date >= start,
      ),
    ]);
  }

  /** With the campaign's own cycles unfolded. */
  plotPage(name) {
    return this.once(`page of ${name}`, (db, farmId) => {
      const place = { plotId: this.phone.plotIds.get(name), campaign: this.campaign };
      const page = readPlotPage(db, farmId, place, this.today);
      const cycles = page.cycles.map((listed) => {
        const unfolded = listed.cycle.end >= this.campaign.start ? listed.cycle : null;
        return { ...listed, inputs: readCycleInputs(db, farmId, place, unfolded) };
      });
      return { ...page, cycles };
    });
  }

  book() {
    return this.once('book', (db, farmId) => readCampaignBook(db, farmId, this.campaign.id));
  }

  findings() {
    return this.once('findings', () => checkNotebook(this.book()));
  }

  pdf() {
    return this.once('pdf', () => writeNotebookHtml(this.book(), copy));
  }

  /** The text of each file that the export offers. */
  csv() {
    return this.once('csv', () =>
      csvTypesIn(this.book()).map((type) => writeCsv(this.book(), type)),
    );
  }

  siex() {
    return this.once('siex', (db) => JSON.parse(readSiex(db, this.book()).json).CUADERNO[0]);
  }
}
