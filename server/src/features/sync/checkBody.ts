import type { Change } from '@notebook/domain/api/sync';
import { type BodyOf, bodyShapes, type TableName, tableNames } from '@notebook/domain/rows/tables';
import type { ArkErrors } from 'arktype';

type BodyCheck = (body: unknown) => BodyOf<TableName> | ArkErrors;

// A phone spreads a body over its row, so a stray `authorId` must never reach one. No shape is
// recursive, so refusing undeclared keys also bounds how deep a body can be.
const strictShapes = Object.fromEntries(
  tableNames.map((table) => [table, bodyShapes[table].onDeepUndeclaredKey('reject')]),
) as Record<TableName, (typeof bodyShapes)[TableName]>;

export function checkBody({ table, body }: Change): BodyOf<TableName> | ArkErrors {
  const check: BodyCheck = strictShapes[table];
  return check(body);
}
