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

/** A short text that changes whenever one of the shapes gains a field. */
export function fingerprintOf(shapes: Record<string, Shape>): string {
  // ArkType numbers a shape's functions in the order that they load, which says nothing of fields.
  return hashOf(JSON.stringify(shapes).replace(/\$ark\.[^"]*/g, ''));
}

/** FNV-1a, since the phone has no `crypto`. */
function hashOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** A database or a page of the log that is marked with it already has today's defaults. */
export const shapesFingerprint = fingerprintOf(bodyShapes);
