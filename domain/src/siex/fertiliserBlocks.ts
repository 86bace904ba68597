import Big from 'big.js';

import { findFertiliserMaterial } from '../codes/fertiliserMaterials';
import { findCrop } from '../crops/crops';
import { registerCodeShape, taxIdShape } from '../farms/identifiers';
import { type Fertiliser, isFertigation, nutrientForms } from '../records/fertiliser';
import type { FertiliserPlan } from '../records/fertiliserPlan';
import { nutrientsPerHectare } from '../records/nutrients';
import { spanishDate } from '../values/day';
import type { Activity, Part } from './part';
import {
  fertiliserKindCodes,
  fertiliserMethodCodes,
  irrigationSystemCodes,
  nutrientCodes,
  unitCodes,
} from './siexCodes';
import { fitting, oneDay, siexNumber, siexText } from './values';

/** SIEX's list of good practices has a code for declaring none. */
const noGoodPractice = 0;

export function fertiliserActivity(record: Fertiliser, part: Part): Activity {
  const kind = part.need(record.kind, 'kind');

  return {
    block: 'Fertilizacion',
    fields: {
      IdAjenaFerti: part.id,
      ...oneDay(record),
      DeclaraBuenasPracticas: false,
      BuenasPracticas: [{ TipoBPF: noGoodPractice }],
      MaterialFertilizante: materialOf(record, part),
      AplicacionMaterialFertilizante: {
        AplicacionLodos: findFertiliserMaterial(record.materialClass)?.origin === 'sludge',
        TipoFertilizacion: kind && fertiliserKindCodes[kind],
        MetodoFertilizacion: fertiliserMethodCodes[record.method],
        Dosis: part.need(siexNumber(record.dose) || null, 'amount'),
        Unidad: unitCodes[record.doseUnit],
        EmpresaServicios: fitting(record.contractorNumber, 50),
      },
      Fertirrigacion: isFertigation(record.method) ? fertigationOf(record, part) : undefined,
      DGCs: part.dgcs(record.areaHa),
    },
  };
}

function materialOf(record: Fertiliser, { need }: Part): object {
  // SIEX takes percentages only, and kilos a cubic metre are ten times the density times those.
  const divisor =
    record.compositionUnit === '%' ? 1 : new Big(need(record.density, 'density') ?? 1).times(10);
  const nutrients = (['n', 'p', 'k', ...nutrientForms] as const).flatMap((name) => {
    const share = record[name];
    return share === null
      ? []
      : { TipoMacroN: nutrientCodes[name], Porcentaje: siexNumber(new Big(share).div(divisor), 3) };
  });

  return {
    Material: need(record.materialClass, 'materialClass'),
    EmpresaSuministradora: siexText(record.supplier, 150),
    ...supplierCodeOf(record.supplierCode),
    Macronutrientes: nutrients,
    ...(record.density && {
      Densidad: siexNumber(record.density),
      UnidadesMedida: unitCodes['kg/l'],
    }),
  };
}

function supplierCodeOf(code: string): object {
  const [rega, taxId] = [registerCodeShape(code), taxIdShape(code)];
  if (code === '') return {};
  if (typeof rega === 'string') return { REGA: rega };
  return typeof taxId === 'string' ? { NifEmpresa: taxId } : { NIMA: fitting(code, 50) };
}

function fertigationOf(record: Fertiliser, { need, parcels }: Part): object {
  const system = need(parcels[0]?.planting.irrigationSystem, 'irrigationSystem');
  const water = need(record.waterM3Ha, 'fertigation');
  const nitric = need(Number(record.n) === 0 ? record.n : record.nitricNitrogen, 'fertigation');
  const supplied = nitric && nutrientsPerHectare({ ...record, n: nitric });

  return {
    SistemaRiego: system && irrigationSystemCodes[system],
    Dosis: water && siexNumber(water),
    Unidad: unitCodes['m3/ha'],
    DosisN: supplied && siexNumber(supplied.n),
    UnidadDosisN: unitCodes['kg/ha'],
    DosisP: supplied && siexNumber(supplied.p),
    UnidadDosisP: unitCodes['kg/ha'],
  };
}

export function fertiliserPlanActivity(record: FertiliserPlan, part: Part): Activity {
  return {
    block: 'PlanAbonado',
    fields: {
      IdAjenaPlan: part.id,
      NecesidadUFN: siexNumber(record.n),
      NecesidadUFP2O5: siexNumber(record.p),
      NecesidadUFK2O: siexNumber(record.k),
      ObjetivoProduccion: siexNumber(record.expectedYieldKgHa),
      CultivoPrecedente: part.need(findCrop(record.previousCrop)?.siexCode, 'cropCode'),
      Herramienta: record.madeWithTool,
      FechaGeneracion: spanishDate(record.date),
      DGCs: part.dgcs(),
    },
  };
}
