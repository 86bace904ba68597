import type { Planting, PlotBody } from './plot';

export function lastPlanting({ plantings }: Pick<PlotBody, 'plantings'>): Planting {
  return plantings.at(-1) ?? plantings[0];
}
