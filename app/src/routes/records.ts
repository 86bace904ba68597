import type { RecordType } from '@notebook/domain/records/record';

export type RecordFormParameters = {
  farmId: string;
  /** The plots that a new record starts on. */
  plotIds?: string[];
  /** The record to edit. */
  recordId?: string;
  /** The record that a new one copies. */
  repeatOf?: string;
  details?: boolean;
};

export type RecordRoutes = {
  RecordForm: RecordFormParameters & { type: Exclude<RecordType, 'treatment'> };
  RecordDetail: { recordId: string };
  PlotPage: { farmId: string; plotId: string; campaignId?: string };
};
