import type { RecordType } from '@notebook/domain/records/record';

export type RecordRoutes = {
  RecordForm: {
    farmId: string;
    type: Exclude<RecordType, 'treatment'>;
    plotIds?: string[];
    recordId?: string;
    repeatOf?: string;
    details?: boolean;
  };
  RecordDetail: { recordId: string };
  PlotPage: { farmId: string; plotId: string; campaignId?: string };
};
