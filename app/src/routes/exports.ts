export type ExportRoutes = {
  Export: { farmId: string; campaignId: string };
  ExportMany: undefined;
};
