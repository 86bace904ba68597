export type CheckRoutes = {
  NotebookCheck: { farmId: string; campaignId: string };
  WorkList: undefined;
};
