import type { Product } from '@notebook/domain/catalogue/release';
import type { Day } from '@notebook/domain/values/day';
import { foldText } from '@notebook/domain/values/text';

import { readKinds } from './fields/kinds';
import { readMeasure } from './fields/measure';
import { tameHolder, tameSubstance } from './fields/names';
import { type Reading, readUses } from './readUses';
import { findDay, type RegisterProduct, substancesOf } from './registerFile';
import { note, type Report } from './report';

/** Raise it when the same words come to be read otherwise, so that no change is reported for that. */
const readerVersion = 3;

const sheetAddress =
  'https://servicio.mapa.gob.es/regfiweb/Productos/ExportFichaProductoPdfGet?idProducto=';

/** The ministry gives an entry a higher id each time it is amended, so the highest is current. */
export function currentEntries(entries: RegisterProduct[], report: Report): RegisterProduct[] {
  const idOf = (entry: RegisterProduct) => entry.DATOSPRODUCTO.IdProducto ?? 0;
  const byNumber = new Map<string, RegisterProduct>();

  for (const entry of entries) {
    const regNo = entry.DATOSPRODUCTO.Num_Registro;
    const rival = byNumber.get(regNo);
    if (rival) note(report, 'repeated', regNo);
    if (!rival || idOf(entry) > idOf(rival)) byNumber.set(regNo, entry);
  }
  return [...byNumber.values()];
}

export function readProduct(entry: RegisterProduct, reading: Reading): Product {
  const facts = entry.DATOSPRODUCTO;
  const regNo = facts.Num_Registro;

  return {
    regNo,
    name: facts.Nombre || regNo,
    holder: tameHolder(facts.Titular),
    status: readStatus(facts.Estado, reading.report),
    expiry: readDay(facts.Fecha_Caducidad, regNo),
    withdrawnOn: readDay(facts.Fecha_Cancelacion, regNo),
    saleUntil: findDay(facts.Fecha_LimiteVenta),
    otherNames: otherNamesOf(entry),
    substances: substancesOf(entry).map(tameSubstance),
    kinds: readKinds(entry.USOS ?? []),
    formulation: tameSubstance(facts.Formulado),
    measure: readMeasure(facts.Formulado),
    sheetUrl: facts.IdProducto ? `${sheetAddress}${facts.IdProducto}` : null,
    conditions: facts.Condicionamiento,
    uses: readUses(entry, reading),
    readerVersion,
  };
}

function readStatus(column: string, report: Report): Product['status'] {
  const status = foldText(column);
  if (status !== 'vigente' && status !== 'cancelado') note(report, 'status', column);
  return status === 'vigente' ? 'authorised' : 'withdrawn';
}

/**
 * Throws on a date that cannot be read: taken as blank, an expiry date would keep the product on
 * offer for ever.
 */
function readDay(column: string, regNo: string): Day | null {
  const day = findDay(column);
  if (day === null && column !== '') {
    throw new Error(`Product ${regNo} has a date that cannot be read: "${column}".`);
  }
  return day;
}

function otherNamesOf(entry: RegisterProduct): string[] {
  const names = [
    ...(entry.OTRASDENOMINACIONES ?? []).map((other) => other.Nombre_Origen),
    ...(entry.OTROSNOMBRES ?? []).map((other) => other.Nombre),
  ];
  return [...new Set(names)].filter((name) => name !== '' && name !== entry.DATOSPRODUCTO.Nombre);
}
