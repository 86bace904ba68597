import type { HarvestBody } from '@notebook/domain/records/harvest';
import type { NonChemicalBody } from '@notebook/domain/records/nonChemical';
import type { WorkBody } from '@notebook/domain/records/work';
import { addDays } from '@notebook/domain/values/day';

import { controlWithoutChemicals, documentNumber, harvest, type Job, work } from './jobs';
import type { Season } from './season';

/** A day's loads to one buyer, each with its kilos a hectare and its quality. */
export function tickets(
  day: string,
  buyer: string,
  ...loads: [number, Partial<HarvestBody>][]
): Season {
  return loads.map(([kgPerHa, quality], index) => [
    day,
    (block, date) => {
      const deliveryNote = `${documentNumber('T', block, date)}/${index + 1}`;
      return harvest(kgPerHa, buyer, { ...quality, deliveryNote })(block, date);
    },
  ]);
}

type Species = Pick<NonChemicalBody, 'organism' | 'pest' | 'pestCode' | 'intensity'>;

/** One job. Each intensity is of individuals a square metre. */
export function release(day: string, ...species: Species[]): Season {
  return species.map((own, index) => [
    day,
    (block, date) =>
      controlWithoutChemicals({
        ...own,
        jobId: documentNumber('release-', block, date),
        measure: 'natural-enemies',
        intensityUnit: 'units/m2',
        supplier: 'Insectario de Ejemplo, S.L.',
        lot: documentNumber(`B${index + 1}-`, block, date),
        mdfNumber: `EJ-000${index + 1}`,
      })(block, date),
  ]);
}

export function sowBought(seed: Partial<WorkBody>, hoursPerHa: number, workers = 1): Job {
  return (block, date) =>
    work('sowing', hoursPerHa, workers, {
      ...seed,
      seedOrigin: 'bought',
      boughtOn: addDays(date, -7),
      lot: documentNumber('S', block, date),
    })(block, date);
}
