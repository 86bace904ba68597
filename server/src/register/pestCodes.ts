import type { PestCode, Release } from '@notebook/domain/catalogue/release';

import type { RegisterUse } from './registerFile';
import type { SiexCatalogueName, SiexCatalogues, SiexRow } from './siexCatalogues';

export type FindPestCode = (row: Pick<RegisterUse, 'Agente' | 'CodigoAgente'>) => PestCode | null;

const catalogueOfList: Record<PestCode['list'], SiexCatalogueName> = {
  pests: 'PLAGAS',
  diseases: 'ENFERMEDADES',
  weeds: 'MALAS_HIERBAS',
  regulators: 'REGULADORES_CRECIMIENTO',
};
const lists = Object.keys(catalogueOfList) as PestCode['list'][];

/** From FEGA's catalogues. The codes of one that is missing are inherited from another release, by name. */
export function pestCodeFinder(catalogues: SiexCatalogues, nearest: Release | null): FindPestCode {
  const rowsOf = (list: PestCode['list']) => catalogues[catalogueOfList[list]];
  const listed = new Map(lists.flatMap((list) => codesIn(list, rowsOf(list) ?? [])));
  const inherited = new Map(
    (nearest?.products ?? [])
      .flatMap((product) => product.uses)
      .filter(({ pestCode }) => pestCode && !rowsOf(pestCode.list))
      .map(({ pest, pestCode }) => [pest, pestCode]),
  );
  return (row) => listed.get(row.CodigoAgente) ?? inherited.get(row.Agente) ?? null;
}

function codesIn(list: PestCode['list'], rows: SiexRow[]): [string, PestCode][] {
  const coded = rows.filter((row) => row['Código'] && /^\d+$/.test(row['Código SIEX'] ?? ''));
  return coded.map((row) => [placeOf(row), { list, code: Number(row['Código SIEX']) }]);
}

/** The SIEX lists give the register's own pest code, such as `6.1.1`, in their column `Código`. */
export function placeOf(row: SiexRow): string {
  // Some of the weeds' codes end in a dot, which the register's never do.
  return (row['Código'] ?? '').replace(/\.$/, '');
}
