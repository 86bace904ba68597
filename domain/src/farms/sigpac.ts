import { type } from 'arktype';

import { refuse } from '../values/problems';

type SigpacParts = {
  province: number;
  municipality: number;
  aggregate: number;
  zone: number;
  polygon: number;
  parcel: number;
  enclosure: number;
};

const sevenParts = /^(\d{1,2}):(\d{1,3}):(\d{1,3}):(\d{1,3}):(\d{1,3}):(\d{1,5}):(\d{1,5})$/;

/** Stored as `37:70:0:0:503:51:1`, or empty. It has no check digit, and plots may share one. */
export const sigpacReferenceShape = type('string <= 60')
  .pipe((typed) =>
    typed
      .trim()
      .split(/[\s:/.,;-]+/)
      .map((part) => part.replace(/^0+(?=\d)/, ''))
      .join(':'),
  )
  .narrow(
    (reference, context) =>
      reference === '' || sevenParts.test(reference) || refuse(context, 'wrong-sigpac-reference'),
  );

export function splitSigpacReference(reference: string): SigpacParts | null {
  const parts = sevenParts.exec(reference);
  if (parts === null) return null;

  return {
    province: Number(parts[1]),
    municipality: Number(parts[2]),
    aggregate: Number(parts[3]),
    zone: Number(parts[4]),
    polygon: Number(parts[5]),
    parcel: Number(parts[6]),
    enclosure: Number(parts[7]),
  };
}
