import Big from 'big.js';

import { findCrop, isRice } from '../crops/crops';
import type { Signer } from '../recommendations/signature';
import type { NonChemical } from '../records/nonChemical';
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
  nonChemicalMeasureCodes,
  productTypeCodes,
  seedTreatmentPlaceCodes,
  siexStageCode,
  unitCodes,
} from './siexCodes';
import { fitting, oneDay, siexNumber, siexText } from './values';

export function treatmentActivity(record: Treatment, part: Part): Activity {
  const { startTime, stageCode } = record;
  const signer = part.book.signerOf(record);
  const drainedOn = isRice(record.crop) ? part.need(record.drainedOn, 'drainedOn') : undefined;
  const stage = stageCode === null ? {} : { EstadoFenologico: siexStageCode(stageCode) };

  return {
    block: 'TratamFito',
    fields: {
      IdAjenaTratamFito: part.id,
      ...oneDay(record),
      HoraTratamiento: startTime ? `${startTime}:00` : undefined,
      FechaSeca: drainedOn && spanishDate(drainedOn),
      DGCs: part.dgcs(record.areaHa).map((parcel) => ({ ...parcel, ...stage })),
      ProductosFito: record.lines.map((line) => productOf(line, record.areaHa, part)),
      ...controlFields(record, record.lines, part),
      AsesorValidacion: signer?.ropoNumber ? validationBy(signer) : undefined,
    },
  };
}

function validationBy({ ropoNumber, signedOn, byOwner }: Signer): object {
  return {
    NumROPO: ropoNumber,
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

  return {
    TipoProducto: productTypeCodes[source],
    NumRegistro: isEmergency ? regNo : part.need(regNo, 'regNo'),
    MateriaActiva: isEmergency ? part.need(line.authorisationCode, 'authorisationCode') : undefined,
    ...amountOf(line, areaHa, part),
  };
}

/** A dose a hectare or a quantity, never a concentration: whichever SIEX's few decimals keep better. */
function amountOf(line: ProductLine, areaHa: Decimal, { need, shareOf }: Part): object {
  const unit =
    line.totalMeasure === 'units' ? need(countedUnitOf(line), 'unit') : line.totalMeasure;
  const dose = perHectare(line.totalProduct, areaHa);
  const quantity = shareOf(line.totalProduct);
  const errorOf = (value: Decimal, places: number) =>
    Math.abs(siexNumber(value, places) / Number(value) - 1);

  return errorOf(quantity, 2) < errorOf(dose, 3)
    ? { Cantidad: siexNumber(quantity), Unidad: unit && unitCodes[unit] }
    : {
        Dosis: need(siexNumber(dose, 3) || null, 'amount'),
        Unidad: unit && unitCodes[`${unit}/ha`],
      };
}

/** SIEX has no plain "units", so the register's own words must say what is counted. */
function countedUnitOf(line: ProductLine): 'dispensers' | 'traps' | 'tablets' | null {
  const label = copiedUseOf(line)?.label;
  const [word] =
    /difusor|trampa|tableta|pastilla/.exec(
      foldText(`${label?.dose} ${label?.method} ${line.productName}`),
    ) ?? [];
  if (word === undefined) return null;
  if (word === 'difusor') return 'dispensers';
  return word === 'trampa' ? 'traps' : 'tablets';
}

export function nonChemicalActivity(record: NonChemical, part: Part): Activity {
  const { intensity, intensityUnit, measure } = record;
  const amount = intensity && { Cantidad: siexNumber(intensity), Unidad: unitCodes[intensityUnit] };

  return {
    block: 'TratamFito',
    fields: {
      IdAjenaTratamFito: part.id,
      ...oneDay(record),
      DGCs: part.dgcs(record.areaHa),
      OtrasActuacionesFito: { TipoMedida: nonChemicalMeasureCodes[measure], ...amount },
      ...controlFields(record, [record], part),
    },
  };
}

export function treatedSeedActivity(record: TreatedSeed, part: Part): Activity {
  const { need, parcels, shareOf } = part;
  const isToOrder = isTreatedToOrder(record.treatedAt);
  const efficacy = need(record.efficacy, 'efficacy');
  const totalProduct = record.totalProduct && shareOf(record.totalProduct);

  return {
    block: 'UsoSemillaTratada',
    fields: {
      IdAjenaSemillaTrat: part.id,
      Tratamiento: seedTreatmentPlaceCodes[record.treatedAt],
      Fecha: spanishDate(record.date),
      Producto: need(findCrop(parcels[0]?.planting.crop ?? '')?.siexCode, 'cropCode'),
      NumeroLote: isToOrder ? fitting(record.lot, 10) : need(fitting(record.lot, 10), 'lot'),
      Cantidad: siexNumber(shareOf(record.seedKg)),
      ProductosFito: isToOrder ? [productByQuantity({ ...record, totalProduct }, part)] : undefined,
      Eficacia: efficacy && efficacyCodes[efficacy],
      Observaciones: siexText(record.notes, 150),
    },
  };
}

export function storeTreatmentActivity(record: StoreTreatment, part: Part): Activity {
  const { id, need } = part;
  const code =
    record.target === 'vehicle' ? need(null, 'noBlock') : need(record.targetCode, 'targetCode');
  const shared = {
    FechaActuacion: spanishDate(record.date),
    ProductosFito: [productByQuantity(record, part)],
    ...controlFields(record, [record], part),
  };

  if (record.target === 'produce') {
    const kilos = siexNumber(new Big(record.amountTreated).times(1000));
    return {
      block: 'TratamientosPostCosecha',
      fields: { IdAjenaTratamPostco: id, ProductoVegetal: code, Cantidad: kilos, ...shared },
    };
  }

  const building = {
    IdEdificacion: code,
    Volumen: siexNumber(record.amountTreated),
    Unidad: unitCodes.m3,
  };
  return {
    block: 'TratamientosEdifInstalaciones',
    fields: { IdAjenaTratamEdif: id, Edificaciones: [building], ...shared },
  };
}
