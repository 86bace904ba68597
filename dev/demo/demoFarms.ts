import type { Day } from '@notebook/domain/values/day';

import type { DemoFarm } from './farmBook';
import { cerealFarm } from './farms/cerealFarm';
import { greenhouseFarm } from './farms/greenhouseFarm';
import { oliveFarm } from './farms/oliveFarm';
import { pastureFarm } from './farms/pastureFarm';
import { organicVineyard, vineyardWithGaps } from './farms/vineyards';

/** Invented farms, each with all of its last campaign and the current one up to today. */
export function demoFarms(today: Day): DemoFarm[] {
  const ofTheFarmer = [oliveFarm, cerealFarm, pastureFarm];
  const ofOtherClients = [organicVineyard, greenhouseFarm, vineyardWithGaps];
  return [...ofTheFarmer, ...ofOtherClients].map((farmOn) => farmOn(today));
}
