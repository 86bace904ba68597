import type { Cell } from '@notebook/domain/plot-lists/sheet';
import { squareMetresPerHectare } from '@notebook/domain/records/perHectare';
import { foldText } from '@notebook/domain/values/text';
import { readTypedNumber } from '@notebook/domain/values/typedNumber';

export type Column = { heading: string; cells: Cell[] };

const areaHeading = /^(sup|area|surface)/;
const statedUnit = /[\s_([]*(?<![a-z])(has?|hect[aá]re[ae]s?|m2|m²)[)\]]?$/i;

/** A crop may cover a small part of its outline, but never much more than the whole. */
const believableShare = { least: 0.02, most: 2 };

export function isAreaColumn({ heading, cells }: Column): boolean {
  return areaHeading.test(foldText(heading)) && cells.some((cell) => readingsIn(cell).length > 0);
}

/**
 * Files seldom say whether an area is in hectares or square metres, so the outlines decide.
 * Null where the column is neither.
 */
export function inHectares(column: Column, drawnHectares: (number | null)[]): Column | null {
  const hectaresAt = (index: number, unitsPerHectare: number) =>
    nearest(
      readingsIn(column.cells[index] ?? '').map((reading) => reading / unitsPerHectare),
      drawnHectares[index] ?? null,
    );
  const usualShare = (unitsPerHectare: number) =>
    median(
      drawnHectares.flatMap((drawn, index) => {
        const stated = hectaresAt(index, unitsPerHectare);
        return drawn && stated ? stated / drawn : [];
      }),
    );

  const stated = statedUnit.exec(column.heading)?.[1];
  const fitting = [1, squareMetresPerHectare]
    .map((unit) => ({ unit, share: usualShare(unit) }))
    .filter(({ share }) => share >= believableShare.least && share <= believableShare.most)
    .sort((one, other) => other.share - one.share)[0]?.unit;
  const unit = fitting ?? (stated && (/^h/i.test(stated) ? 1 : squareMetresPerHectare));
  if (!unit) return null;

  return {
    heading: `${column.heading.replace(statedUnit, '')} (ha)`,
    cells: column.cells.map((cell, index) => {
      const hectares = hectaresAt(index, unit);
      if (hectares === undefined) return cell;
      // A GIS writes 0 for an area that nobody filled in.
      return hectares === 0 ? '' : toSquareMetre(hectares);
    }),
  };
}

function readingsIn(cell: Cell): number[] {
  if (typeof cell === 'number') return [cell];
  return cell.length > 30 ? [] : readTypedNumber(cell).map(Number);
}

/** Of the two readings of `2.125`, the one that the outline bears out. */
function nearest(readings: number[], drawn: number | null): number | undefined {
  if (readings.length < 2) return readings[0];
  if (drawn === null) return undefined;

  const distance = (reading: number) => Math.abs(Math.log(reading / drawn));
  return [...readings].sort((one, other) => distance(one) - distance(other))[0];
}

function median(values: number[]): number {
  return [...values].sort((one, other) => one - other)[Math.floor(values.length / 2)] ?? NaN;
}

/** A sliver keeps one square metre. */
function toSquareMetre(hectares: number): number {
  const squareMetres = Math.round(hectares * squareMetresPerHectare) || Math.sign(hectares);
  return squareMetres / squareMetresPerHectare;
}
