import * as ExpoLocation from 'expo-location';

import type { Fix, Location } from '../services/location';

const goodEnoughM = 15;
/** A rough first fix usually sharpens within seconds. */
const sharpeningMs = 5000;
const timeLimitMs = 30_000;
const unknownAccuracyM = 1000;

export const location: Location = {
  async current() {
    const permission = await ExpoLocation.requestForegroundPermissionsAsync();
    if (!permission.granted) return 'refused';
    return (await bestFix()) ?? 'unavailable';
  },
};

/** It watches, since a single reading has no time limit and may be the last field's. */
async function bestFix(): Promise<Fix | null> {
  let best: Fix | null = null;
  let finish = (): void => undefined;
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const timers = [setTimeout(finish, timeLimitMs)];

  function hear({ coords }: ExpoLocation.LocationObject): void {
    const accuracyM = coords.accuracy ?? unknownAccuracyM;
    if (best === null) timers.push(setTimeout(finish, sharpeningMs));
    if (best === null || accuracyM <= best.accuracyM)
      best = { position: [coords.longitude, coords.latitude], accuracyM };
    if (accuracyM <= goodEnoughM) finish();
  }

  const options = { accuracy: ExpoLocation.Accuracy.Highest, distanceInterval: 0 };
  // It is refused when location is switched off, and the user leaves it so.
  const watching = ExpoLocation.watchPositionAsync(options, hear, finish).catch(finish);
  await finished;
  timers.forEach(clearTimeout);
  void watching.then((subscription) => subscription?.remove());
  return best;
}
