import { stockOf } from '@notebook/domain/stock/stock';

import {
  aFarm,
  aFertiliser,
  aHarvest,
  aMachine,
  aPerson,
  aPlot,
  aTreatment,
  saved,
} from '../../../../../test/support/builders';
import { aBook } from '../../../../../test/support/checks';
import { tablesOfPdf } from '../../../../../test/support/pdf';
import { anAnalysis } from '../../../../../test/support/recordBuilders';
import { aFertiliserItem, aPurchase } from '../../../../../test/support/stock';
import { lacksOf } from './lacks';
import { packOf } from './pack';
import { writeIndexHtml } from './writeIndexHtml';

const crew = { applicatorId: 'applicator', machineId: 'sprayer' };
const person = aPerson();
const product = aPurchase({ supplier: 'Agro' });
const fertiliser = aPurchase({ supplier: 'Abonos', line: { item: aFertiliserItem() } });
const southAnalysis = anAnalysis({ plotIds: ['south'], reportNumber: 'B-7' });

function aPaper(kind, table, body, fields = {}) {
  const day = body.date ?? '2027-03-01';
  const attachedTo = { table, body };
  return saved({ kind, title: '', day, validUntil: null, attachedTo, files: [{}], ...fields });
}

function packWith({ limit = {}, papers = [], purchases = [product, fertiliser], machine } = {}) {
  const records = [aTreatment(crew), aTreatment({ plotIds: ['south'] }), southAnalysis];
  const plots = [aPlot(), aPlot({ id: 'south', name: 'South' })];
  const book = aBook({ plots, people: [person], machines: [aMachine(machine)], records });
  const stock = stockOf({ purchases, counts: [], records });
  return packOf({ books: [book], trace: null, stock, papers }, limit);
}

const kindsLacking = (pack) => lacksOf(pack).map(({ kind }) => kind);

test('with no papers, each purchase, applicator, sprayer and analysis lacks its own', () => {
  expect(kindsLacking(packWith())).toEqual([
    'invoice',
    'invoice',
    'card',
    'inspection',
    'analysis',
  ]);
});

test('a paper answers for its row, unless it has no file or ran out before the campaign', () => {
  const papers = [
    aPaper('invoice', 'purchases', product),
    aPaper('invoice', 'purchases', fertiliser),
    aPaper('card', 'people', person, { day: '2020-01-01', validUntil: '2026-12-31' }),
    aPaper('analysis', 'records', southAnalysis, { files: [] }),
  ];

  expect(kindsLacking(packWith({ papers }))).toEqual(['card', 'inspection', 'analysis']);
});

test.each([{ handHeld: true }, { boughtOn: '2025-01-01' }])(
  'a sprayer with %j needs no certificate',
  (machine) => {
    expect(kindsLacking(packWith({ machine }))).not.toContain('inspection');
  },
);

test('the invoice of last year’s can, used this year, is in the pack', () => {
  const purchases = [aPurchase({ date: '2026-11-01' })];
  const papers = [aPaper('invoice', 'purchases', purchases[0])];

  expect(packWith({ purchases, papers }).papers).toEqual(papers);
});

test('a pack of some plots has only their products and papers', () => {
  const own = [aPaper('invoice', 'purchases', product), aPaper('card', 'people', person)];
  const others = [
    aPaper('invoice', 'purchases', fertiliser),
    aPaper('analysis', 'records', southAnalysis),
    aPaper('sale', 'farms', aBook().farm),
  ];

  const pack = packWith({ limit: { plotIds: ['north'] }, papers: [...own, ...others] });

  expect(pack.papers).toEqual(own);
  expect(pack.stock.map(({ item }) => item.name)).toEqual(['Sample 25 EC']);
});

test('the index has the check’s findings, and a partial one only those of its plots', () => {
  const [whole, partial] = [{}, { plotIds: ['north'] }].map((limit) => {
    const html = writeIndexHtml(
      packWith({ limit }),
      { documents: [], pages: [], withheld: [] },
      '2027-06-15',
    );
    return tablesOfPdf(html)
      ['Revisión del cuaderno'].map((row) => row.Dónde)
      .join();
  });

  expect(whole).toMatch(/South/);
  expect(partial).toMatch(/North/);
  expect(partial).not.toMatch(/South/);
});

test('the index names a missing report by its number, since one day may have several', () => {
  const html = writeIndexHtml(packWith(), { documents: [], pages: [], withheld: [] }, '2027-06-15');

  expect(tablesOfPdf(html)['Documentos que faltan'].at(-1).De).toMatch(/B-7$/);
});

test('the index names a harvest by its ticket, since one day may have several', () => {
  const records = [aTreatment(), aHarvest({ date: aTreatment().date, deliveryNote: '871' })];
  const books = [aBook({ plots: [aPlot()], records })];
  const pack = packOf({ books, trace: null, stock: [], papers: [] }, {});

  const html = writeIndexHtml(pack, { documents: [], pages: [], withheld: [] }, '2027-06-15');

  const places = tablesOfPdf(html)['Revisión del cuaderno'].map((row) => row.Dónde);
  expect(places.join()).toMatch(/Cosecha.*871/);
});

test('the index names a fertiliser, since a fertigation has several', () => {
  const farm = aFarm({ schemes: ['global-gap'] });
  const books = [aBook({ farm, plots: [aPlot()], records: [aFertiliser({ product: 'Urea' })] })];
  const pack = packOf({ books, trace: null, stock: [], papers: [] }, {});

  const html = writeIndexHtml(pack, { documents: [], pages: [], withheld: [] }, '2027-06-15');

  const places = tablesOfPdf(html)['Revisión del cuaderno'].map((row) => row.Dónde);
  expect(places.join()).toMatch(/Abonado.*Urea/);
});

test('last year’s invoice is filed with the other invoices, by its date', () => {
  const purchases = [aPurchase({ date: '2026-11-01' }), product];
  const invoices = purchases.map((purchase) => aPaper('invoice', 'purchases', purchase));
  const papers = [...invoices, aPaper('card', 'people', person)];

  expect(packWith({ purchases, papers }).papers).toEqual(papers);
});
