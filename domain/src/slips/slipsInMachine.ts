import type { MachineBody } from '../farms/machine';
import type { Day } from '../values/day';
import { type Slip, slipsAdded, slipsInPastDay } from './slip';

/** A purchase or an inspection in the future would put off the reminder of the next inspection. */
export function slipsInMachine(
  machine: MachineBody,
  edited: MachineBody | null,
  today: Day,
): Slip[] {
  const slipsIn = ({ boughtOn, inspections }: MachineBody) =>
    [...new Set([boughtOn ?? today, ...inspections])].flatMap((day) => slipsInPastDay(day, today));
  return slipsAdded(edited ? slipsIn(edited) : [], slipsIn(machine));
}
