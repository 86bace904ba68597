import type { Services } from '../../services';

export function catalogueRoutes(): void {}

export const latestCatalogueVersion: (services: Services) => string | null = () => null;
