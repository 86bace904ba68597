import type { Warning } from '../findings';
import type { Job } from '../surroundings';

/** Metres a second: Royal Decree 1311/2012, article 31. */
const strongestWind = 3;

export function strongWind({ windSpeed }: Job): Warning | null {
  if (windSpeed === null || Number(windSpeed) <= strongestWind) return null;
  return { code: 'strong-wind', windSpeed };
}
