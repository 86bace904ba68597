import type { Services } from '../../server/src/services';

export const seedDemo: (services: Services) => Promise<void> = async () => {};
