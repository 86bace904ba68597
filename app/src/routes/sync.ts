import type { TableName } from '@notebook/domain/rows/tables';

export type SyncRoutes = {
  Advisors: { farmId: string };
  LinkFarm: undefined;
  DeleteFarm: { farmId: string };
  NeedsAttention: undefined;
  Conflict: { revision: string };
  RowHistory: { farmId: string; table: TableName; rowId: string };
};
