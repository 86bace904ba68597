import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { rowsOfCsv } from '../support/csv';
import { launch, rowsOn } from '../support/phone/app';
import { fill, see, shownText, tap } from '../support/phone/gestures';
import { launchOnFarm, sharedFileOf } from '../support/phone/journeys';
import { oldPhone } from './oldPhone';

// The phone has no signal here, so all that it shows has come from its own files.

async function openOldFarm(...taps) {
  const phone = await oldPhone();
  await launchOnFarm(phone);
  for (const name of taps) await tap(name);
  return phone;
}

function missingFrom(text, parts) {
  const plainText = text.replace(/\s+/g, ' ');
  return parts.filter((part) => !plainText.includes(part));
}

test('every table has its rows', async () => {
  const phone = await oldPhone();
  const counts = {
    farms: 1,
    plots: 4,
    campaigns: 2,
    people: 2,
    machines: 2,
    records: 23,
    photos: 3,
    incidents: 4,
    traps: 2,
    trap_counts: 4,
    messages: 2,
    read_markers: 2,
    recommendations: 3,
    signatures: 2,
  };

  const found = Object.keys(counts).map((table) => [table, rowsOn(phone, table).length]);

  expect(Object.fromEntries(found)).toEqual(counts);
});

test('the open campaign shows its plots and records, sent or not, and none that was deleted', async () => {
  await openOldFarm();

  const text = shownText();

  expect(
    missingFrom(text, [
      'Soft wheat · 2 ha',
      'Oil olive · 5 ha',
      'Harvest from 12 July',
      'Sample 25 EC · 2 l/ha',
      '560 m³ · 112 m³/ha',
      '600 m³ · 120 m³/ha',
      'Rescue 5 · 1 l/ha',
      'Outside the catalogue',
      'Sample 25 EC · 1.2 l/ha',
      'Sample Copper 50 WP · 0.25 %',
      'Urea 46 · 150 kg/ha',
      '6,000 kg',
    ]),
  ).toEqual([]);
  expect(text).not.toMatch(/Pruning|99.m³/);

  await tap('See all');
  expect(await see('Barley · 1.5 ha')).toBeOnTheScreen();
});

test('the closed campaign shows its records of every type', async () => {
  await openOldFarm('Campaign 2027', 'Campaign 2026');

  expect(
    missingFrom(shownText(), [
      'Campaign 2026 is closed',
      '9,000 kg',
      'Sheep · 40 head',
      '8-24-8 · 300 kg/ha',
      '270 kg of seed',
      'Weeding · 6 h',
      'Pheromones',
      'Grain shed · Sample Fumigant',
      '16,000 kg',
      '1,200 m³ · 240 m³/ha',
      'BBCH 65',
      'Sample 25 EC · 1.5 l/ha + Sample Rust 10 SC · 0.5 l/ha',
      'Tillage · 1.5 h',
      '15-15-15 · 200 kg/ha',
      'Nutrients · Soil',
      '120 N · 60 P₂O₅ · 40 K₂O',
    ]),
  ).toEqual([]);
});

