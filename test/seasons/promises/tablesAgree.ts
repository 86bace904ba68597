import { cropName } from '@notebook/domain/crops/crops';

import { sigpacRefOf } from '../bodies';
import { asKnownIn } from '../ledger/closing';
import { cycleCounting, liesOnStubble } from '../ledger/cycles';
import { printedDay } from '../ledger/days';
import { addUp, factOn, plotsNamed } from '../ledger/plots';
import { inOrder, recordsIn } from '../ledger/records';
import {
  dayDescribed,
  dayOfItsCrop,
  fractionOn,
  nitrogenInATonne,
  quantityOf,
  recordsOfCycle,
  totalOnAHectare,
  waitingFor,
} from '../ledger/totals';
import { csvRows, pdfRows, squeezed } from '../tableRows';

export const output = 'tables';

/** By type and column: the amounts that a record's plots share. */
const sharedAmounts = {
  treatment: (record) => ({
    'Superficie tratada (ha)': record.areaHa,
    'Cantidad total': quantityOf(record),
  }),
  fertiliser: ({ areaHa }) => ({ 'Sup. (ha)': areaHa }),
  irrigation: ({ areaHa, amount }) => ({
    'Superficie regada (ha)': areaHa,
    'Volumen (m³)': amount,
  }),
  work: ({ amount }) => ({ 'Semilla (kg)': amount }),
  'non-chemical': ({ areaHa, amount }) => ({
    'Superficie tratada (ha)': areaHa,
    Intensidad: amount,
  }),
  harvest: ({ amount }) => ({ 'Cantidad (kg)': amount }),
};

/** By type and column: the other cells of a row for some of a record's plots. */
const otherCells = {
  treatment: ({ product, amount }) => ({ 'Nº registro': product, Dosis: [amount] }),
  fertiliser: ({ amount }) => ({ 'N (kg/ha)': [expect.closeTo(amount * nitrogenInATonne, 2)] }),
  grazing: ({ lastDay }) => ({
    'Fecha de fin': lastDay === null ? squeezed('En curso') : printedDay(lastDay),
  }),

  irrigation(record, plots, ledger) {
    const totals = plots.map((plot) => {
      const ofCycle = recordsOfCycle(ledger, plot, cycleCounting(plot, record), 'irrigation');
      const soFar = ofCycle.filter((other) => inOrder(other, record) <= 0);
      return totalOnAHectare(ledger, soFar).toFixed(3);
    });
    return {
      'Acumulado (m³/ha)': [...new Set(totals)].map((total) => expect.closeTo(Number(total), 2)),
    };
  },

  'fertiliser-plan'(record, plots, ledger) {
    const areas = plots.map((plot) => factOn(plot, 'areaHa', dayDescribed(plot, record)));
    const kilos = plots.map((plot, index) => {
      const dressings = recordsOfCycle(ledger, plot, cycleCounting(plot, record), 'fertiliser');
      return (
        totalOnAHectare(ledger, [...dressings, ...waitingFor(ledger, plot, record)]) * areas[index]
      );
    });
    return { 'N aportado (kg/ha)': [expect.closeTo(addUp(kilos) / addUp(areas), 2)] };
  },
};

/** The PDF has a row for each record, and the CSV one for each of its plots, which add up to it. */
export function check({ ledger: whole, campaigns, viewOf }) {
  for (const campaign of campaigns) {
    const ledger = asKnownIn(whole, campaign);
    const pdf = pdfRows(viewOf(campaign).pdf()).filter((row) => row.Observaciones);
    const csv = csvRows(viewOf(campaign).csv()).filter((row) => row.Fecha);
    const records = recordsIn(ledger, campaign);
    expect([pdf.length, csv.length]).toEqual([
      records.length,
      addUp(records.map(({ plotNames }) => plotNames.length)),
    ]);

    for (const record of records) {
      const isItsRow = (row) =>
        row.Observaciones === String(record.mark) && row.Fecha.startsWith(printedDay(record.day));
      checkRecord(record, { printed: pdf.find(isItsRow), parts: csv.filter(isItsRow) }, ledger);
    }
  }
}

function checkRecord(record, { printed, parts }, ledger) {
  const plots = plotsNamed(ledger, record.plotNames);
  const amounts = Object.entries(sharedAmounts[record.type]?.(record) ?? {});
  const isRange = record.waterMark && record.day < record.lastDay;
  const expected = {
    printed: {
      ...cellsOf(record, plots, ledger),
      ...(isRange && {
        Fecha: squeezed(`${printedDay(record.day)} a ${printedDay(record.lastDay)}`),
      }),
    },
    parts: plots.map((plot) => ({
      ...cellsOf(record, [plot], ledger),
      ...(isRange && { 'Fecha de fin': printedDay(record.lastDay) }),
      Parcela: plot.name,
      'Referencia SIGPAC': sigpacRefOf(factOn(plot, 'enclosure', dayDescribed(plot, record))),
    })),
    sums: amounts.map(([, amount]) => expect.closeTo(amount, 6)),
  };

  expect({
    printed: readLike(expected.printed, printed),
    parts: parts.map((row) => readLike(expected.parts[0], row)),
    sums: amounts.map(([head]) => addUp(parts.flatMap((row) => numbersIn(row[squeezed(head)])))),
  }).toEqual(expected);
}

function cellsOf(record, plots, ledger) {
  const fraction = fractionOn(ledger, record, plots);
  const shares = Object.entries(sharedAmounts[record.type]?.(record) ?? {}).map(
    ([head, amount]) => [head, [expect.closeTo(amount * fraction, 1)]],
  );
  const crops = plots.map((plot) => {
    const crop = record.planned?.crop ?? factOn(plot, 'crop', dayOfItsCrop(plot, record));
    return cropName(crop, 'es') + (liesOnStubble(plot, record) ? ' (rastrojo)' : '');
  });

  return {
    Fecha: printedDay(record.day),
    Especie: squeezed([...new Set(crops)].join()),
    ...Object.fromEntries(shares),
    ...otherCells[record.type]?.(record, plots, ledger),
  };
}

const numbersIn = (cell) =>
  cell.split('/').map((text) => Number(text.replace(/\(parc.*/, '').replace(',', '.')));

/** The cells of a row that a model has, as text or as a list of numbers like the model's. */
function readLike(model, row) {
  return Object.fromEntries(
    Object.entries(model).map(([head, value]) => {
      const cell = row[squeezed(head)];
      return [head, Array.isArray(value) ? numbersIn(cell) : cell];
    }),
  );
}
