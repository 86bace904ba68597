const mostSections = 4;

/** A vertical axis of round whole numbers, whose top is above the highest value. */
export function countAxis(highest: number): { step: number; sections: number } {
  const leastStep = Math.max(1, (highest + 1) / mostSections);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const factor = [1, 2, 5].find((round) => round * magnitude >= leastStep) ?? 10;
  const step = factor * magnitude;

  return { step, sections: Math.floor(highest / step) + 1 };
}

/** Which of these rising positions have room for a label. The last one always has. */
export function labelledIndexes(positions: number[], labelWidth: number): Set<number> {
  const labelled = new Set<number>();
  let nextLabelAt = Infinity;

  for (const [index, position] of [...positions.entries()].reverse()) {
    if (nextLabelAt - position < labelWidth) continue;
    labelled.add(index);
    nextLabelAt = position;
  }
  return labelled;
}
