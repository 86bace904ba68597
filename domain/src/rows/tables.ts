import { campaignShape } from '../farms/campaign';
import { farmShape } from '../farms/farm';
import { machineShape } from '../farms/machine';
import { personShape } from '../farms/person';
import { plotShape } from '../farms/plot';
import { plotGroupShape } from '../farms/plotGroup';
import { incidentShape } from '../incidents/incident';
import { messageShape, readMarkerShape } from '../messages/message';
import { trapCountShape, trapShape } from '../monitoring/trap';
import { outlineShape } from '../outlines/outline';
import { paperShape } from '../papers/paper';
import { photoShape } from '../photos/photo';
import { recommendationShape } from '../recommendations/recommendation';
import { signatureShape } from '../recommendations/signature';
import { recipeShape } from '../records/recipe';
import { type RecordBody, recordShape, shapesByRecordType } from '../records/record';
import { purchaseShape } from '../stock/purchase';
import { stockCountShape } from '../stock/stockCount';
import type { Saved } from '../values/saved';

/** Every synced table, with the shape of its rows' bodies. */
export const bodyShapes = {
  farms: farmShape,
  plots: plotShape,
  outlines: outlineShape,
  plot_groups: plotGroupShape,
  campaigns: campaignShape,
  people: personShape,
  machines: machineShape,
  recipes: recipeShape,
  records: recordShape,
  photos: photoShape,
  incidents: incidentShape,
  traps: trapShape,
  trap_counts: trapCountShape,
  messages: messageShape,
  read_markers: readMarkerShape,
  recommendations: recommendationShape,
  signatures: signatureShape,
  purchases: purchaseShape,
  stock_counts: stockCountShape,
  papers: paperShape,
};

export type TableName = keyof typeof bodyShapes;
export const tableNames = Object.keys(bodyShapes) as TableName[];

export type BodyOf<Table extends TableName> = (typeof bodyShapes)[Table]['infer'];
export type Bodies = { [Table in TableName]: BodyOf<Table> };
export type RowOf<Table extends TableName> = Saved<BodyOf<Table>>;

/** One version of a row, as the server took it. A deletion has the body that it deleted. */
export type SentRow<Table extends TableName> = {
  [Name in Table]: { table: Name; row: RowOf<Name>; deleted: boolean };
}[Table];

/** Throws unless the body is valid. A record takes its own type's shape, which compiles far sooner. */
export function assertBody(table: TableName, body: object): BodyOf<TableName> {
  const shape =
    table === 'records' ? shapesByRecordType[(body as RecordBody).type] : bodyShapes[table];
  return shape.assert(body);
}

const tablesOfOwnWords: TableName[] = ['messages', 'read_markers', 'recommendations', 'signatures'];

/** A change to such a table speaks in its editor's name, so nobody else may ever send it. */
export function holdsOwnWords(table: TableName): boolean {
  return tablesOfOwnWords.includes(table);
}
