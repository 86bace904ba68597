import type { Enclosure } from '@notebook/domain/api/map';
import { hasZones, type SigpacLand } from '@notebook/domain/enclosures/land';
import type { PlotFacts } from '@notebook/domain/farms/plotStates';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { pick } from '@notebook/domain/values/pick';

import type { ValuesOf } from '../../forms/values';
import { blankFacts } from './plotFacts';

type Offered = SigpacLand & Partial<Pick<PlotFacts, 'areaHa'>>;
export type Fillable = readonly (keyof Offered)[];

/** What SIGPAC has put in a form. It is kept in the draft, to be taken out if the reference changes. */
export type WithFill = {
  fromSigpac: { sigpacRef: string; filled: Offered; outline: Geometry | null } | null;
};
export type FilledValues = ValuesOf<PlotFacts> & WithFill;

/** On a saved plot, "in no zone" may be the user's answer. */
export const fillableWhenSaved: Fillable = ['landUse', 'sigpacAreaHa'];
export const fillableWhenNew: Fillable = [
  ...fillableWhenSaved,
  'areaHa',
  'nitrateZone',
  'protectedZone',
];

/** The changes that fill what is blank. Each value is filled once, so the user can blank it again. */
export function fillFrom(
  values: FilledValues,
  { sigpacRef, outline }: Enclosure,
  land: SigpacLand,
  fillable: Fillable,
): Partial<FilledValues> {
  const before = values.fromSigpac?.filled ?? {};
  const offered: Offered = { ...land, areaHa: land.sigpacAreaHa ?? undefined };
  const filled = pick(
    offered,
    fillable.filter(
      (name) =>
        offered[name] !== undefined && values[name] === blankFacts[name] && !(name in before),
    ),
  );
  // A plot saved before its zones came is left to "Get outlines", which offers them.
  const kept = hasZones(land) ? outline : null;
  return { ...filled, fromSigpac: { sigpacRef, outline: kept, filled: { ...before, ...filled } } };
}

/** The changes that blank what was filled, and that the user has not changed since. */
export function withdrawFill(values: FilledValues): Partial<FilledValues> {
  const filled = values.fromSigpac?.filled ?? {};
  const untouched = fillableWhenNew.filter((name) => values[name] === filled[name]);
  return { ...pick(blankFacts, untouched), fromSigpac: null };
}

export function differsFrom(values: FilledValues, land: SigpacLand): boolean {
  return (Object.keys(land) as (keyof SigpacLand)[]).some((name) => values[name] !== land[name]);
}
