import Big from 'big.js';

import { findCrop } from '../crops/crops';
import {
  heldSinceOf,
  landOn,
  numberOfEntry,
  plantedOn,
  type Plot,
  type PlotEntry,
} from '../farms/plot';
import { namesEnclosure, splitSigpacReference } from '../farms/sigpac';
import { type Day, spanishDate } from '../values/day';
import type { Decimal } from '../values/decimal';
import { idOf } from './ids';
import type { Lack } from './part';
import { coverCodes } from './siexCodes';

/** A piece of land with one crop, which SIEX calls a DGC: one entry of a plot's history. */
export type Parcel = { id: number; plot: Plot; planting: PlotEntry };

export function parcelOf(plot: Plot, planting: PlotEntry): Parcel {
  return { id: idOf(plot.serial, numberOfEntry(plot, planting)), plot, planting };
}

export function lacksOfParcel({ plot, planting }: Parcel): Lack[] {
  const lacks: Lack[] = [];
  if (!namesEnclosure(landOn(plot, planting.from).sigpacRef)) lacks.push('sigpacRef');
  if (plot.serial === null) lacks.push('unsent');
  if (!findCrop(planting.crop)?.siexCode) lacks.push('cropCode');
  return lacks;
}

/** The code that every crop has for "no variety given". The app does not carry SIEX's 89,000. */
const varietyNotGiven = 0;

const urbanOrRuralReference = /^(\d{7}[A-Z]{2}\d{4}[A-Z]\d{4}|\d{5}[A-Z]\d{12})[A-Z]{2}$/;

/** An item of `AltaDGC`. Nothing that is filed on the plot is older than `workedSince`. */
export function declareParcel(parcel: Parcel, workedSince: Day): object {
  const { id, plot, planting } = parcel;
  const { sigpacRef, cadastralRef } = landOn(plot, planting.from);
  const place = splitSigpacReference(sigpacRef);

  return {
    CodigoDGCAjena: id,
    ReferenciaCatastral: urbanOrRuralReference.test(cadastralRef) ? cadastralRef : undefined,
    Provincia: String(place?.province).padStart(2, '0'),
    Municipio: String(place?.municipality).padStart(3, '0'),
    Agregado: place?.aggregate,
    Zona: place?.zone,
    Poligono: place?.polygon,
    Parcela: place?.parcel,
    Recinto: place?.enclosure,
    Superficie: siexArea(planting.areaHa, planting.areaHa),
    FechaInicio: spanishDate(startOfCrop(parcel, workedSince)),
    Cultivo: findCrop(planting.crop)?.siexCode,
    Variedad: varietyNotGiven,
    SistemaExplotacion: planting.irrigated ? 'R' : 'S',
    SistCultivo: coverCodes[planting.cover],
  };
}

const smallestAreaHa = 0.01;

/** To two places, and never above its plot's. No area means the whole parcel, so a tiny one goes up. */
export function siexArea(areaHa: Decimal, plotHa: Decimal): number | undefined {
  const rounded = Math.max(new Big(areaHa).round(2).toNumber(), smallestAreaHa);
  return Math.min(rounded, new Big(plotHa).round(2, Big.roundDown).toNumber()) || undefined;
}

/**
 * Not the entry's own day, which a correction in another campaign can move. A plot's first crop also
 * holds the work done before its sowing, and before the plot was added.
 */
function startOfCrop({ plot, planting }: Parcel, workedSince: Day): Day {
  const sown = plantedOn(plot, planting.from);
  if (sown !== null && sown !== plot.firstPlantedOn) return sown;
  return heldSinceOf(plot) < workedSince ? heldSinceOf(plot) : workedSince;
}
