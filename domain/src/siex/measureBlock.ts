import Big from 'big.js';

import type { NonChemical } from '../records/nonChemical';
import type { Activity, Part } from './part';
import { controlFields } from './pestControl';
import { nonChemicalMeasureCodes, unitCodes } from './siexCodes';
import { oneDay, siexNumber } from './values';

type Measure = NonChemical['measure'];

const doneByHand: Measure[] = [
  'natural-enemies',
  'banker-plants',
  'insect-nets',
  'light-traps',
  'traps',
  'pheromones',
];

export function nonChemicalActivity(record: NonChemical, part: Part): Activity {
  const needsNoMachine = doneByHand.includes(record.measure);

  return {
    block: 'TratamFito',
    id: part.id,
    fields: {
      ...oneDay(record),
      DGCs: part.dgcs(record.areaHa),
      OtrasActuacionesFito: {
        TipoMedida: nonChemicalMeasureCodes[record.measure],
        ...quantityOf(record, part),
      },
      ...controlFields(record, { place: 'field', lines: [record], needsNoMachine }, part),
    },
  };
}

/** The Descriptor takes a count only of these measures, in these units. The first that fits is used. */
const countedIn: Partial<Record<Measure, ('units' | 'units/ha' | 'units/m²')[]>> = {
  'natural-enemies': ['units/ha', 'units/m²'],
  'banker-plants': ['units/ha', 'units/m²'],
  traps: ['units/ha'],
  pheromones: ['units', 'units/m²'],
};

const squareMetresPerHectare = 10_000;

function quantityOf(record: NonChemical, { shareOf }: Part): object | undefined {
  if (record.intensity === null || record.intensityUnit !== 'units/ha') return undefined;

  const rate = new Big(record.intensity);
  const values = {
    units: rate.times(shareOf(record.areaHa)),
    'units/ha': rate,
    'units/m²': rate.div(squareMetresPerHectare),
  };
  return countedIn[record.measure]
    ?.map((unit) => ({ Cantidad: siexNumber({ value: values[unit] }), Unidad: unitCodes[unit] }))
    .find(({ Cantidad }) => Cantidad);
}
