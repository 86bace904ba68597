import type { Target } from '@notebook/catalogue/tables';
import type { DoseUnit } from '@notebook/domain/catalogue/doseUnit';
import {
  type AuthorisedUse,
  authorisedUseShape,
  type Label,
  type productShape,
  type Quotes,
} from '@notebook/domain/catalogue/release';
import { cropName } from '@notebook/domain/crops/crops';

export type SampleProduct = typeof productShape.inferIn;
type Terms = Omit<typeof authorisedUseShape.inferIn, 'crop' | 'pest'>;

export function liquid(number: number, name: string, ...substances: string[]): SampleProduct {
  return {
    regNo: `EJ-${String(number).padStart(5, '0')}`,
    name,
    holder: 'Fitosanitarios de Ejemplo, S.L.',
    status: 'authorised',
    substances,
    measure: 'l',
    conditions: 'Producto inventado para probar la aplicación. No use estas cifras en el campo.',
    uses: [],
  };
}

export function solid(number: number, name: string, ...substances: string[]): SampleProduct {
  return { ...liquid(number, name, ...substances), measure: 'kg' };
}

export function dose(doseMin: number, doseMax: number, unit: DoseUnit): Terms {
  return { doseMin, doseMax, unit };
}

/** The label's words are written from the figures, except those that the terms give. */
export function against(target: Target, crop: string, ...terms: Terms[]): AuthorisedUse {
  const given: Terms = Object.assign({ organic: 'not-allowed' }, ...terms);
  const use = authorisedUseShape.assert({ crop, ...target, ...given });
  return { ...use, label: { ...labelOf(use), ...given.label } };
}

function labelOf(use: AuthorisedUse): Label {
  const doses = [...new Set([use.doseMin, use.doseMax])].join(' - ').replaceAll('.', ',');
  const { safetyDays, maxApps, minIntervalDays } = use;
  return {
    ...use.label,
    crop: cropName(use.crop, 'es'),
    dose: use.unit === null ? '' : `${doses} ${use.unit}`,
    safetyInterval: safetyDays === 'not-applicable' ? 'NO PROCEDE' : String(safetyDays ?? ''),
    applications: maxApps === null ? '' : `Máx. ${maxApps}`,
    interval: minIntervalDays === null ? '' : `${minIntervalDays} días`,
  };
}

export const organic: Terms = { organic: 'allowed' };
export const noInterval: Terms = { safetyDays: 'not-applicable' };

export function limits(safetyDays: number, maxApps: number, minIntervalDays?: number): Terms {
  return { safetyDays, maxApps, minIntervalDays: minIntervalDays ?? null };
}

/** The sentences that state some limits, which together are the use's conditions. */
export function saying(quotes: Quotes): Terms {
  return { quotes, label: { conditions: Object.values(quotes).join(' ') } };
}
