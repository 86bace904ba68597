import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import {
  aCampaign,
  aFarm,
  aGrazing,
  aNotebook,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { writeNotebookHtml } from './pdf/writeNotebookHtml';
import { writeCsv } from './writeCsv';

const open2026 = aCampaign({ year: 2026 });
const closed2026 = aCampaign({ year: 2026, status: 'closed' });
const open2027 = aCampaign();
const copy = { madeAt: '2027-06-15T08:00:00Z', lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

const farm = aFarm({ reaCode: 'ES370000000001', regaCode: 'ES370700000001', province: 37 });
const plots = [aPlot({ sigpacRef: '37:70:0:0:503:51:1' })];
const stillThere = aGrazing({ serial: 7, date: '2026-11-15', species: 'sheep' });
const leftInJanuary = { ...stillThere, endDate: '2027-01-20' };

const bookOf = (campaign, ...records) =>
  campaignBookOf(aNotebook({ farm, plots, records }), campaign);

/** The farm's history, in which the stay had each of these versions. */
const historyOf = (...stays) =>
  Object.entries({ farms: [farm], plots, records: stays }).flatMap(([table, rows]) =>
    rows.map(({ deleted = false, ...row }) => ({ table, row, deleted })),
  );
const deleted = (stay) => ({ ...stay, deleted: true });

/** Each as its id, its days, and whether it is withdrawn. */
function siexStays(book, ...versions) {
  const [file] = JSON.parse(buildSiex(book, historyOf(...versions)).json).CUADERNO;
  return (file.ActividadesExplotacion.Pastoreo ?? []).map((stay) =>
    [stay.IdAjenaPastoreo, stay.FechaInicio, stay.FechaFin, stay.Borrar ? 'Borrar' : '']
      .join(' ')
      .trim(),
  );
}

test.each([
  [2026, closed2026, /15\/11\/2026.*31\/12\/2026.*Ovino/],
  [2027, open2027, /01\/01\/2027.*20\/01\/2027.*Ovino/],
])('the PDF and CSV of %i print that year’s days of the stay', (_year, campaign, days) => {
  const book = bookOf(campaign, leftInJanuary);

  expect(writeCsv(book, 'grazing')).toMatch(days);
  expect(writeNotebookHtml(book, copy).split('9.1 Pastoreo').at(-1)).toMatch(days);
});

test('the closed year’s files do not change when the animals leave', () => {
  function filesOf(stay, versions) {
    const book = bookOf(closed2026, stay);
    return [
      writeNotebookHtml(book, copy),
      writeCsv(book, 'grazing'),
      buildSiex(book, historyOf(...versions)),
    ];
  }

  expect(filesOf(leftInJanuary, [stillThere, leftInJanuary])).toEqual(
    filesOf(stillThere, [stillThere]),
  );
});

test('a treatment among the animals is a breach of its own year only', () => {
  const breachesIn = (campaign) =>
    checkNotebook(bookOf(campaign, stillThere, aTreatment({ date: '2027-01-10' }))).filter(
      ({ kind }) => kind === 'interval',
    );

  expect(breachesIn(open2026)).toEqual([]);
  expect(breachesIn(open2027)).toMatchObject([{ finding: { code: 'treated-while-grazing' } }]);
});

test('going in too early is a breach only of the year in which they went in', () => {
  const treatment = aTreatment({ date: '2026-11-10', line: { grazingDays: 60 } });
  const breachesIn = (campaign) =>
    checkNotebook(bookOf(campaign, stillThere, treatment)).filter(
      ({ kind }) => kind === 'interval',
    );

  expect(breachesIn(open2026)).toMatchObject([{ finding: { code: 'grazing-too-early' } }]);
  expect(breachesIn(open2027)).toEqual([]);
});

describe('in SIEX', () => {
  test('each year’s part has an id of its own', () => {
    const longStay = { ...stillThere, endDate: '2028-02-01' };
    const campaigns = [closed2026, open2027, aCampaign({ year: 2028 })];

    expect(campaigns.flatMap((campaign) => siexStays(bookOf(campaign, longStay)))).toEqual([
      '7001 15/11/2026 31/12/2026',
      '7601 01/01/2027 31/12/2027',
      '7651 01/01/2028 01/02/2028',
    ]);
  });

  test('the new year’s file does not withdraw the old year’s part', () => {
    const former = [stillThere, { ...leftInJanuary, date: '2027-01-05' }];

    expect(siexStays(bookOf(open2027, leftInJanuary), ...former, leftInJanuary)).toEqual([
      '7601 01/01/2027 20/01/2027',
    ]);
  });

  test('a stay that is corrected to end in December is withdrawn from the new year', () => {
    const corrected = { ...stillThere, endDate: '2026-12-20' };

    expect(siexStays(bookOf(open2027, corrected), leftInJanuary, corrected)).toEqual([
      '7601 01/01/2027 20/01/2027 Borrar',
    ]);
  });

  test('a deleted stay is withdrawn from both years', () => {
    expect(
      [open2026, open2027].flatMap((year) =>
        siexStays(bookOf(year), leftInJanuary, deleted(leftInJanuary)),
      ),
    ).toEqual(['7001 15/11/2026 31/12/2026 Borrar', '7601 01/01/2027 20/01/2027 Borrar']);
  });

  test('a later closed year says nothing of a stay that once had no end', () => {
    const closed2028 = aCampaign({ year: 2028, status: 'closed' });

    expect(siexStays(bookOf(closed2028, leftInJanuary), stillThere, leftInJanuary)).toEqual([]);
  });

  test('a closed year says nothing of a record that left it, and is deleted later', () => {
    const versions = [
      { ...stillThere, endDate: '2026-12-01' },
      { ...leftInJanuary, date: '2027-01-05' },
    ];

    expect(siexStays(bookOf(closed2026), ...versions, deleted(versions[1]))).toEqual([]);
  });
});
