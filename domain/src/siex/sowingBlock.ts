import { isRice, isWoody } from '../crops/crops';
import { plotPartsOf } from '../notebook/plotParts';
import { recordsOfType } from '../records/record';
import { isTreatedToOrder, type TreatedSeed } from '../records/treatedSeed';
import type { Work } from '../records/work';
import { spanishDate } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import type { Activity, Part } from './part';
import { fitting, oneDay } from './values';

/** Its seed is the treated seed recorded on its plots that day: a sowing records none of its own. */
export function sowingActivity(record: Work, part: Part): Activity {
  const crop = part.parcels[0]?.planting.crop ?? '';
  part.need(!isWoody(crop) && !isRice(crop), 'sowingDetails');

  const seeds = recordsOfType(part.book.records, 'treated-seed')
    .filter(({ date, syncState }) => date === record.date && syncState === 'synced')
    .map((seed) => ({ ...seed, seedKg: kilosOn(part, seed) }))
    .filter(({ seedKg }) => seedKg !== '0');
  const isTreated = seeds.length > 0;
  if (!isTreated) part.omissions.add('seed');

  return {
    block: 'SiembraPlantacion',
    id: part.id,
    fields: {
      SiembraPlantacion: 1,
      ...oneDay(record),
      MaterialTratado: isTreated,
      MaterialAdquirido: seeds.some(({ treatedAt }) => !isTreatedToOrder(treatedAt)),
      // The schema demands a day and kilos of every sowing. The farm had the seed by this day.
      FechaAdquisicion: spanishDate(record.date),
      Cantidad: isTreated ? part.amount({ value: sum(seeds.map(({ seedKg }) => seedKg)) }) : 0,
      NumLote: fitting([...new Set(seeds.flatMap(({ lot }) => lot || []))].join(', '), 50),
      DGCs: part.dgcs(),
    },
  };
}

function kilosOn({ parcels, book }: Part, seed: TreatedSeed): Decimal {
  return sum(
    plotPartsOf(seed, book.plotsOf(seed))
      .filter(({ plot }) => parcels.some((parcel) => parcel.plot.id === plot.id))
      .map(({ shareOf }) => shareOf(seed.seedKg)),
  );
}
