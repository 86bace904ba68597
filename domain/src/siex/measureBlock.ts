import {
  intensityInCounts,
  type CountUnit,
  longestMdfNumber,
  type NonChemical,
  takesMdfNumber,
} from '../records/nonChemical';
import { toDecimal } from '../values/decimal';
import { writeUngroupedDecimal } from '../values/language';
import type { Activity, Part } from './part';
import { controlFields } from './pestControl';
import { nonChemicalMeasureCodes, unitCodes } from './siexCodes';
import { fitting, oneDay, siexNumber } from './values';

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
        NumRegistroMDF: takesMdfNumber(record.measure)
          ? fitting(record.mdfNumber ?? '', longestMdfNumber)
          : undefined,
      },
      ...controlFields(
        { ...record, notes: remarksOf(record) },
        { place: 'field', lines: [record], needsNoMachine },
        part,
      ),
    },
  };
}

/** SIEX has no field for an organism, nor for a basic substance or its amount. */
function remarksOf(record: NonChemical): string {
  const { organism, basicSubstance, intensity, intensityUnit, tradeName, lot, notes } = record;
  const amount =
    basicSubstance &&
    intensity &&
    `${writeUngroupedDecimal(intensity, 'es')} ${intensityUnit.replace('units', 'uds.')}`;
  const used = [organism, basicSubstance, amount, tradeName, lot && `lote ${lot}`];
  return [used.filter(Boolean).join(', '), notes].filter(Boolean).join('. ');
}

/** The Descriptor takes a count only of these measures, in these units. */
const countedIn: Partial<Record<Measure, CountUnit[]>> = {
  'natural-enemies': ['units/ha', 'units/m2', 'units'],
  'banker-plants': ['units/ha', 'units/m2'],
  traps: ['units/ha'],
  pheromones: ['units', 'units/m2'],
};

/** In the unit that was typed if that will do, or else in the first that fits. */
function quantityOf(record: NonChemical, { shareOf }: Part): object | undefined {
  const { measure, intensityUnit, areaHa } = record;
  const counts = intensityInCounts(record);
  if (counts === null) return undefined;

  const units =
    intensityUnit === 'units'
      ? shareOf(toDecimal(counts.units))
      : counts['units/ha'].times(shareOf(areaHa));
  const values = { ...counts, units };
  const allowed = countedIn[measure] ?? [];
  return [...allowed.filter((unit) => unit === intensityUnit), ...allowed]
    .map((unit) => ({
      Cantidad: siexNumber({ value: values[unit] }),
      Unidad: unitCodes[unit === 'units/m2' ? 'units/m²' : unit],
    }))
    .find(({ Cantidad }) => Cantidad);
}
