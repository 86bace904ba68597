import { type } from 'arktype';

import { dayShape } from '../values/day';
import { positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { machineNumberShape } from './identifiers';

export const machineRegisters = ['roma', 'reganip'] as const;

export const machineShape = type({
  name: nameShape,
  /** A machine is in one register or the other, never both. */
  register: type.enumerated(...machineRegisters),
  registerNumber: machineNumberShape,
  handHeld: 'boolean',
  tankCapacityL: positiveDecimalShape.or('null'),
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
  boughtOn: null,
  inspections: [],
};
