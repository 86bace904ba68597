export type CatalogueRoutes = {
  Help: undefined;
};
