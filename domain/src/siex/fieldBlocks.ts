import Big from 'big.js';

import type { Analysis } from '../records/analysis';
import { type Grazing, regaCodeOf } from '../records/grazing';
import type { Harvest } from '../records/harvest';
import type { Irrigation } from '../records/irrigation';
import type { Work } from '../records/work';
import { spanishDate } from '../values/day';
import type { Activity, Part } from './part';
import {
  analysedMaterialCodes,
  analysisKindCodes,
  grazingSpeciesCodes,
  irrigationSystemCodes,
  unitCodes,
  waterSourceCodes,
  workTaskCodes,
} from './siexCodes';
import { sowingActivity } from './sowingBlock';
import { firstAndLastDay, fitting, oneDay, siexNumber, siexText, siexVolume } from './values';

export function irrigationActivity(
  record: Irrigation,
  { id, need, amount, parcels, shareOf, dgcs }: Part,
): Activity {
  const system = need(record.system ?? parcels[0]?.planting.irrigationSystem, 'irrigationSystem');
  const water = siexVolume(new Big(shareOf(record.m3)));

  return {
    block: 'Riego',
    id,
    fields: {
      ...firstAndLastDay(record),
      SistemaRiego: system && irrigationSystemCodes[system],
      Cantidad: amount(water),
      UnidadMedida: water.unit,
      OrigenAgua: [{ IdOrigenAgua: waterSourceCodes[record.source] }],
      DGCs: dgcs(record.areaHa),
    },
  };
}

export function harvestActivity(record: Harvest, part: Part): Activity {
  const { declarations } = record;

  return {
    block: 'Cosecha',
    id: part.id,
    fields: {
      CosechaSiega: record.mown ? 0 : 1,
      ...oneDay(record),
      ...weightOf(record, part),
      DGCs: part.dgcs(),
      // An eco-scheme claim, which the app never makes for the farmer.
      GestionInsumos: false,
      SemillasSiembra: declarations.includes('for-seed'),
      Plantas: declarations.includes('for-planting'),
      SinCosechado: declarations.includes('left-unharvested'),
      DepositadoSuelo: declarations.includes('left-on-ground'),
    },
  };
}

/** In kilos, or in tonnes where those have too many digits. */
export function weightOf({ kg }: Harvest, { shareOf, amount }: Part): object {
  const kilos = new Big(shareOf(kg));
  const weight =
    siexNumber({ value: kilos }) === undefined
      ? { value: kilos.div(1000), unit: unitCodes.t }
      : { value: kilos, unit: unitCodes.kg };
  return { Cantidad: amount(weight), Unidad: weight.unit };
}

export function grazingActivity(record: Grazing, { id, need, dgcs, book }: Part): Activity {
  const endDate = need(record.endDate, 'endDate');
  const regaCode = regaCodeOf(record, book.farm);

  return {
    block: 'Pastoreo',
    id,
    fields: {
      FechaInicio: spanishDate(record.date),
      FechaFin: endDate && spanishDate(endDate),
      AnimalesPropios: record.ownAnimals,
      AnimalesTerceros: !record.ownAnimals,
      Animales: [
        {
          REGA: need(regaCode, 'regaCode'),
          Numero: record.headCount,
          Especie: grazingSpeciesCodes[record.species],
        },
      ],
      DGCs: dgcs(),
    },
  };
}

export function workActivity(record: Work, part: Part): Activity {
  if (record.task === 'sowing') return sowingActivity(record, part);

  const { id, need, dgcs } = part;
  return {
    block: 'LaboresCulturales',
    id,
    fields: {
      ...oneDay(record),
      TipoLabor: need(workTaskCodes[record.task], 'noBlock'),
      DGCs: dgcs(),
    },
  };
}

export function analysisActivity(record: Analysis, { id, dgcs }: Part): Activity {
  return {
    block: 'Analitica',
    id,
    fields: {
      MaterialAnalizado: analysedMaterialCodes[record.material],
      Fecha: spanishDate(record.date),
      Laboratorio: siexText(record.laboratory, 150),
      NumBoletin: fitting(record.reportNumber, 50),
      TiposAnalisis: [{ TipoAnalisis: analysisKindCodes[record.kind] }],
      DGCs: dgcs(),
    },
  };
}
