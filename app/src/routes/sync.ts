import type { TableName } from '@notebook/domain/rows/tables';

export type SyncRoutes = {
  Advisors: { farmId: string };
  LinkFarm: undefined;
  DeleteFarm: { farmId: string };
  NeedsAttention: undefined;
  Conflict: { table: TableName; rowId: string };
  RowHistory: { table: TableName; rowId: string };
};
