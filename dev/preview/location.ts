import type { Location } from '../../app/src/services/location';
import { origin } from '../district/ground';

/** A computer that cannot tell where it is stands in the invented district. */
export const browserLocation: Location = {
  current: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy }),
        (error) =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'refused' : { position: origin, accuracyM: 5 },
          ),
        { timeout: 5000 },
      ),
    ),
};
