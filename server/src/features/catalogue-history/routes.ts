export function catalogueHistoryRoutes(): void {}
