import fc from 'fast-check';

// `fields` gives each field of a form the values that it may be set to.

export const anyFilling = (fields) =>
  fc.record(
    Object.fromEntries(
      Object.entries(fields).map(([name, values]) => [name, fc.constantFrom(...values)]),
    ),
  );

export const anyChangeOf = (fields) =>
  fc.oneof(...Object.entries(fields).map(([name, values]) => anyFilling({ [name]: values })));

export const someOf = (...changes) =>
  fc.array(fc.oneof(...changes), { maxLength: 12, size: 'max' });

export const valuesOf = (fields, sheet) =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, sheet[name]]));
