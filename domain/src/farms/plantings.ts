import type { Planting, PlotBody } from './plot';

export function lastPlanting({ plantings }: Pick<PlotBody, 'plantings'>): Planting {
  return plantings.at(-1) ?? plantings[0];
}

/** The earlier plantings, if there are any, and then the last. */
export function plantingsEndingIn(earlier: Planting[], last: Planting): PlotBody['plantings'] {
  const [first, ...others] = earlier;
  return first === undefined ? [last] : [first, ...others, last];
}
