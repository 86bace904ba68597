import type { RecordFormParameters } from './records';

export type TreatmentRoutes = {
  Treatment: RecordFormParameters & {
    incidentId?: string;
    recommendationId?: string;
    /** Opens that recommendation on its first dose. */
    adjusts?: boolean;
    /** Starts with a product from outside the catalogue. */
    outside?: boolean;
  };
  /** With no farm, for every client that grows a crop. */
  Recommend: { farmId?: string };
  Recommendation: { recommendationId: string };
  Recommendations: { farmId: string };
  SignTreatments: { farmId?: string };
};
