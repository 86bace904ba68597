import Big from 'big.js';

import { findCrop, isRice } from '../crops/crops';
import type { Signer } from '../recommendations/signature';
import { perHectare } from '../records/perHectare';
import type { ProductLine } from '../records/productLine';
import type { StoreTreatment } from '../records/storeTreatment';
import { isTreatedToOrder, type TreatedSeed } from '../records/treatedSeed';
import type { Treatment } from '../records/treatment';
import { copiedUseOf } from '../treatments/copiedUse';
import { spanishDate } from '../values/day';
import type { Decimal } from '../values/decimal';
import { foldText } from '../values/text';
import type { Activity, Part } from './part';
import { controlFields, productByQuantity } from './pestControl';
import {
  efficacyCodes,
  productTypeCodes,
  seedTreatmentPlaceCodes,
  siexStageCode,
  unitCodes,
} from './siexCodes';
import { betterKept, fitting, oneDay, siexText } from './values';

export function treatmentActivity(record: Treatment, part: Part): Activity {
  const { startTime, stageCode } = record;
  const signer = part.book.signerOf(record);
  const isOnRice = part.parcels.some(({ planting }) => isRice(planting.crop));
  const drainedOn = isOnRice ? part.need(record.drainedOn, 'drainedOn') : undefined;
  const stage = stageCode === null ? {} : { EstadoFenologico: siexStageCode(stageCode) };

  return {
    block: 'TratamFito',
    id: part.id,
    fields: {
      ...oneDay(record),
      HoraTratamiento: startTime ? `${startTime}:00` : undefined,
      FechaSeca: drainedOn && spanishDate(drainedOn),
      DGCs: part.dgcs(record.areaHa).map((parcel) => ({ ...parcel, ...stage })),
      ProductosFito: record.lines.map((line) => productOf(line, record.areaHa, part)),
      ...controlFields(
        record,
        { place: 'field', lines: record.lines, needsNoMachine: record.lines.every(isHung) },
        part,
      ),
      AsesorValidacion: signer ? validationBy(signer) : undefined,
    },
  };
}

function validationBy({ ropoNumber, signedOn, byOwner }: Signer): object | undefined {
  const number = fitting(ropoNumber, 14);
  if (number === undefined) return undefined;
  return {
    NumROPO: number,
    Fecha: spanishDate(signedOn),
    Validacion: true,
    Observaciones: byOwner
      ? 'Firmado desde la cuenta de la explotación, no desde la de un asesor vinculado.'
      : undefined,
  };
}

function productOf(line: ProductLine, areaHa: Decimal, part: Part): object {
  const source = line.origin.kind === 'outside' ? line.origin.reason : 'catalogue';
  const isEmergency = source === 'emergency-authorisation';
  const regNo = fitting(line.regNo, 10);
  const substance = isEmergency && {
    MateriaActiva: part.need(line.authorisationCode, 'authorisationCode'),
  };

  return {
    TipoProducto: productTypeCodes[source],
    NumRegistro: isEmergency ? regNo : part.need(regNo, 'regNo'),
    // The schema has it beside the product's number, and the Descriptor in a list of its own.
    ...(substance && { ...substance, MateriaActivaFormulado: [substance] }),
    ...amountOf(line, areaHa, part),
  };
}

/** A dose a hectare or a quantity, never a concentration: whichever SIEX's few decimals keep better. */
function amountOf(line: ProductLine, areaHa: Decimal, { need, amount, shareOf }: Part): object {
  const unit =
    line.totalMeasure === 'units' ? need(countedUnitOf(line), 'unit') : line.totalMeasure;
  const dose = { value: perHectare(line.totalProduct, areaHa), places: 3 };
  const quantity = { value: shareOf(line.totalProduct), places: 2 };

  return betterKept(dose, quantity) === dose
    ? { Dosis: amount(dose), Unidad: unit && unitCodes[`${unit}/ha`] }
    : { Cantidad: amount(quantity), Unidad: unit && unitCodes[unit] };
}

function isHung(line: ProductLine): boolean {
  return line.totalMeasure === 'units' && countedUnitOf(line) !== 'tablets';
}

/** SIEX has no plain "units", so the user or the register's own words must say what is counted. */
export function countedUnitOf(line: ProductLine): 'dispensers' | 'traps' | 'tablets' | null {
  if (line.countedUnit) return line.countedUnit;
  const label = copiedUseOf(line)?.label;
  const [word] =
    /difusor|trampa|tableta|pastilla/.exec(
      foldText(`${label?.dose} ${label?.method} ${line.productName}`),
    ) ?? [];
  if (word === undefined) return null;
  if (word === 'difusor') return 'dispensers';
  return word === 'trampa' ? 'traps' : 'tablets';
}

export function treatedSeedActivity(record: TreatedSeed, part: Part): Activity {
  const { need, parcels, shareOf } = part;
  const isToOrder = isTreatedToOrder(record.treatedAt);
  const efficacy = need(record.efficacy, 'efficacy');
  const totalProduct = record.totalProduct && shareOf(record.totalProduct);

  return {
    block: 'UsoSemillaTratada',
    id: part.id,
    fields: {
      Tratamiento: seedTreatmentPlaceCodes[record.treatedAt],
      Fecha: spanishDate(record.date),
      Producto: need(findCrop(parcels[0]?.planting.crop ?? '')?.siexCode, 'cropCode'),
      NumeroLote: isToOrder ? fitting(record.lot, 10) : need(fitting(record.lot, 10), 'lot'),
      Cantidad: part.amount({ value: shareOf(record.seedKg) }),
      ProductosFito: isToOrder ? [productByQuantity({ ...record, totalProduct }, part)] : undefined,
      DGCs: part.dgcs(record.areaHa),
      Eficacia: efficacy && efficacyCodes[efficacy],
      Observaciones: siexText(record.notes, 150),
    },
  };
}

const lastProduceCode = 9999;

export function storeTreatmentActivity(record: StoreTreatment, part: Part): Activity | null {
  if (record.target === 'vehicle') return null;

  const { id, need, amount } = part;
  const code = need(record.targetCode, 'targetCode');
  const shared = {
    FechaActuacion: spanishDate(record.date),
    ProductosFito: [productByQuantity(record, part)],
    ...controlFields(record, { place: record.target, lines: [record] }, part),
  };

  if (record.target === 'produce') {
    need(Number(code) <= lastProduceCode, 'targetCode');
    const kilos = amount({ value: new Big(record.amountTreated).times(1000) });
    return {
      block: 'TratamientosPostCosecha',
      id,
      fields: { ProductoVegetal: code, Cantidad: kilos, ...shared },
    };
  }

  const building = {
    IdEdificacion: code,
    Volumen: amount({ value: record.amountTreated }),
    Unidad: unitCodes.m3,
  };
  return {
    block: 'TratamientosEdifInstalaciones',
    id,
    fields: { Edificaciones: [building], ...shared },
  };
}
