import Big from 'big.js';

import { plotPartsOf, splitInHundredths } from '../notebook/plotParts';
import { countsFertigationWater, waterVolumeOf } from '../notebook/water';
import type { Fertiliser } from '../records/fertiliser';
import { nutrientsPerHectare } from '../records/nutrients';
import { recordsOfType } from '../records/record';
import { type Decimal, sum } from '../values/decimal';
import type { Part } from './part';
import { irrigationSystemCodes, unitCodes, waterSourceCodes } from './siexCodes';
import { siexVolume } from './values';

/**
 * `Fertirrigacion`, as Anexo V has it: the water's volume, and its own nitric N and P₂O₅. SIEX asks for it
 * beside each salt, so they share the water equally, and the file states it once.
 */
export function fertigationOf(record: Fertiliser, part: Part): object {
  const system = part.need(part.parcels[0]?.planting.irrigationSystem, 'irrigationSystem');
  const figuresOf = countsFertigationWater(part.book.campaign) ? waterFigures : formerFigures;
  return { SistemaRiego: system && irrigationSystemCodes[system], ...figuresOf(record, part) };
}

function waterFigures(record: Fertiliser, part: Part): object {
  const { book, parcels, need, amount, figure, omissions } = part;
  need(record.waterM3Ha ?? record.jobId, 'fertigation');
  // Whether a record goes in must not depend on the others, which a withdrawal does not know.
  if (record.waterM3Ha !== null)
    amount({ ...siexVolume(new Big(waterVolumeOf(record))), digits: 10 });

  const waterings = parcels.flatMap(({ plot }) => {
    const watering = book.ledger.wateringOf(plot, record);
    return watering ? { ...watering, plot } : [];
  });
  const shares = waterings.map(({ record: source, salts, plot }) => {
    const parts = plotPartsOf(source, book.plotsOf(source), splitInHundredths);
    const onPlot = parts.find((one) => one.plot.id === plot.id)?.shareOf(waterVolumeOf(source));
    const alike = salts.map((): Decimal => '1');
    const index = salts.findIndex(({ id }) => id === record.id);
    return splitInHundredths(onPlot ?? '0', alike)[index] ?? '0';
  });
  const water = siexVolume(new Big(sum(shares)));

  const [irrigation] = recordsOfType(
    waterings.map((watering) => watering.record),
    'irrigation',
  );
  const { nitricNitrogen = null, solublePhosphorus = null } = irrigation ?? {};
  if (nitricNitrogen === null || solublePhosphorus === null) omissions.add('waterAnalysis');

  return {
    Cantidad: figure({ ...water, digits: 10 }),
    Unidad: water.unit,
    OrigenAgua: irrigation && [{ IdOrigenAgua: waterSourceCodes[irrigation.source] }],
    DosisN: figure({ value: nitricNitrogen ?? '0', digits: 5 }),
    UnidadDosisN: unitCodes['mg/l'],
    DosisP: figure({ value: solublePhosphorus ?? '0', digits: 5 }),
    UnidadDosisP: unitCodes['mg/l'],
  };
}

/** What a campaign that was closed with them keeps: the water and the salt's nutrients, by the hectare. */
function formerFigures(record: Fertiliser, { need, amount, figure }: Part): object {
  const water = need(record.waterM3Ha, 'fertigation');
  const nitric = need(Number(record.n) === 0 ? record.n : record.nitricNitrogen, 'fertigation');
  const supplied = nitric && nutrientsPerHectare({ ...record, n: nitric });

  return {
    Dosis: water && amount({ value: water, digits: 10 }),
    Unidad: unitCodes['m3/ha'],
    DosisN: supplied && figure({ value: supplied.n, digits: 5 }),
    UnidadDosisN: unitCodes['kg/ha'],
    DosisP: supplied && figure({ value: supplied.p, digits: 5 }),
    UnidadDosisP: unitCodes['kg/ha'],
  };
}
