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
import { fitting, oneDay, siexNumber, siexText } from './values';

export function irrigationActivity(
  record: Irrigation,
  { id, need, parcels, shareOf, dgcs }: Part,
): Activity {
  const system = need(record.system ?? parcels[0]?.planting.irrigationSystem, 'irrigationSystem');

  return {
    block: 'Riego',
    fields: {
      IdAjenaRiego: id,
      ...oneDay(record),
      SistemaRiego: system && irrigationSystemCodes[system],
      Cantidad: siexNumber(shareOf(record.m3)),
      UnidadMedida: unitCodes.m3,
      OrigenAgua: [{ IdOrigenAgua: waterSourceCodes[record.source] }],
      DGCs: dgcs(record.areaHa),
    },
  };
}

export function harvestActivity(record: Harvest, { id, shareOf, dgcs }: Part): Activity {
  const { declarations } = record;

  return {
    block: 'Cosecha',
    fields: {
      IdAjenaCosecha: id,
      CosechaSiega: record.mown ? 0 : 1,
      ...oneDay(record),
      Cantidad: siexNumber(shareOf(record.kg)),
      Unidad: unitCodes.kg,
      DGCs: dgcs(),
      // An eco-scheme claim, which the app never makes for the farmer.
      GestionInsumos: false,
      SemillasSiembra: declarations.includes('for-seed'),
      Plantas: declarations.includes('for-planting'),
      SinCosechado: declarations.includes('left-unharvested'),
      DepositadoSuelo: declarations.includes('left-on-ground'),
    },
  };
}

export function grazingActivity(record: Grazing, { id, need, dgcs, book }: Part): Activity {
  const endDate = need(record.endDate, 'endDate');
  const regaCode = regaCodeOf(record, book.farm);

  return {
    block: 'Pastoreo',
    fields: {
      IdAjenaPastoreo: id,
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

export function workActivity(record: Work, { id, need, dgcs }: Part): Activity {
  return {
    block: 'LaboresCulturales',
    fields: {
      IdAjenaLabor: id,
      ...oneDay(record),
      TipoLabor: need(workTaskCodes[record.task], 'noBlock'),
      DGCs: dgcs(),
    },
  };
}

export function analysisActivity(record: Analysis, { id, dgcs }: Part): Activity {
  return {
    block: 'Analitica',
    fields: {
      IdAjenaAna: id,
      MaterialAnalizado: analysedMaterialCodes[record.material],
      Fecha: spanishDate(record.date),
      Laboratorio: siexText(record.laboratory, 150),
      NumBoletin: fitting(record.reportNumber, 50),
      TiposAnalisis: [{ TipoAnalisis: analysisKindCodes[record.kind] }],
      DGCs: dgcs(),
    },
  };
}
