import { createHash } from 'node:crypto';

/** A whole number from `least` to `most`, both included. */
export type Random = (least: number, most: number) => number;

export function seededRandom(seed: number): Random {
  let draws = 0;
  return (least, most) => {
    const drawn = createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE();
    return least + (drawn % (most - least + 1));
  };
}
