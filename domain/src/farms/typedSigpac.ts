import { type MunicipalityCode, municipalityKeyOf } from '../catalogue/fegaLists';
import { knownPartOf, splitSigpacReference } from './sigpac';

/** `reference` has seven parts for an enclosure, and the first six for a parcel. */
type Place = { kind: 'enclosure' | 'parcel'; reference: string; municipality: MunicipalityCode };

export type TypedSigpac = Place | { kind: 'blank' | 'unreadable' | 'no-municipality' };

const partsOfParcel = 6;

/**
 * Reads polygon, parcel and perhaps enclosure: "12/45/1". Aggregate and zone may go before them,
 * and before those the province and municipality, which then outrank the chosen one.
 */
export function readTypedSigpac(typed: string, chosen: MunicipalityCode | null): TypedSigpac {
  if (typed.trim() === '') return { kind: 'blank' };

  const numbers = typed.match(/\d+/g)?.map(Number) ?? [];
  if (/[^\d\s:/.,;-]/.test(typed) || numbers.length < 2) return { kind: 'unreadable' };
  if (numbers.length >= partsOfParcel) return placeOf(numbers.join(':'));
  if (chosen === null) return { kind: 'no-municipality' };

  const aggregateAndZone = numbers.length < 4 ? [0, 0] : [];
  return placeOf([municipalityKeyOf(chosen), ...aggregateAndZone, ...numbers].join(':'));
}

/** What is typed for a reference beside its municipality. Aggregate and zone show only if it has them. */
export function shortSigpacOf(reference: string): string {
  return knownPartOf(reference)
    .replace(/^\d+:\d+:(0:0:)?/, '')
    .replaceAll(':', '/');
}

function placeOf(typed: string): TypedSigpac {
  const reference = splitSigpacReference(typed) ? knownPartOf(typed) : typed;
  const enclosure = splitSigpacReference(reference);
  const parts = enclosure ?? splitSigpacReference(`${reference}:1`);
  if (parts === null) return { kind: 'unreadable' };

  const { province, municipality } = parts;
  return {
    kind: enclosure ? 'enclosure' : 'parcel',
    reference,
    municipality: { province, municipality },
  };
}