test('a tank mix shows its amounts, crew, signature, confirmed warning and photo', async () => {
  await openOldFarm('Campaign 2027', 'Campaign 2026', /^Sample 25 EC.*Rust/);

  expect(shownText()).toMatch(/Sample 25 EC.*\| 6.l .*21 days.*Sample Rust.*\| 2.l .*35 days/);
  expect(
    missingFrom(shownText(), [
      'Tractor driver',
      'Boom sprayer',
      'Signed by Advisor',
      'Too much wind: Farmer',
    ]),
  ).toEqual([]);
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

test('an edited record’s history has its sent and unsent versions', async () => {
  await openOldFarm(/^560 m³/, 'History of changes');

  expect(shownText()).toMatch(
    /by Farmer.*550.m³ → 560.m³.*by Advisor.*500.m³ → 550.m³.*Created by Farmer/,
  );
});

test('a record that was never edited has its creation for a history', async () => {
  await openOldFarm(/^Urea 46/, 'History of changes');

  expect(shownText()).toMatch(/Created by Farmer.*20 Feb 2027/);
});

test('a treated incident names its treatment', async () => {
  await openOldFarm('Incidents', 'Aphids on the ears');

  expect(shownText()).toMatch(/Treated.*Sample 25 EC · 1.2.l\/ha/);
});

test('recommendations are still open, declined and applied', async () => {
  await openOldFarm('Farm', 'Recommendations');

  expect(shownText()).toMatch(/Copper.*Apply by 21 June.*Rust.*Declined.*Copper.*Applied/);
});

test('a trap has its counts of both years', async () => {
  await openOldFarm('Farm', 'Traps', 'Gate trap');

  expect(shownText()).toMatch(/14 catches.*2 a day.*5 catches.*31 catches/);
});

test('the thread has its messages, and who has read them', async () => {
  await openOldFarm('Messages');

  expect(
    missingFrom(shownText(), ['Olive fly is early', 'sheep are still', 'Read by Advisor']),
  ).toEqual([]);
});

describe('the catalogue file', () => {
  test('checks a new treatment', async () => {
    await openOldFarm('Add record', 'Treatment', 'North', 'Next', 'Sample Rust 10 SC');

    await fill('Dose', '0.6');

    expect(shownText()).toMatch(/Allowed: 0.5\D+1.l\/ha.*1.2.l.*35 days/);
  });

  test('still says what changed since the release before', async () => {
    launch(await oldPhone());

    await tap('Help');
    await tap('What changed for me');

    expect(await see('Safety interval (days): 21 → 28')).toBeOnTheScreen();
  });
});

describe('an export', () => {
  test('as CSV has each treatment’s figures', async () => {
    const phone = await openOldFarm('Export', 'CSV', 'Export and share');

    expect(rowsOfCsv((await sharedFileOf(phone)).content)).toMatchObject([
      { Fecha: '10/03/2027', Especie: 'Olivo de almazara', 'Cantidad total': '10' },
      { Fecha: '12/04/2027', Especie: 'Trigo blando', 'Cantidad total': '2,4' },
      { Fecha: '05/05/2027', Especie: 'Cebada', 'Cantidad total': '1,5' },
      { Fecha: '14/06/2027', Especie: 'Cebada', 'Cantidad total': '3' },
    ]);
  });

  test('of the closed campaign has a CSV for each of the twelve types', async () => {
    const phone = await openOldFarm(
      'Export',
      '2026',
      'CSV',
      'Register',
      /^All/,
      'Export and share',
    );

    const files = Object.values(unzipSync((await sharedFileOf(phone)).content));

    expect(files.filter((file) => strFromU8(file).includes('/2026;'))).toHaveLength(12);
  });

  test('as PDF has the closed campaign’s farm, crew and records', async () => {
    const phone = await openOldFarm('Export', '2026', 'Export and share');
    await sharedFileOf(phone);

    expect(
      missingFrom(phone.printer.printToPdf.mock.lastCall[0], [
        'ES370000000001',
        '370000002SU',
        '010000001AS',
        'Strip',
        'Sample Rust 10 SC',
        'Sample Dressing',
        'Sample Fumigant',
        'County lab',
        '15-15-15',
        'Sample mill',
        'Ovino',
      ]),
    ).toEqual([]);
  });

  test('for SIEX gives records and crops the ids that the first release did', async () => {
    const phone = await openOldFarm('Export', '2026', 'SIEX', 'Export and share');

    const [notebook] = JSON.parse((await sharedFileOf(phone)).content).CUADERNO;

    expect(notebook.ActividadesExplotacion).toMatchObject({
      TratamFito: [
        {
          IdAjenaTratamFito: 15001,
          DGCs: [{ CodigoDGCAjena: 3001 }, { CodigoDGCAjena: 4001 }],
          ProductosFito: [{ Dosis: 1.5 }, { Dosis: 0.5 }],
        },
        // Pheromones hung by hand, which the first release left out.
        { IdAjenaTratamFito: 22001 },
      ],
      Fertilizacion: [
        { IdAjenaFerti: 13001 },
        { IdAjenaFerti: 28001, DGCs: [{ CodigoDGCAjena: 4002, Superficie: 1.5 }] },
      ],
      Riego: [{ IdAjenaRiego: 19001, Cantidad: 1200 }],
      Cosecha: [
        { IdAjenaCosecha: 20001, Cantidad: 16000 },
        { IdAjenaCosecha: 30001, Cantidad: 9000 },
      ],
    });
  });
});
