export const tutorialIds = [
  'first-farm',
  'treatment',
  'incidents-and-traps',
  'offline',
  'advisor',
  'export',
] as const;
export type TutorialId = (typeof tutorialIds)[number];

export type CatalogueRoutes = {
  Help: undefined;
  Tutorial: { tutorialId: TutorialId };
  Support: undefined;
  Rules: undefined;
  MyChanges: undefined;
};
