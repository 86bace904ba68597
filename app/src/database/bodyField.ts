import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export type FieldOf<Body> = Body extends unknown ? keyof Body & string : never;
type ValueOf<Body, Field> = Body extends unknown ? Body[Field & keyof Body] : never;

/** SQLite gives a boolean as 0 or 1, and a list or an object as its JSON. */
type InSql<Value> = Value extends boolean ? number : Value extends object ? string : Value;

type TableOf<Body> = { body: SQLWrapper; $inferSelect: { body: Body } };

/** One field of a table's bodies, for use in a query. The compiler checks its name. */
export function bodyField<Body, Field extends FieldOf<Body>>(
  table: TableOf<Body>,
  field: Field,
): SQL<InSql<ValueOf<Body, Field>>> {
  return sql`${jsonField<Body>(table.body, field)}`;
}

/** The same for any other JSON, whose type the caller names. */
export function jsonField<Json>(json: SQLWrapper, field: FieldOf<Json>): SQL {
  // The name is written out, since SQLite would not match a bound one with an index on the field.
  return sql`${json} ->> ${sql.raw(`'${field}'`)}`;
}

type ItemOf<List> = List extends (infer Item)[] ? Item : never;

/** A field of one item of a list in the bodies. It takes one path, so the list is not parsed again. */
export function itemField<Body, List extends FieldOf<Body>>(
  table: TableOf<Body>,
  list: List,
  index: SQL,
  field: FieldOf<ItemOf<ValueOf<Body, List>>>,
): SQL {
  return sql`${table.body} ->> (${`$.${list}[`} || (${index}) || ${`].${field}`})`;
}
