import type { Figure } from './figures';

/** A limit, and the label's sentence that states it. */
export type Quoted<Value> = { value: Value; quote: string };

type QuotedFigure = Figure & Quoted<number>;

export function highestOf(
  figures: Figure[],
  valueOf: (figure: Figure) => number,
): QuotedFigure | null {
  return inOrder(figures, valueOf).at(-1) ?? null;
}

export function lowestOf(
  figures: Figure[],
  valueOf: (figure: Figure) => number,
): QuotedFigure | null {
  return inOrder(figures, valueOf)[0] ?? null;
}

function inOrder(figures: Figure[], valueOf: (figure: Figure) => number): QuotedFigure[] {
  return figures
    .map((figure) => ({ ...figure, value: valueOf(figure) }))
    .filter(({ value }) => value > 0)
    .sort((one, other) => one.value - other.value);
}
