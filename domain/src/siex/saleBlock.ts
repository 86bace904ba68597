import type { Harvest } from '../records/harvest';
import { weightOf } from './fieldBlocks';
import { idOfSale } from './ids';
import type { Activity, Part } from './part';
import { produceCodeOf } from './produceCodes';
import { fitting, oneDay, siexText } from './values';

/** As against a direct sale to consumers, which has no buyer to name. */
const marketedHarvest = 1;

/** The sale of a harvest that has a buyer, on the harvest's day. SIEX must be told what produce it was. */
export function saleActivities(record: Harvest, part: Part): Activity[] {
  const { buyer, buyerTaxId } = record;
  if (buyer === '' && buyerTaxId === '') return [];

  const produce = produceCodeOf(part.parcels[0]?.planting.crop ?? '', record);
  if (produce === undefined) {
    part.omissions.add('sale');
    return [];
  }

  const isPerson = /^[\dKLMXYZ]/.test(buyerTaxId);
  const fields = {
    ...oneDay(record),
    ProductoVegetal: produce,
    TipoVenta: marketedHarvest,
    ...weightOf(record, part),
    NumFactura: fitting(record.deliveryNote, 50),
    NumLote: fitting(record.lot, 50),
    NumRegDigital: fitting(record.buyerRegisterNumber, 50),
    IdComprador: fitting(buyerTaxId, 14),
    [isPerson ? 'Nombre' : 'RazonSocial']: personalText(buyer),
    Direccion: personalText(record.buyerAddress),
    DGCs: part.dgcs(),
  };
  return [{ block: 'ComercializacionVD', id: idOfSale(part.id), fields }];
}

/** The Descriptor bars these signs from personal data. */
function personalText(text: string): string | undefined {
  return siexText(text.replace(/[=|*¿?#@%$]/g, ' '), 150);
}
