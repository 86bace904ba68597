import { naturalEnemies } from '@notebook/domain/records/naturalEnemies';
import {
  type NonChemical,
  type NonChemicalBody,
  takesMdfNumber,
} from '@notebook/domain/records/nonChemical';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Language } from '@notebook/domain/values/language';
import { pick } from '@notebook/domain/values/pick';
import type { ArkErrors } from 'arktype';

import type { FormSetting, OwnValues, RecordModel, SharedValues } from './recordModel';
import { bodyFrom, type Opening, startValues } from './recordValues';

type OwnFields = OwnValues<Required<NonChemicalBody>, 'measure'>;

const releaseFields = [
  'organism',
  'pest',
  'pestCode',
  'intensity',
  'intensityUnit',
  'tradeName',
  'supplier',
  'lot',
  'mdfNumber',
  'efficacy',
] as const;

/** What each species of a release has of its own. */
export type SpeciesRelease = Pick<OwnFields, (typeof releaseFields)[number]>;

/** The first species is held in the form's own fields, like any other measure. */
export type MeasureFields = OwnFields & { furtherReleases: SpeciesRelease[] };
export type MeasureValues = MeasureFields & SharedValues;

const noGoods = { tradeName: '', supplier: '', lot: '' };
const notRepeated = { lot: '', efficacy: null };

const blankRelease: SpeciesRelease = {
  organism: '',
  pest: '',
  pestCode: null,
  intensity: null,
  intensityUnit: 'units/m2',
  ...noGoods,
  mdfNumber: '',
  efficacy: null,
};

export const nonChemicalModel: RecordModel<'non-chemical', MeasureFields> = {
  type: 'non-chemical',
  notRepeated,
  optional: ['organism', 'basicSubstance', 'tradeName', 'supplier', 'lot', 'mdfNumber'],
  notSaved: ['furtherReleases'],
  // Taking a species out moves the next into the first one's fields.
  together: [[...releaseFields, 'furtherReleases']],
  blank: (last) => ({
    ...blankRelease,
    measure: null,
    basicSubstance: '',
    furtherReleases: [],
    areaHa: null,
    intensityUnit: 'units/ha',
    applicatorId: last?.applicatorId ?? null,
    machineId: null,
    justification: null,
  }),
  follow(values, changes) {
    const { measure, intensity, intensityUnit } = { ...values, ...changes };
    const units = unitsOf(measure);
    const isOdd =
      measure !== values.measure && intensity === null && !units.includes(intensityUnit);
    return isOdd ? { intensityUnit: units[0] } : {};
  },
  settle: ({ measure }) => ({
    ...(measure !== 'natural-enemies' && { organism: '' }),
    ...(measure !== 'basic-substances' && { basicSubstance: '' }),
    ...(!takesMdfNumber(measure) && { mdfNumber: '' }),
    ...(!usesGoods(measure) && noGoods),
  }),
};

export function unitsOf(measure: OwnFields['measure']): OwnFields['intensityUnit'][] {
  if (measure === 'natural-enemies') return ['units/m2', 'units/ha', 'units'];
  return measure === 'basic-substances' ? ['kg/ha', 'l/ha'] : ['units/ha', 'kg/ha', 'l/ha'];
}

/** Whether it is something bought, with a product, a supplier and a lot. */
export function usesGoods(measure: OwnFields['measure']): boolean {
  return takesMdfNumber(measure) || measure === 'basic-substances' || measure === 'pheromones';
}

/** `parts` are those of the job to edit or repeat. */
export function startMeasure(
  opening: Opening<'non-chemical'>,
  parts: NonChemical[],
): MeasureValues {
  const [first, ...others] = parts;
  const source = opening.source && first && { ...opening.source, record: first };
  const furtherReleases = others.map((part) => ({
    ...releaseIn(part),
    ...(source?.action === 'repeat' && notRepeated),
  }));
  return { ...startValues(nonChemicalModel, { ...opening, source }), furtherReleases };
}

export function partsOfMeasure(
  values: MeasureValues,
  setting: FormSetting,
): (RecordBody | ArkErrors)[] {
  const further = values.measure === 'natural-enemies' ? values.furtherReleases : [];
  return [values, ...further].map((release) =>
    bodyFrom(nonChemicalModel, { ...values, ...release }, setting),
  );
}

export function releasesIn(values: MeasureFields): SpeciesRelease[] {
  return [pick(values, releaseFields), ...values.furtherReleases];
}

export function withReleases([
  first,
  ...furtherReleases
]: SpeciesRelease[]): Partial<MeasureFields> {
  return { measure: 'natural-enemies', ...first, furtherReleases };
}

/** As it was last released, or else against its usual pest. `earlier` are newest first. */
export function releaseOf(
  organism: string,
  earlier: NonChemicalBody[],
  language: Language,
): SpeciesRelease {
  const last = earlier.find((record) => record.organism === organism);
  if (last) return { ...releaseIn(last), ...notRepeated, intensity: null };

  const [pest] = naturalEnemies.find(({ name }) => name === organism)?.pests ?? [];
  return {
    ...blankRelease,
    organism,
    ...(pest && { pest: pest.name[language], pestCode: pest.code }),
  };
}

/** A release that had no name keeps all that was entered. Another species keeps only the amount. */
export function renamedRelease(held: SpeciesRelease, picked: SpeciesRelease): SpeciesRelease {
  if (held.organism === picked.organism) return held;
  if (held.organism === '') {
    const target = pick(held.pest === '' ? picked : held, ['pest', 'pestCode']);
    return { ...held, ...target, organism: picked.organism };
  }
  return held.intensity === null
    ? picked
    : { ...picked, ...pick(held, ['intensity', 'intensityUnit']) };
}

function releaseIn(record: NonChemicalBody): SpeciesRelease {
  return pick({ ...blankRelease, ...record }, releaseFields);
}
