import fc from 'fast-check';

import { readCitedPlots } from '../../../app/src/database/queries/farms';
import { readJob } from '../../../app/src/database/queries/jobs';
import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { saveJob } from '../../../app/src/database/saveJob';
import { onDays, partsFrom } from '../../../app/src/features/records/fertigation/fertigationValues';
import { startFertigation } from '../../../app/src/features/records/fertigation/startFertigation';
import { aSalt } from '../../support/fertigation';
import { allPicked, anyPastDay, anyPick, pastDay, picked, somePicks } from '../choices';
import { closedCampaigns } from '../ledger/campaigns';
import { isoDay } from '../ledger/days';
import { recordsIn, withRecord } from '../ledger/records';
import { nitrogenInATonne } from '../ledger/totals';
import { saving } from '../recordForm';

/** Like every dressing of the ledger, these are manure. Their tonnes a hectare each day. */
const dailyTonnes = [0.25, 0.5];

const salts = dailyTonnes.map((tonnes, index) => ({
  ...aSalt('sheep-manure', String(tonnes * 1000)),
  product: `Salt ${index}`,
  doseUnit: 'kg/ha',
  n: String(nitrogenInATonne / 10),
}));

/**
 * Water and two salts over a few days, often across the start of a campaign or a cycle. It is entered
 * afresh, or by editing or repeating another fertigation.
 */
export const step = {
  weight: 2,
  mostMoves: 3,
  choices: {
    action: fc.constantFrom('enter', 'edit', 'repeat'),
    other: anyPick,
    plots: somePicks,
    when: anyPastDay(200),
    daysBefore: fc.nat(7),
    daysAfter: fc.nat(8),
    dailyM3: fc.integer({ min: 100, max: 400 }),
  },
  move(ledger, { action, other, plots: picks, when, daysBefore, daysAfter, dailyM3 }) {
    const waters = ledger.records.filter(({ mark, waterMark }) => mark === waterMark);
    const source = action === 'enter' ? undefined : picked(waters, other);
    const edited = action === 'edit' ? source : undefined;

    const plots = allPicked(ledger.plots, picks);
    const middle = pastDay(ledger, plots[0], when);
    const dayCount = daysBefore + 1 + daysAfter;
    const waterMark = edited?.mark ?? ledger.lastMark + 1;
    const days = { day: middle - daysBefore, lastDay: middle + daysAfter };
    const fields = {
      ...days,
      type: 'irrigation',
      mark: waterMark,
      waterMark,
      amount: dailyM3 * dayCount,
    };
    const entry = saving(ledger, fields, { plots, coverage: 1 });
    if (entry === null) return null;

    const water = entry.after.records.find(({ mark }) => mark === waterMark);
    const dressings = dailyTonnes.map((tonnes, index) => ({
      ...water,
      type: 'fertiliser',
      mark: waterMark + 1 + index,
      amount: tonnes * dayCount,
    }));
    // The app offers no edit of a job that a closed campaign has days of.
    const holdsEdited = (campaign) => recordsIn({ records: [edited] }, campaign).length > 0;
    if (edited && closedCampaigns(ledger).some(holdsEdited)) return null;

    return {
      ...entry,
      after: dressings.reduce(withRecord, entry.after),
      days: [...entry.days, days.lastDay],
      save: (phone) => saveThroughForm(phone, { water, dailyM3, action, source }),
    };
  },
};

function saveThroughForm(phone, { water, dailyM3, action, source }) {
  const { local, farmId } = phone;
  const typed = {
    ...onDays({ start: isoDay(water.day), end: isoDay(water.lastDay) }),
    plotIds: water.plotNames.map((name) => phone.plotIds.get(name)),
    areaHa: null,
    water: String(dailyM3),
    notes: '',
  };
  const opening = { today: isoDay(phone.today), plotIds: [] };
  const partsAfter = (opened) =>
    partsFrom({ ...opened, ...typed }, readCitedPlots(local.db, [typed]));
  const afresh = partsAfter({
    ...startFertigation(opening),
    source: 'ground',
    saltsPer: 'hectare',
    salts,
  });

  const row = source && phone.rowOf(source);
  if (row) {
    const parts = readJob(local.db, row.id);
    const from = { action, parts, plots: readCitedPlots(local.db, parts) };
    expect(partsAfter(startFertigation({ ...opening, source: from }))).toStrictEqual(afresh);
  }

  const ids = saveJob(local, {
    farmId,
    ...(action === 'edit' && row && { id: row.id, baseRevision: row.revision }),
    parts: afresh.map((part, index) => ({ ...part, notes: String(water.mark + index) })),
    photos: noPhotoEdits,
  });
  for (const [index, id] of ids.entries()) phone.recordIds.set(water.mark + index, id);
}
