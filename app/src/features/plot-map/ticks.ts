import type { Enclosure, EnclosureDetails } from '@notebook/domain/api/map';
import type { Field } from '@notebook/domain/enclosures/cropLines';
import type { Answers } from '@notebook/domain/enclosures/proposals';

import { idOfTap, type Tap } from './fieldShapes';

/** The draft of "Add from map". */
export type Ticks = Answers & {
  step: 'map' | 'review';
  /** Those to which SIGPAC has not answered yet. */
  taps: Tap[];
  fields: (Field & { awaitsDetails: boolean })[];
};

export function noTicks(organic: boolean): Ticks {
  const answers = { organic, crops: {}, plots: {}, nitrateZone: null, protectedZone: null };
  return { ...answers, step: 'map', taps: [], fields: [] };
}

export function withTap({ taps }: Ticks, { position, zoom }: Tap): Partial<Ticks> {
  const tap = { position, zoom };
  return { taps: [...taps.filter((other) => idOfTap(other) !== idOfTap(tap)), tap] };
}

export function withoutTap({ taps }: Ticks, id: string): Partial<Ticks> {
  return { taps: taps.filter((tap) => idOfTap(tap) !== id) };
}

/** Two taps on one field while SIGPAC is slow both mean "this one". */
export function withField({ fields }: Ticks, enclosure: Enclosure): Partial<Ticks> {
  const { sigpacRef } = enclosure;
  if (fields.some((field) => field.enclosure.sigpacRef === sigpacRef)) return {};

  const unknown = {
    nitrateZone: 'unknown',
    protectedZone: 'unknown',
    declared: 'unknown',
  } as const;
  const details = { sigpacRef, ...unknown };
  return { fields: [...fields, { enclosure, details, awaitsDetails: true }] };
}

export function withoutField({ fields, plots }: Ticks, sigpacRef: string): Partial<Ticks> {
  return {
    fields: fields.filter(({ enclosure }) => enclosure.sigpacRef !== sigpacRef),
    plots: Object.fromEntries(
      Object.entries(plots).filter(([key]) => !key.startsWith(`${sigpacRef} `)),
    ),
  };
}

/** What an earlier answer had is not lost to a later one that lacks it. */
export function withDetails(
  { fields }: Ticks,
  sigpacRef: string,
  answer: EnclosureDetails | undefined,
): Partial<Ticks> {
  const known = Object.entries(answer ?? {}).filter(([, value]) => value !== 'unknown');
  return {
    fields: fields.map((field) => {
      if (field.enclosure.sigpacRef !== sigpacRef) return field;
      const details = { ...field.details, ...Object.fromEntries(known) };
      return { ...field, details, awaitsDetails: false };
    }),
  };
}

export function askingAgain({ fields }: Ticks): Partial<Ticks> {
  return {
    fields: fields.map((field) => ({
      ...field,
      awaitsDetails: Object.values(field.details).includes('unknown'),
    })),
  };
}
