import type { PlacedPest } from '@notebook/domain/catalogue/release';

import { type FindPestCode, placeOf } from './pestCodes';
import type { RegisterProduct } from './registerFile';
import type { SiexCatalogues } from './siexCatalogues';

/** FEGA's lists add the pests that labels name only by their group, as they do most weeds. */
export function readPestTree(
  entries: RegisterProduct[],
  { PLAGAS = [], ENFERMEDADES = [], MALAS_HIERBAS = [] }: SiexCatalogues,
  findPestCode: FindPestCode,
): PlacedPest[] {
  const listed = [...PLAGAS, ...ENFERMEDADES, ...MALAS_HIERBAS].map((row) => ({
    Agente: row['Categoría'] ?? '',
    CodigoAgente: placeOf(row),
  }));
  const rows = [...listed, ...entries.flatMap((entry) => entry.USOS)].filter((row) => row !== null);

  return [...new Map(rows.map((row) => [row.Agente, row])).values()]
    .filter((row) => row.Agente !== '' && row.CodigoAgente !== '')
    .map((row) => ({ pest: row.Agente, pestCode: findPestCode(row), place: row.CodigoAgente }));
}
