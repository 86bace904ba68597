import type { Location } from '../../app/src/services/location';

export const browserLocation: Location = {
  current: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy }),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable'),
        { timeout: 5000 },
      ),
    ),
};
