import { bodyShapes, type TableName } from './tables';

type Shape = { assert(body: unknown): object };

/** A body from any release, with the default of each field that it lacks, however deep. */
export function withDefaults(table: TableName, body: object): object {
  return withDefaultsOf(bodyShapes[table], body);
}

/** A body that the shape refuses comes back as it is, since it is still someone's record. */
export function withDefaultsOf(shape: Shape, body: object): object {
  try {
    return shape.assert(body);
  } catch {
    return body;
  }
}

/** Text that changes whenever one of the shapes gains a field. */
export function fingerprintOf(shapes: Record<string, Shape>): string {
  // ArkType numbers a shape's functions in the order that they load, which says nothing of fields.
  return JSON.stringify(shapes).replace(/\$ark\.[^"]*/g, '');
}

/** Each database keeps it, and fills its stored bodies when it is opened with another. */
export const shapesFingerprint = fingerprintOf(bodyShapes);
