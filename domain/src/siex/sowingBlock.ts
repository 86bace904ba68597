import { isRice, isWoody } from '../crops/crops';
import { areaOn } from '../farms/plot';
import { plotPartsOf } from '../notebook/plotParts';
import { recordsOfType } from '../records/record';
import { isTreatedToOrder, type TreatedSeed } from '../records/treatedSeed';
import { seedKgOf, type Work } from '../records/work';
import { spanishDate } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import type { Activity, Part } from './part';
import { unitCodes } from './siexCodes';
import { fitting, oneDay, siexNumber } from './values';

type Seed = Pick<Work, 'seedOrigin' | 'seedState' | 'boughtOn' | 'lot'> & { kg?: Decimal };

/** What the sowing does not say of its seed is taken from the treated seed recorded on its plots that day. */
export function sowingActivity(record: Work, part: Part): Activity {
  const { need } = part;
  const crop = part.parcels[0]?.planting.crop ?? '';
  need(!isWoody(crop) && !isRice(crop) && record.seedRateUnit !== 'plants/ha', 'sowingDetails');

  const wholeKg = seedKgOf(record, areaOn(part.book.plotsOf(record), record.date));
  const seed: Seed = {
    ...treatedSeedOf(record, part),
    ...record,
    ...(wholeKg && { kg: part.shareOf(wholeKg) }),
  };
  const kg = need(seed.kg, 'seedAmount');
  const isBought = need(seed.seedOrigin, 'seedSource') === 'bought';
  // The schema demands a day even of the farm's own seed.
  const acquiredOn = isBought ? need(seed.boughtOn, 'seedSource') : record.date;

  return {
    block: 'SiembraPlantacion',
    id: part.id,
    fields: {
      SiembraPlantacion: 1,
      ...oneDay(record),
      ...rateOf(record),
      MaterialTratado: need(seed.seedState, 'seedSource') === 'treated',
      MaterialAdquirido: isBought,
      FechaAdquisicion: acquiredOn && spanishDate(acquiredOn),
      Cantidad: kg && part.amount({ value: kg }),
      NumLote: fitting(seed.lot ?? '', 50),
      DGCs: part.dgcs(),
    },
  };
}

function rateOf({ seedRate, seedRateUnit }: Work): object | undefined {
  const rate = seedRate && siexNumber({ value: seedRate });
  const unit = unitCodes[seedRateUnit === 'kg/ha' ? 'kg/ha' : 'units/ha'];
  return rate ? { DosisSiembra: rate, UnidadDosisSiembra: unit } : undefined;
}

function treatedSeedOf({ date }: Work, part: Part): Seed {
  const seeds = recordsOfType(part.book.records, 'treated-seed')
    .filter((seed) => seed.date === date)
    .map((seed) => ({ ...seed, seedKg: kilosOn(part, seed) }))
    .filter(({ seedKg }) => seedKg !== '0');
  if (seeds.length === 0) return {};

  part.need(
    seeds.every(({ syncState }) => syncState === 'synced'),
    'unsent',
  );
  return {
    kg: sum(seeds.map(({ seedKg }) => seedKg)),
    seedState: 'treated',
    seedOrigin: seeds.every(({ treatedAt }) => isTreatedToOrder(treatedAt)) ? 'own' : 'bought',
    // Its record has no day of purchase. The farm had the seed by this one.
    boughtOn: date,
    lot: [...new Set(seeds.flatMap(({ lot }) => lot || []))].join(', '),
  };
}

function kilosOn({ parcels, book }: Part, seed: TreatedSeed): Decimal {
  return sum(
    plotPartsOf(seed, book.plotsOf(seed))
      .filter(({ plot }) => parcels.some((parcel) => parcel.plot.id === plot.id))
      .map(({ shareOf }) => shareOf(seed.seedKg)),
  );
}
