import type { Machine, MachineBody } from '@notebook/domain/farms/machine';
import type { Person, PersonBody } from '@notebook/domain/farms/person';
import type { Planting, Plot, PlotBody, PlotEntry } from '@notebook/domain/farms/plot';
import { outlineIdOf } from '@notebook/domain/outlines/outline';
import type { Decimal } from '@notebook/domain/values/decimal';

import { findDistrictEnclosure } from '../district/district';
import type { FarmBook } from './farmBook';

export const drip: Partial<Planting> = { irrigated: true, irrigationSystem: 'drip' };

export function planting(
  crop: string,
  variety: string,
  areaHa: Decimal,
  fields: Partial<Planting> = {},
): PlotEntry {
  return {
    from: '2015-01-01',
    crop,
    otherCropName: '',
    variety,
    areaHa,
    irrigated: false,
    irrigationSystem: null,
    cover: 'open-air',
    organic: false,
    cycleDay: null,
    continues: false,
    land: null,
    number: null,
    ...fields,
  };
}

type PlotFields = Partial<PlotBody> & Pick<PlotBody, 'name' | 'plantings'>;

export function addPlot(book: FarmBook, fields: PlotFields): Plot {
  return book.add('plots', {
    cadastralRef: '',
    sigpacRef: '',
    landUse: null,
    sigpacAreaHa: fields.sigpacRef ? fields.plantings[0].areaHa : null,
    nitrateZone: false,
    protectedZone: 'no',
    waterPoint: 'none',
    waterPointDistanceM: null,
    archived: false,
    heldSince: null,
    retiredNumber: null,
    firstPlantedOn: null,
    ...fields,
  });
}

/** For each plot that lies in the invented district. */
export function addOutlines(book: FarmBook): void {
  for (const { id: plotId, sigpacRef } of book.rowsOf('plots')) {
    const geometry = findDistrictEnclosure(sigpacRef)?.outline;
    if (geometry)
      book.add('outlines', { plotId, sigpacRef, geometry }, { id: outlineIdOf(plotId) });
  }
}

/** The owner, with a card that is in force, unless the fields say otherwise. */
export function addPerson(book: FarmBook, fields: Partial<PersonBody> = {}): Person {
  return book.add('people', {
    name: book.owner.displayName,
    taxId: book.owner.taxId,
    ropoNumber: `01${book.owner.taxId.slice(0, 8)}SU`,
    cards: [{ level: 'qualified', expiry: book.daysAgo(-1500) }],
    ...fields,
  });
}

/** Inspected in time, unless the fields say otherwise. */
export function addMachine(book: FarmBook, name: string, fields: Partial<MachineBody>): Machine {
  return book.add('machines', {
    name,
    register: 'roma',
    registerNumber: '',
    handHeld: false,
    tankCapacityL: null,
    firstTankCapacityL: 'unchanged',
    boughtOn: book.daysAgo(2000),
    inspections: [book.daysAgo(300)],
    ...fields,
  });
}
