import Big from 'big.js';

import { findFertiliserMaterial } from '../codes/fertiliserMaterials';
import { findCrop } from '../crops/crops';
import { registerCodeShape, taxIdShape } from '../farms/identifiers';
import {
  type Fertiliser,
  fertiliserUnitFacts,
  isFertigation,
  nutrientForms,
} from '../records/fertiliser';
import type { FertiliserPlan } from '../records/fertiliserPlan';
import { spanishDate } from '../values/day';
import { fertigationOf } from './fertigationBlock';
import type { Activity, Part } from './part';
import { fertiliserKindCodes, fertiliserMethodCodes, nutrientCodes, unitCodes } from './siexCodes';
import { betterKept, firstAndLastDay, fitting, siexNumber, siexText } from './values';

/** SIEX's list of good practices has a code for declaring none. */
const noGoodPractice = 0;

export function fertiliserActivity(record: Fertiliser, part: Part): Activity {
  const kind = part.need(record.kind, 'kind');

  return {
    block: 'Fertilizacion',
    id: part.id,
    fields: {
      ...firstAndLastDay(record),
      DeclaraBuenasPracticas: false,
      BuenasPracticas: [{ TipoBPF: noGoodPractice }],
      MaterialFertilizante: materialOf(record, part),
      AplicacionMaterialFertilizante: {
        AplicacionLodos: findFertiliserMaterial(record.materialClass)?.origin === 'sludge',
        TipoFertilizacion: kind && fertiliserKindCodes[kind],
        MetodoFertilizacion: fertiliserMethodCodes[record.method],
        ...doseOf(record, part),
        AlbaranFactura: fitting(record.deliveryNote, 50),
        EmpresaServicios: fitting(record.contractorNumber, 50),
      },
      Fertirrigacion: isFertigation(record.method) ? fertigationOf(record, part) : undefined,
      DGCs: part.dgcs(record.areaHa),
    },
  };
}

/** As it was typed, or in kilos or litres where two places would spoil it. */
function doseOf({ dose, doseUnit }: Fertiliser, { amount }: Part): object {
  const { isByWeight, kilosOrLitres } = fertiliserUnitFacts[doseUnit];
  const kept = betterKept(
    { value: new Big(dose), digits: 10, unit: unitCodes[doseUnit] },
    {
      value: new Big(dose).times(kilosOrLitres),
      digits: 10,
      unit: unitCodes[isByWeight ? 'kg/ha' : 'l/ha'],
    },
  );
  return { Dosis: amount(kept), Unidad: kept.unit };
}

function materialOf(record: Fertiliser, { need, figure }: Part): object {
  // SIEX takes percentages only, and kilos a cubic metre are ten times the density times those.
  const divisor =
    record.compositionUnit === '%' ? 1 : new Big(need(record.density, 'density') ?? 1).times(10);
  const nutrients = (['n', 'p', 'k', ...nutrientForms] as const).flatMap((name) => {
    const share = record[name];
    return share === null
      ? []
      : {
          TipoMacroN: nutrientCodes[name],
          Porcentaje: figure({ value: new Big(share).div(divisor), digits: 6, places: 3 }),
        };
  });
  const density = siexNumber({ value: record.density ?? '0' });

  return {
    Material: need(record.materialClass, 'materialClass'),
    DetalleMaterial: record.brandCode,
    EmpresaSuministradora: siexText(record.supplier, 150),
    ...supplierCodeOf(record.supplierCode),
    Macronutrientes: nutrients,
    ...(density && { Densidad: density, UnidadesMedida: unitCodes['kg/l'] }),
  };
}

function supplierCodeOf(code: string): object {
  const [rega, taxId] = [registerCodeShape(code), taxIdShape(code)];
  if (typeof rega === 'string') return { REGA: fitting(rega, 14) };
  return typeof taxId === 'string'
    ? { NifEmpresa: fitting(taxId, 14) }
    : { NIMA: fitting(code, 50) };
}

export function fertiliserPlanActivity(record: FertiliserPlan, part: Part): Activity {
  return {
    block: 'PlanAbonado',
    id: part.id,
    fields: {
      NecesidadUFN: part.figure({ value: record.n, digits: 10 }),
      NecesidadUFP2O5: part.figure({ value: record.p, digits: 10 }),
      NecesidadUFK2O: part.figure({ value: record.k, digits: 10 }),
      ObjetivoProduccion: part.amount({ value: record.expectedYieldKgHa, digits: 10 }),
      CultivoPrecedente: part.need(findCrop(record.previousCrop)?.siexCode, 'cropCode'),
      Herramienta: record.madeWithTool && record.worksheet === undefined,
      FechaGeneracion: spanishDate(record.date),
      DGCs: part.dgcs(),
    },
  };
}
