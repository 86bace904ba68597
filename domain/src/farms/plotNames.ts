import { lacksEnclosure, splitSigpacReference } from './sigpac';
import type { Language, Translated } from '../values/language';
import { foldText } from '../values/text';

// After the land and not the crop, so that a name outlasts a rotation.
const pasture = { es: 'Pasto', en: 'Pasture' };
const anyLand = { es: 'Parcela', en: 'Plot' };
const wordsByLandUse: Partial<Record<string, Translated>> = {
  TA: { es: 'Tierra', en: 'Field' },
  OV: { es: 'Olivar', en: 'Olive grove' },
  VI: { es: 'Viña', en: 'Vineyard' },
  FY: { es: 'Frutales', en: 'Orchard' },
  FS: { es: 'Frutos secos', en: 'Nut trees' },
  CI: { es: 'Cítricos', en: 'Citrus' },
  TH: { es: 'Huerta', en: 'Garden' },
  IV: { es: 'Invernadero', en: 'Greenhouse' },
  PS: pasture,
  PA: pasture,
  PR: pasture,
};

type Named = { sigpacRef: string; landUse: string | null };

/**
 * Gives names that neither a plot nor an earlier call has: "Olivar 12/50", then with the
 * enclosure, "Olivar 12/50/2", then "Olivar 12/50/2 (2)".
 */
export function createPlotNamer(takenNames: string[], language: Language): (land: Named) => string {
  const taken = new Set(takenNames.map(foldText));

  return ({ sigpacRef, landUse }) => {
    const word = (wordsByLandUse[landUse ?? ''] ?? anyLand)[language];
    const parts = splitSigpacReference(sigpacRef);
    const short = parts ? `${word} ${parts.polygon}/${parts.parcel}` : word;
    const full = parts && !lacksEnclosure(sigpacRef) ? `${short}/${parts.enclosure}` : short;

    let name = taken.has(foldText(short)) ? full : short;
    for (let number = 2; taken.has(foldText(name)); number++) name = `${full} (${number})`;
    taken.add(foldText(name));
    return name;
  };
}
