import { isDeepStrictEqual } from 'node:util';
import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';

import { readMinIntervalDays } from './fields/applicationInterval';
import { readMaxApps } from './fields/applications';
import { readMaxPerHa } from './fields/capPerHectare';
import { readCrops } from './fields/crops';
import { narrowDose, readDose } from './fields/dose';
import { readGrazingDays } from './fields/grazingInterval';
import { readSafetyDays } from './fields/safetyInterval';
import { readSettings } from './fields/settings';
import { isSplitDose } from './fields/splitDose';
import type { RegisterUse } from './registerFile';
import type { Conditions, Wording } from './text/figures';

/** The part of a use that does not depend on its pest. */
export type Terms = Omit<AuthorisedUse, 'pest' | 'pestCode' | 'organic' | 'label'>;

/** One row gives terms for each crop that it is narrowed to, and each setting with its own limits. */
export function readTerms(row: RegisterUse, wording: Wording): Terms[] {
  return readCrops(wording).flatMap(({ crop, exceptCrops }): Terms[] => {
    const settings = readSettings(row, { ...wording, crop });
    const servesBothSettings = settings.length > 1;
    const readings = settings.map((setting) => ({
      setting,
      limits: readLimits(row, { ...wording, crop, setting, servesBothSettings }),
    }));

    const [first, second] = readings;
    if (first && isDeepStrictEqual(first.limits, second?.limits)) {
      return [{ crop, exceptCrops, setting: null, ...first.limits }];
    }
    return readings.map(({ setting, limits }) => ({ crop, exceptCrops, setting, ...limits }));
  });
}

function readLimits(row: RegisterUse, conditions: Conditions) {
  const dose = readDose(row.Dosis_Min, row.Dosis_Max, row['Unidad Medida dosis']);
  const isConcentration = dose.unit !== null && doseUnitFacts[dose.unit].basis === 'spray';
  const safetyDays = readSafetyDays(row['Plazo Seguridad'], conditions);
  const maxApps = readMaxApps(row.Aplicaciones, conditions);
  const isRepeated = maxApps !== 1;
  const splitDose = isRepeated && isSplitDose(row.Aplicaciones, conditions, dose);

  return {
    ...narrowDose(dose, conditions),
    maxPerHa: isConcentration ? readMaxPerHa(conditions, splitDose) : null,
    safetyDays,
    grazingDays: readGrazingDays(conditions, safetyDays),
    maxApps,
    minIntervalDays: readMinIntervalDays(row.IntervaloAplicaciones, conditions, isRepeated),
    splitDose,
    lowestDose: null,
    stageMin: null,
    stageMax: null,
    volumeMinLHa: null,
    volumeMaxLHa: null,
    maxAppsPerCycle: null,
    maxAppsPerYear: null,
    everyYears: null,
    maxPerSeasonHa: null,
    seasonOfCap: null,
    maxCopperPerYear: null,
    sharedCount: null,
    notInFlower: false,
    sulphurOilGapDays: null,
    beforeCrop: false,
    copperContent: null,
    quotes: {},
  };
}
