import type { Enclosure } from '@notebook/domain/api/map';
import { landUseName } from '@notebook/domain/codes/landUses';
import type { SigpacLand } from '@notebook/domain/enclosures/land';
import { splitSigpacReference } from '@notebook/domain/farms/sigpac';

import { joinParts } from '../../describe/recordWords';
import type { Words } from '../../i18n/useWords';

/** "Recinto 2 · Olivar · 2,31 ha" */
export function describeEnclosure({ sigpacRef, landUse, areaHa }: Enclosure, words: Words): string {
  const { t, format, language } = words;
  return joinParts(
    t('sigpac.enclosure', { number: splitSigpacReference(sigpacRef)?.enclosure }),
    landUseName(landUse, language),
    format.exact(areaHa, 'ha'),
  );
}

export function describeZones({ nitrateZone, protectedZone }: SigpacLand, { t }: Words): string {
  const sentences = [
    nitrateZone && t('sigpac.inNitrateZone'),
    protectedZone && protectedZone !== 'no' && t(`sigpac.inProtectedZone.${protectedZone}`),
    (nitrateZone === undefined || protectedZone === undefined) && t('sigpac.zonesUnknown'),
  ];
  return sentences.filter(Boolean).join(' ') || t('sigpac.inNoZone');
}
