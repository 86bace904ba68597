/** Of the figures that are known. Null where none is. */
export function highest(figures: (number | null)[]): number | null {
  const known = figures.filter((figure) => typeof figure === 'number');
  return known.length > 0 ? Math.max(...known) : null;
}

export function lowest(figures: (number | null)[]): number | null {
  const known = figures.filter((figure) => typeof figure === 'number');
  return known.length > 0 ? Math.min(...known) : null;
}
