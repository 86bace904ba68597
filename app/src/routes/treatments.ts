export type TreatmentRoutes = {
  Treatment: {
    farmId: string;
    plotIds?: string[];
    incidentId?: string;
    recordId?: string;
    repeatOf?: string;
    details?: boolean;
  };
  OutsideTreatment: { farmId: string; plotIds?: string[] };
  Recommend: { farmId?: string };
  Recommendation: { recommendationId: string };
  SignTreatments: { farmId?: string };
};
