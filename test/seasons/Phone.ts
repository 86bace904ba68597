import { checkTreatment, findingsAdded } from '@notebook/domain/treatments/checkTreatment';
import { bodyOf } from '@notebook/domain/values/saved';

import { createFarm } from '../../app/src/database/createFarm';
import { addPlots, savePlotEdit } from '../../app/src/database/plots/savePlots';
import { noPhotoEdits } from '../../app/src/database/queries/photos';
import { readSurroundings } from '../../app/src/database/queries/surroundings';
import { readRow } from '../../app/src/database/readRows';
import { saveRecord } from '../../app/src/database/saveRecord';
import { saveRow } from '../../app/src/database/saveRow';
import { aFarm, aMachine, aPerson } from '../support/builders';
import { newPlotOf, recordBodyOf } from './bodies';
import { isoDay } from './ledger/days';
import { firstDay, firstPlots } from './ledger/newLedger';

/** The assistant would not let the user go on. */
export class LabelCountError extends Error {}

/** The app's database and saves, with no screens. It takes the ledger's days, plot names and marks. */
export class Phone {
  today = firstDay;
  plotIds = new Map();
  recordIds = new Map();

  constructor(local, startMonth) {
    const clock = { now: () => new Date(`${isoDay(this.today)}T10:00:00Z`) };
    const codes = { province: 37, reaCode: 'ES370000000001', regaCode: 'ES370000000002' };
    this.local = { ...local, clock };
    this.farmId = createFarm(this.local, bodyOf(aFarm(codes)), startMonth);

    this.addPlots(firstPlots, firstDay);
    this.crew = {
      applicatorId: this.addRow('people', bodyOf(aPerson({ ropoNumber: '070000001SU' }))),
      machineId: this.addRow('machines', bodyOf(aMachine({ handHeld: true }))),
    };
    const trap = { name: 'Trampa', pest: 'Mosca', threshold: 5, archived: false };
    this.trapId = this.addRow('traps', { ...trap, plotId: this.plotIds.get('Olivar') });
  }

  addRow(table, body) {
    return saveRow(this.local, table, { farmId: this.farmId, body });
  }

  addPlots(plots, day) {
    const request = { farmId: this.farmId, plots: plots.map(newPlotOf), day: isoDay(day) };
    const { ids } = addPlots(this.local, request);
    for (const [index, { name }] of plots.entries()) this.plotIds.set(name, ids[index]);
  }

  editPlots(plots, edit, { carriesRecords = false } = {}) {
    const plotIds = plots.map(({ name }) => this.plotIds.get(name));
    savePlotEdit(this.local, { farmId: this.farmId, plotIds, edit, carriesRecords });
  }

  rowOf({ mark }) {
    return readRow(this.local.db, 'records', this.recordIds.get(mark));
  }

  /** It edits the record with the same mark, if there is one. */
  saveRecord(record) {
    const saved = this.rowOf(record);
    const plotIds = record.plotNames.map((name) => this.plotIds.get(name));
    const body = recordBodyOf(record, { plotIds, crew: this.crew });
    if (body.type === 'treatment') this.requireWithinLabel({ ...body, id: saved?.id }, saved);

    const edit = { farmId: this.farmId, id: saved?.id, baseRevision: saved?.revision, body };
    this.recordIds.set(record.mark, saveRecord(this.local, { ...edit, photos: noPhotoEdits }));
  }

  /** As in the assistant, an edit answers only for the blocks that it brings about. */
  requireWithinLabel(treatment, saved) {
    const blocksOf = (job) =>
      checkTreatment(job, readSurroundings(this.local.db, this.farmId, job)).blocks;
    const blocks = findingsAdded(saved ? blocksOf(saved) : [], blocksOf(treatment));
    if (blocks.some(({ code }) => code === 'too-many-applications')) throw new LabelCountError();
  }
}
