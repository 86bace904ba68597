import {
  type BasicSubstance,
  basicSubstanceShape,
  type FertiliserBrand,
  fertiliserBrandShape,
} from '@notebook/domain/catalogue/fegaLists';
import { nitrogenForms } from '@notebook/domain/records/fertiliser';
import { readGrade } from '@notebook/domain/records/nutrients';
import type { Decimal } from '@notebook/domain/values/decimal';
import { type } from 'arktype';

import type { SiexRow } from './siexCatalogues';

export const brandHeadings = {
  materialClass: 'Código SIEX',
  code: 'C_FERTILIZANTE',
  // "Nombre producto" often names only the range that a product belongs to.
  name: 'D_FERTILIZANTE_2',
  maker: 'Fabricante',
  state: 'Estado de agregación',
  density: 'Densidad (g/cm3)',
  n: 'N_% TOTAL',
  organicNitrogen: 'N orgánico % (en fertilizantes orgánico-minerales)',
  ureicNitrogen: 'N % ureico',
  nitricNitrogen: 'N % nítrico',
  ammoniacalNitrogen: 'N % amoniacal',
  p: 'P2O5 % total',
  pInWater: 'P2O5 % soluble en agua',
  pInCitrate: 'P2O5 % soluble en citrato amónico neutro y agua',
  k: 'K2O % total',
  kInWater: 'K2O % soluble en agua',
};

export const substanceHeadings = {
  code: 'Código SIEX',
  name: 'Sustancia básica',
  purpose: 'Función',
};

type Figure = (column: keyof typeof brandHeadings) => number;

const anyMaker = 'GENÉRICO';
/** As shares of the total: what FEGA's rounded factors add to an oxide, and what rounded forms miss. */
const conversionError = 0.015;
const roundingOfForms = 0.1;

/** Rows with no maker are blanks for a product of one's own. A row that makes no sense is left out too. */
export function readFertiliserBrands(rows: SiexRow[]): FertiliserBrand[] {
  return rows
    .filter((row) => row[brandHeadings.maker])
    .flatMap((row) => ifSound(fertiliserBrandShape(brandIn(row))))
    .filter(agreesWithItsName);
}

export function readBasicSubstances(rows: SiexRow[]): BasicSubstance[] {
  const { code, name, purpose } = substanceHeadings;
  return rows.flatMap((row) =>
    ifSound(
      basicSubstanceShape({
        code: codeIn(row[code]),
        name: row[name],
        purpose: row[purpose] ?? '',
      }),
    ),
  );
}

/** Within a third, since a liquid may be named by volume, and a phosphate by its soluble part. */
function agreesWithItsName(brand: FertiliserBrand): boolean {
  const grade = readGrade(brand.name) ?? brand;
  return (['n', 'p', 'k'] as const).every((nutrient) => {
    const [named, listed] = [Number(grade[nutrient]), Number(brand[nutrient])];
    return Math.abs(named - listed) <= Math.max(1, named / 3, listed / 3);
  });
}

export function ifSound<Item>(read: Item | type.errors): Item[] {
  return read instanceof type.errors ? [] : [read];
}

function codeIn(cell: string | undefined): number | null {
  return cell ? Number(cell) : null;
}

function brandIn(row: SiexRow): object {
  const cell = (column: keyof typeof brandHeadings) => row[brandHeadings[column]] ?? '';
  const figure: Figure = (column) => Number(cell(column).replace(',', '.'));
  const name = withoutMaker(cell('name'), cell('maker'));
  const grade = readGrade(name);
  const isLiquid = cell('state') === 'Líquido';
  const p = asOnLabel(figure('p'), [figure('pInCitrate'), figure('pInWater')], grade?.p);
  const k = asOnLabel(figure('k'), [figure('kInWater')], grade?.k);

  return {
    code: codeIn(cell('code')),
    name,
    maker: cell('maker') === anyMaker ? '' : cell('maker'),
    materialClass: codeIn(cell('materialClass')),
    isLiquid,
    n: String(figure('n')),
    p: String(p),
    k: String(k),
    // A solid's is that of the heap, which converts no dose.
    density: isLiquid && figure('density') > 0 ? String(figure('density')) : null,
    ...nitrogenFormsIn(figure),
    solublePhosphorus: partOf(p, figure('pInWater')),
  };
}

function withoutMaker(name: string, maker: string): string {
  const ending = ` de ${maker}`.toLowerCase();
  const own = name.toLowerCase().endsWith(ending) ? name.slice(0, -ending.length) : name;
  const softHyphen = '\u00ad';
  return own.replaceAll(softHyphen, '').replace(/\s+/g, ' ');
}

/** FEGA works many oxides back from their element, so that a label's 14 reads 14.128, and omits a few. */
function asOnLabel(total: number, solubleParts: number[], inName: Decimal | undefined): number {
  const soluble = solubleParts.filter((part) => part > 0);
  const declared = inName === undefined ? soluble : [Number(inName), ...soluble];
  if (total === 0 && soluble.length > 0) return declared[0] ?? total;
  return declared.find((share) => Math.abs(share - total) <= total * conversionError) ?? total;
}

/** The list writes zero for what it does not know. */
function partOf(total: number, part: number): string | null {
  return part > total || (part === 0 && total > 0) ? null : String(part);
}

function nitrogenFormsIn(figure: Figure): object {
  const together = nitrogenForms.reduce((total, form) => total + figure(form), 0);
  if (Math.abs(together - figure('n')) > figure('n') * roundingOfForms) return {};
  return Object.fromEntries(nitrogenForms.map((form) => [form, String(figure(form))]));
}
