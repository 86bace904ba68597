import type { Cell } from '@notebook/domain/plot-lists/sheet';

const mostColumns = 200;
/** More than any value may have, so that one that is too long is still seen to be. */
const mostCharacters = 300;

/** Each text on one line, and no empty cells at the end. */
export function tidyRow(row: Cell[]): Cell[] {
  const cells = row.slice(0, mostColumns).map((cell) =>
    typeof cell === 'number'
      ? cell
      : cell
          .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
          .trim()
          .slice(0, mostCharacters)
          .normalize('NFC'),
  );
  return cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);
}
