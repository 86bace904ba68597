import isEqual from 'fast-deep-equal';

import { keepingFirstTank, type Machine, type MachineBody, machineShape } from '../farms/machine';
import { type Person, type PersonBody, personShape } from '../farms/person';
import { pick } from '../values/pick';
import type { Saved } from '../values/saved';
import { bareCodeOf } from '../values/text';
import { agree, clash, nameKeyOf, taxKeyOf } from './marks';
import { hasAny, type Merge, mergeDetails } from './mergeDetails';

/** A listed person or machine, and what it does to the farm's own. With none stored, it is new. */
export type PlannedCrew<Body> = Merge<Body> & { listed: Body; stored: Saved<Body> | null };

type Kind<Body> = {
  isSame(one: Body, other: Body): boolean;
  merge(before: Body, listed: Body, replaces: boolean): Merge<Body>;
};

const people: Kind<PersonBody> = {
  isSame(one, other) {
    const taxIds = [taxKeyOf(one.taxId), taxKeyOf(other.taxId)] as const;
    if (clash(...taxIds)) return false;
    return (
      agree(...taxIds) ||
      agree(bareCodeOf(one.ropoNumber), bareCodeOf(other.ropoNumber)) ||
      agree(nameKeyOf(one.name), nameKeyOf(other.name))
    );
  },
  merge(before, listed, replaces) {
    const merge = mergeDetails<PersonBody>(
      before,
      pick(listed, ['name', 'taxId', 'ropoNumber']),
      replaces,
    );
    const cards = joined(before.cards, listed.cards);
    if (cards && personShape.get('cards').allows(cards)) merge.changes.cards = cards;
    return merge;
  },
};

const machines: Kind<MachineBody> = {
  isSame(one, other) {
    const numbers = [one.registerNumber, other.registerNumber] as const;
    return (
      agree(...numbers) || (!clash(...numbers) && agree(nameKeyOf(one.name), nameKeyOf(other.name)))
    );
  },
  merge(before, listed, replaces) {
    const stated = pick(listed, ['name', 'registerNumber', 'tankCapacityL', 'boughtOn']);
    const merge = mergeDetails<MachineBody>(before, stated, replaces);
    const { changes } = merge;
    if (changes.registerNumber) changes.register = listed.register;
    if (changes.tankCapacityL)
      changes.firstTankCapacityL = keepingFirstTank(
        { ...before, ...changes },
        before,
      ).firstTankCapacityL;

    const inspections = joined(before.inspections, listed.inspections)?.sort();
    if (inspections && machineShape.get('inspections').allows(inspections))
      changes.inspections = inspections;
    return merge;
  },
};

export function planPeople(
  listed: PersonBody[],
  stored: Person[],
  replaces: boolean,
): PlannedCrew<PersonBody>[] {
  return plan(people, joinRepeats(people, listed), stored, replaces);
}

export function planMachines(
  listed: MachineBody[],
  stored: Machine[],
  replaces: boolean,
): PlannedCrew<MachineBody>[] {
  const distinct = joinRepeats(machines, listed).map((machine): MachineBody => ({
    ...machine,
    firstTankCapacityL: 'unchanged',
  }));
  return plan(machines, distinct, stored, replaces);
}

export function changesCrew({
  stored,
  changes,
}: {
  stored: object | null;
  changes: object;
}): boolean {
  return stored === null || hasAny(changes);
}

function plan<Body>(
  kind: Kind<Body>,
  rows: Body[],
  stored: Saved<Body>[],
  replaces: boolean,
): PlannedCrew<Body>[] {
  const free = new Set(stored);
  const matches = new Map<Body, Saved<Body>>();
  // Two sprayers may share a name, so those that agree in everything are paired first.
  for (const fits of [(one: Body, other: Body) => isRepeat(kind, one, other), kind.isSame]) {
    for (const listed of rows.filter((row) => !matches.has(row))) {
      const found = [...free].find((one) => fits(one, listed));
      if (found === undefined) continue;
      free.delete(found);
      matches.set(listed, found);
    }
  }

  return rows.map((listed) => {
    const match = matches.get(listed) ?? null;
    const merge = match ? kind.merge(match, listed, replaces) : { changes: {}, differences: {} };
    return { listed, stored: match, ...merge };
  });
}

/** A list gives someone's second card, or a machine's second inspection, on a row of its own. */
function joinRepeats<Body>(kind: Kind<Body>, rows: Body[]): Body[] {
  const distinct: Body[] = [];
  for (const row of rows) {
    const first = distinct.find((one) => isRepeat(kind, one, row));
    if (first === undefined) distinct.push(row);
    else distinct[distinct.indexOf(first)] = { ...first, ...kind.merge(first, row, false).changes };
  }
  return distinct;
}

function isRepeat<Body>(kind: Kind<Body>, one: Body, other: Body): boolean {
  if (!kind.isSame(one, other)) return false;
  return Object.keys(kind.merge(one, other, false).differences).every((field) => field === 'name');
}

/** Null when the list adds nothing. */
function joined<Item>(own: Item[], listed: Item[]): Item[] | null {
  const added = listed.filter((item) => !own.some((one) => isEqual(one, item)));
  return added.length > 0 ? [...own, ...added] : null;
}
