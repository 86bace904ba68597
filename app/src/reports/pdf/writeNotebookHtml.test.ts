import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import {
  aCampaign,
  aFarm,
  aNotebook,
  aPlanting,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { tablesOfPdf } from '../../../../test/support/pdf';
import { aStage } from '../../../../test/support/recordBuilders';
import { writeNotebookHtml } from './writeNotebookHtml';

const synced = {
  madeAt: '2027-06-15T08:00:00Z',
  lastSyncedAt: '2027-06-15T08:00:00Z',
  unsentCount: 0,
  stuckCount: 0,
};

function htmlOf(rows, { campaign = aCampaign(), ...copy } = {}) {
  return writeNotebookHtml(campaignBookOf(aNotebook(rows), campaign), { ...synced, ...copy });
}

test('changing wheat to barley in 2027 leaves the notebook of 2026 as it was', () => {
  const wheat = aPlot();
  const rotated = {
    ...wheat,
    plantings: [...wheat.plantings, aPlanting({ from: '2027-01-01', crop: 'barley' })],
  };
  const records = [aTreatment({ date: '2026-05-01' })];
  const campaign = aCampaign({ year: 2026 });

  expect(htmlOf({ records, plots: [rotated] }, { campaign })).toBe(
    htmlOf({ records, plots: [wheat] }, { campaign }),
  );
});

test('stage 55 on olives prints the olive’s label, though it was saved with wheat’s', () => {
  const plots = [aPlot({ planting: { crop: 'oil-olive' } })];
  const records = [aStage({ stageCode: '55', stageLabel: 'Media espiga fuera' })];

  expect(htmlOf({ plots, records })).toContain('Racimos formados');
});

test('every page of a long register has the holder, the table’s heads and its own number', () => {
  const pages = htmlOf({ records: Array.from({ length: 100 }, () => aTreatment()) }).split(
    '<section>',
  );

  const withTreatments = pages.filter((page) => page.includes('ES-00000'));

  expect(withTreatments.length).toBeGreaterThan(1);
  for (const page of withTreatments)
    expect(page).toMatch(
      new RegExp(`12345678Z.*2027.*Nº registro.*Página ${pages.indexOf(page)} de`, 's'),
    );
});

test('a user’s text stays text', () => {
  expect(
    htmlOf({ farm: aFarm({ name: '<script>' }), records: [aTreatment({ notes: '<script>' })] }),
  ).not.toContain('<script>');
});

test('says so when the phone has conflicts', () => {
  expect(htmlOf({}, { stuckCount: 2 })).toMatch(/en conflicto[^<]*: 2/);
});

test('has an annex for each of the farm’s schemes, and no other', () => {
  const html = htmlOf({ farm: aFarm({ schemes: ['organic', 'global-gap'] }) });

  expect(
    [/Anexo de producción ecológica/, /Anexo GlobalG.A.P./, /Anexo de producción integrada/].map(
      (title) => title.test(html),
    ),
  ).toEqual([true, true, false]);
});

describe('the treatment register', () => {
  const rowsOf = (fields, title = '3.1 Registro de actuaciones fitosanitarias de la parcela') =>
    tablesOfPdf(htmlOf({ records: [aTreatment(fields)] }))[title];

  test('breaks no long figure or number, even beside a word that must be broken', () => {
    const line = {
      productName: 'X'.repeat(80),
      regNo: 'ES-01234/2027-AE',
      doseValue: '0.0000125',
      totalProduct: '123456.789',
    };

    expect(rowsOf({ areaHa: '1234.5678', line })).toMatchObject([
      {
        Fecha: '01/06/2027',
        'Superficie tratada (ha)': '1234,5678',
        'Nº registro': 'ES-01234/2027-AE',
        Dosis: '0,0000125',
        'Cantidad total': '123456,789',
      },
    ]);
  });

  test('names in Spanish a pest that was picked in English', () => {
    const line = { pest: 'Aphids', pestCode: { list: 'pests', code: 93 } };

    expect(rowsOf({ line })).toMatchObject([{ 'Problema fitosanitario': 'Pulgones' }]);
  });

  test('keeps the register’s own name for a pest', () => {
    const line = { pest: 'Pulgones, Aphididae', pestCode: { list: 'pests', code: 93 } };

    expect(rowsOf({ line })).toMatchObject([{ 'Problema fitosanitario': 'Pulgones, Aphididae' }]);
  });

  test('has the day that a rice field was drained', () => {
    expect(rowsOf({ drainedOn: '2027-05-30' })).toMatchObject([
      { Observaciones: 'Fecha de seca: 30/05/2027' },
    ]);
  });

  test('is followed by the reasons on a farm with no advisor or scheme', () => {
    expect(
      rowsOf({ justification: 'threshold' }, '3.1 Justificación de las actuaciones'),
    ).toMatchObject([{ 'Justificación de la actuación': expect.stringMatching(/umbral/i) }]);
  });
});

test('every pest of a product is printed', () => {
  const records = [
    aTreatment({
      line: { otherTargets: [{ pest: 'Thrips', pestCode: { list: 'pests', code: 189 } }] },
    }),
  ];
  expect(htmlOf({ records })).toContain('aphids; Trips');
});
