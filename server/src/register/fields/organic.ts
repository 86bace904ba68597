import {
  type OrganicVerdict,
  organicVerdictOn,
  type Purpose,
} from '@notebook/domain/catalogue/organic';

import { type RegisterProduct, type RegisterUse, substancesOf } from '../registerFile';
import { kindOf } from './kinds';

/** Vapour releasers, aerosol puffers and ready baits. */
const deviceFormulations = /\[(VP|AE|RB)\]/;
const deviceUnits = /^(trampa|dif|dispensador|espiral|uds)/i;

export function readOrganic(product: RegisterProduct, row: RegisterUse): OrganicVerdict {
  const purpose = purposeOf(product, row);
  const verdicts = substancesOf(product).map((name) => organicVerdictOn(name, purpose));

  if (verdicts.includes('not-allowed')) return 'not-allowed';
  return verdicts.length === 0 || verdicts.includes('unknown') ? 'unknown' : 'allowed';
}

function purposeOf(product: RegisterProduct, row: RegisterUse): Purpose {
  return {
    crop: row.Cultivo,
    pest: row.Agente,
    againstWeeds: kindOf(row) === 'herbicide',
    inDevice:
      deviceFormulations.test(product.DATOSPRODUCTO.Formulado) ||
      deviceUnits.test(row['Unidad Medida dosis']),
  };
}
