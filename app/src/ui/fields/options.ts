import type { ReactNode } from 'react';

export type Option<Value> = { value: Value; label: string; detail?: string; picture?: ReactNode };

export function optionsOf<Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

export function toggled<Value>(chosen: Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}
