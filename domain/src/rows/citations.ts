import { isCopper } from '../records/copper';
import { hasNitrogen, isManure } from '../records/fertiliser';
import { type ByRecordType, forRecord, type RecordBody } from '../records/record';
import { bareNumber } from '../records/sameProduct';
import { type ByTable, forTable, type TableBody } from './forTable';

/** Raise it with any change to what a row cites, and each phone builds its index again. */
export const citationsVersion = 3;

/** Cited by the records that count towards a plot's limits, whatever their product. */
export const limitedMaterials = { copper: 'material:copper', manure: 'material:manure' };

export const productPrefix = 'product:';

/** All the products that have no number share one id. */
export function citedIdOfProduct({ regNo }: { regNo: string }): string {
  return `${productPrefix}${bareNumber(regNo)}`;
}

type Cited = (string | null)[];

const nothing = (): Cited => [];

const byRecordType: ByRecordType<Cited> = {
  treatment: ({ applicatorId, machineId, recommendationId, incidentId, lines }) => [
    applicatorId,
    machineId,
    recommendationId,
    incidentId,
    ...lines.map(citedIdOfProduct),
    lines.some(isCopper) ? limitedMaterials.copper : null,
  ],
  fertiliser: (body) => [
    body.operatorId,
    body.machineId,
    isManure(body) ? limitedMaterials.manure : null,
  ],
  phenology: nothing,
  work: nothing,
  irrigation: nothing,
  harvest: nothing,
  grazing: nothing,
  'non-chemical': ({ applicatorId, machineId }) => [applicatorId, machineId],
  'treated-seed': (body) => [citedIdOfProduct(body)],
  'store-treatment': (body) => [body.applicatorId, body.machineId, citedIdOfProduct(body)],
  analysis: nothing,
  'fertiliser-plan': nothing,
};

const byTable: ByTable<Cited, []> = {
  farms: nothing,
  plots: nothing,
  // An outline does not keep its plot from being deleted.
  outlines: nothing,
  plot_groups: nothing,
  campaigns: nothing,
  people: nothing,
  machines: nothing,
  recipes: nothing,
  records: (record) => [...record.plotIds, ...forRecord(byRecordType, record)],
  photos: nothing,
  incidents: ({ plotId }) => [plotId],
  traps: ({ plotId }) => [plotId],
  trap_counts: nothing,
  messages: nothing,
  read_markers: nothing,
  recommendations: ({ plotIds, lines }) => [...plotIds, ...lines.map(citedIdOfProduct)],
  signatures: ({ treatmentId }) => [treatmentId],
  purchases: nothing,
  stock_counts: nothing,
  papers: nothing,
};

/** The ids of the rows that a body names, and one made-up id for each product or limited material. */
export function citedIdsOf(row: TableBody): string[] {
  return forTable(byTable, row).filter((id) => id !== null);
}

/** Copper, manure or nitrogen: what a plot can be given too much of. */
export function hasLimitedMaterial(body: RecordBody): boolean {
  if (body.type === 'treatment') return body.lines.some(isCopper);
  return body.type === 'fertiliser' && (isManure(body) || hasNitrogen(body));
}
