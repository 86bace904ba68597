import { type } from 'arktype';

import { dayShape } from '../values/day';
import { type Decimal, positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { machineNumberShape } from './identifiers';

export const machineRegisters = ['roma', 'reganip'] as const;

/** Royal Decree 1702/2011, article 5. */
export const yearsBetweenInspections = 3;

export const machineShape = type({
  name: nameShape,
  /** A machine is in one register or the other, never both. */
  register: type.enumerated(...machineRegisters),
  registerNumber: machineNumberShape,
  handHeld: 'boolean',
  tankCapacityL: positiveDecimalShape.or('null'),
  /** What the tank held until its capacity was first changed, for treatments that recorded none. */
  firstTankCapacityL: positiveDecimalShape.or("null | 'unchanged'").default('unchanged'),
  boughtOn: dayShape.or('null'),
  inspections: dayShape.array().atMostLength(100),
});

export type MachineBody = typeof machineShape.infer;
export type Machine = Saved<MachineBody>;

export const blankMachine: MachineBody = {
  name: '',
  register: 'roma',
  registerNumber: '',
  handHeld: false,
  tankCapacityL: null,
  firstTankCapacityL: 'unchanged',
  boughtOn: null,
  inspections: [],
};

export function firstTankOf({ firstTankCapacityL, tankCapacityL }: MachineBody): Decimal | null {
  return firstTankCapacityL === 'unchanged' ? tankCapacityL : firstTankCapacityL;
}

/** An edit of a machine, which remembers the first capacity of its tank once that changes. */
export function keepingFirstTank(edited: MachineBody, before: MachineBody): MachineBody {
  const isSameTank = edited.tankCapacityL === before.tankCapacityL;
  return {
    ...edited,
    firstTankCapacityL: isSameTank ? before.firstTankCapacityL : firstTankOf(before),
  };
}
