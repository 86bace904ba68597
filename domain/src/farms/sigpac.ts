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

/** Stands for the enclosure where a list gave only the parcel. SIGPAC numbers its own from 1. */
export const unknownEnclosure = 0;

export function lacksEnclosure(reference: string): boolean {
  return reference.endsWith(`:${unknownEnclosure}`);
}

/** Only such a reference can be looked up in SIGPAC or declared to SIEX. */
export function namesEnclosure(reference: string): boolean {
  return reference !== '' && !lacksEnclosure(reference);
}

export function parcelReferenceOf(reference: string): string {
  return reference.replace(/:\d+$/, '');
}

/** Without the number that stands for an unknown enclosure. */
export function knownPartOf(reference: string): string {
  return lacksEnclosure(reference) ? parcelReferenceOf(reference) : reference;
}

/** Whether `fuller` says all that `reference` does, which may be nothing or only the parcel. */
export function completes(fuller: string, reference: string): boolean {
  return reference === '' || `${fuller}:`.startsWith(`${knownPartOf(reference)}:`);
}

export function mayBeSameLand(one: string, other: string): boolean {
  return completes(one, other) || completes(other, one);
}
