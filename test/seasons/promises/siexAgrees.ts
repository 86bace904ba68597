import { findCrop, isWoody } from '@notebook/domain/crops/crops';
import { groupBy } from '@notebook/domain/values/groupBy';

import { asKnownIn } from '../ledger/closing';
import { printedDay } from '../ledger/days';
import { addUp, factOn, plotsNamed } from '../ledger/plots';
import { recordsIn } from '../ledger/records';
import { dayDescribed, fractionOn } from '../ledger/totals';

export const output = 'siex';

const tonnesAHectare = 29;

/** An id in the file is a row's serial, followed by three digits for its part. */
const serialIn = (id) => Math.floor(id / 1000);

const idOf = (activity) => activity[Object.keys(activity).find((key) => key.startsWith('IdAjena'))];

const firstDayOf = (activity) => activity.FechaInicio ?? activity.FechaGeneracion;

/** The SIEX file has each record on the ledger's parcels, in parts that add up to it. */
export function check({ ledger: whole, campaigns, viewOf }) {
  for (const campaign of campaigns) {
    const ledger = asKnownIn(whole, campaign);
    const { plots, records } = viewOf(campaign).book();
    const { DatosExplotacion, ActividadesExplotacion } = viewOf(campaign).siex();
    const standing = Object.values(ActividadesExplotacion)
      .flat()
      .filter(({ Borrar }) => !Borrar);

    const markOf = (activity) =>
      records.find(({ serial }) => serial === serialIn(idOf(activity)))?.notes;
    const filed = [
      ...groupBy(standing, (activity) => `${markOf(activity)} ${firstDayOf(activity)}`),
    ].map(([key, parts]) => [
      key,
      figuresFiled(parts, { plots, parcels: DatosExplotacion.AltaDGC }),
    ]);
    // SIEX takes no stay until it has an end, and has a fertigation's water with its salts.
    const entered = recordsIn(ledger, campaign)
      .filter(({ lastDay }) => lastDay !== null)
      .filter((record) => !isPlantingOfTrees(ledger, record))
      .filter(({ mark, waterMark }) => mark !== waterMark)
      .map((record) => [`${record.mark} ${printedDay(record.day)}`, figuresOf(ledger, record)]);
    expect(Object.fromEntries(filed)).toEqual(Object.fromEntries(entered));
  }
}

function isPlantingOfTrees(ledger, { type, day, plotNames }) {
  return (
    type === 'work' &&
    plotsNamed(ledger, plotNames).some((plot) => isWoody(factOn(plot, 'crop', day)))
  );
}

function figuresFiled(parts, { plots, parcels }) {
  const areaOf = ({ DGCs }) => addUp(DGCs.map(({ Superficie = 0 }) => Superficie));

  function quantityIn(part) {
    const {
      Cantidad,
      Dosis = 0,
      Unidad,
    } = part.ProductosFito?.[0] ??
    part.AplicacionMaterialFertilizante ??
    part.OtrasActuacionesFito ??
    part;
    return Cantidad ?? Dosis * areaOf(part) * (Unidad === tonnesAHectare ? 1000 : 1);
  }

  const places = parts
    .flatMap(({ DGCs }) => DGCs)
    .map(({ CodigoDGCAjena: id, Superficie: workedHa = 0 }) => {
      const { Cultivo, Superficie, Recinto } = parcels.find((one) => one.CodigoDGCAjena === id);
      const { name } = plots.find(({ serial }) => serial === serialIn(id));
      return [name, { crop: Cultivo, areaHa: Superficie, enclosure: Recinto, workedHa }];
    });

  return {
    day: firstDayOf(parts[0]),
    lastDay: parts[0].FechaFin ?? parts[0].FechaGeneracion,
    areaHa: addUp(parts.map(areaOf)),
    quantity: addUp(parts.map(quantityIn)),
    water: addUp(parts.map(({ Fertirrigacion }) => Fertirrigacion?.Cantidad ?? 0)),
    plots: Object.fromEntries(places),
  };
}

function figuresOf(ledger, record) {
  const { type, day, lastDay = day, amount, areaHa = 0 } = record;
  const quantities = {
    treatment: amount * areaHa,
    fertiliser: 1000 * amount * areaHa,
    irrigation: amount,
    harvest: amount,
    work: amount,
    'non-chemical': amount,
  };

  const places = plotsNamed(ledger, record.plotNames).map((plot) => {
    const fact = (name) => factOn(plot, name, dayDescribed(plot, record));
    const workedHa = expect.closeTo(areaHa * fractionOn(ledger, record, [plot]), 1);
    const crop = findCrop(fact('crop')).siexCode;
    return [plot.name, { crop, areaHa: fact('areaHa'), enclosure: fact('enclosure'), workedHa }];
  });

  return {
    day: printedDay(day),
    lastDay: printedDay(lastDay),
    areaHa: expect.closeTo(areaHa, 6),
    // A fertiliser that was typed as a total goes as a dose of two places, so it is right to the kilo.
    quantity: expect.closeTo(quantities[type] ?? 0, type === 'fertiliser' ? 0 : 6),
    water: expect.closeTo(shareOfWater(ledger, record), 1),
    plots: Object.fromEntries(places),
  };
}

function shareOfWater({ records }, { waterMark, day }) {
  if (!waterMark) return 0;
  const [water, ...salts] = records.filter(
    (part) => part.waterMark === waterMark && part.day === day,
  );
  return water.amount / salts.length;
}
