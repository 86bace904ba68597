import type { Day } from '@notebook/domain/values/day';

export const installSampleCatalogue: (
  dataDir: string,
  today: Day,
) => Promise<void> = async () => {};
