// The phone cannot measure text before it prints, so lines are broken here by the widths of
// Helvetica, Arial and Roboto, rounded up. Every row's height is then known exactly.

const widthsInEms: [characters: string, width: number][] = [
  ["ijlíI.,:;'|! \u00a0·/ft", 0.3],
  ['r()[]-º³²₂₅"', 0.38],
  ['cksvxyzJ', 0.53],
  ['abdeghnopquáéóúüñ0123456789L', 0.57],
  ['ABCDEFGHKNOPQRSTUVXYZÁÉÍÓÚÑw+=', 0.74],
];
const widths = new Map(
  widthsInEms.flatMap(([characters, width]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

export function widthOf(text: string): number {
  let total = 0;
  for (const character of text) total += widths.get(character) ?? 0.95;
  return total;
}

/** The pieces that a line may break between. "27 %" is one. */
export function wordsOf(text: string): string[] {
  return text.split(/\r?\n|[ \t]+(?![% \t])/);
}

/** Breaks at spaces, and inside a word only when the word alone is too wide. */
export function wrapText(text: string, ems: number): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => {
    if (widthOf(paragraph) <= ems) return paragraph;
    const words = wordsOf(paragraph).flatMap((word) =>
      widthOf(word) <= ems ? word : fillLines([...word], '', ems),
    );
    return fillLines(words, ' ', ems);
  });
}

function fillLines(pieces: string[], joint: string, ems: number): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const last = lines.at(-1);
    if (last !== undefined && widthOf(last + joint + piece) <= ems)
      lines[lines.length - 1] = last + joint + piece;
    else lines.push(piece);
  }
  return lines;
}
