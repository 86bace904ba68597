import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import type { Setting } from '@notebook/domain/catalogue/release';
import { isDeepStrictEqual } from 'node:util';

import { readMinIntervalDays } from './fields/applicationInterval';
import { readMaxApps } from './fields/applications';
import { readMaxPerHa } from './fields/capPerHectare';
import { type CropScope, namedMembers, readCrops, setApart } from './fields/crops';
import { narrowDose, readDose } from './fields/dose';
import { readGrazingDays } from './fields/grazingInterval';
import { readSafetyDays } from './fields/safetyInterval';
import { readSeasonCounts } from './fields/seasonCounts';
import { readSettings } from './fields/settings';
import { isFullDoseOnce, isSplitDose, readDivision } from './fields/splitDose';
import { type Cautions, readCautions } from './readCautions';
import type { RegisterUse } from './registerFile';
import type { Conditions, Wording } from './text/figures';
import { sentencesOf } from './text/sentences';

type Limits = ReturnType<typeof readLimits>;
type InSetting = { setting: Setting | null; limits: Limits; cautions: Cautions };

/** The part of a use that does not depend on its pest. */
export type Terms = InSetting & { scope: CropScope };

/** One row gives terms for each crop that it is narrowed to, and each crop and setting with its own limits. */
export function readTerms(row: RegisterUse, wording: Wording): Terms[] {
  return readCrops(wording).flatMap((whole) => {
    const readOn = (crop: string) => readBySetting(row, { ...wording, crop: whole.crop }, crop);
    const general = readOn(whole.crop);
    const apart = namedMembers(whole, wording).filter(
      (crop) => !isDeepStrictEqual(dosesAndCounts(readOn(crop)), dosesAndCounts(general)),
    );

    return setApart(whole, apart).flatMap((scope) => {
      const readings = scope.crop === whole.crop ? general : readOn(scope.crop);
      return readings.map(({ setting, limits, cautions }) => ({
        scope,
        setting,
        limits,
        cautions,
      }));
    });
  });
}

function dosesAndCounts(readings: InSetting[]) {
  return readings.map(({ limits }) => [limits.doseMax, limits.maxApps]);
}

/** `crop` is the wording's own, or one member of its group. */
function readBySetting(row: RegisterUse, wording: Wording, crop: string): InSetting[] {
  const { crop: group, product, substances } = wording;
  // The stage column holds whole sentences, which state counts and bans as well.
  const use = row.Bbch
    ? sentencesOf(`${row.CondicionamientoEspecifico}\n\n${row.Bbch}`)
    : wording.use;
  const settings = readSettings(row, wording);
  const servesBothSettings = settings.length > 1;

  const readings = settings.map((setting) => {
    const conditions = { crop, group, use, product, substances, setting, servesBothSettings };
    const limits = readLimits(row, conditions);
    return { setting, limits, cautions: readCautions(row, conditions, limits) };
  });

  const [first, second] = readings;
  if (!first || !second || !isDeepStrictEqual(first.limits, second.limits)) return readings;
  return isDeepStrictEqual(first.cautions, second.cautions)
    ? [{ ...first, setting: null }]
    : readings;
}

function readLimits(row: RegisterUse, conditions: Conditions) {
  const columnDose = readDose(row.Dosis_Min, row.Dosis_Max, row['Unidad Medida dosis']);
  const dose = narrowDose(columnDose, conditions);
  const { doseMin, doseMax, unit } = dose;
  const isConcentration = unit !== null && doseUnitFacts[unit].basis === 'spray';
  const safetyDays = readSafetyDays(row['Plazo Seguridad'], conditions);
  const fullDoses = readMaxApps(row.Aplicaciones, conditions);
  // The register counts a dose that may be divided as one application, and a notebook as several.
  const maxApps = fullDoses === 1 ? (readDivision(conditions)?.value ?? 1) : fullDoses;
  const isRepeated = maxApps !== 1;
  const splitDose = isRepeated && (fullDoses === 1 || isSplitDose(row.Aplicaciones, conditions));
  const { maxAppsPerCycle, maxAppsPerYear } = readSeasonCounts(
    row.Aplicaciones,
    conditions,
    maxApps,
  );

  return {
    doseMin,
    doseMax,
    unit,
    maxPerHa: isConcentration ? readMaxPerHa(conditions, dose, splitDose) : null,
    safetyDays,
    grazingDays: readGrazingDays(conditions, safetyDays),
    maxApps,
    maxAppsPerCycle,
    maxAppsPerYear,
    minIntervalDays: readMinIntervalDays(row.IntervaloAplicaciones, conditions, isRepeated),
    splitDose,
    fullDoseOnce:
      splitDose && (fullDoses === 1 || isFullDoseOnce(row.Aplicaciones, conditions, dose)),
  };
}
