import { createReviewer } from '../../app/src/review/reviewer';
import { aCampaign, aFarm, aMachine, aPerson, aPlot } from './builders';
import { localDataWith } from './localData';

const setUp = {
  farms: [aFarm()],
  // 2026 has no row until a test saves one.
  campaigns: [aCampaign()],
  plots: ['north', 'south', 'east'].map((id) => aPlot({ id, nitrateZone: true })),
  people: [aPerson()],
  machines: [aMachine()],
};

/** A treatment's line. */
export const glyphosate = {
  substances: ['Glifosato'],
  origin: { kind: 'outside', reason: 'newer-than-catalogue' },
};

export function reviewAll(reviewNext) {
  while (reviewNext());
}

/** A farm with nothing left to review. `rows` take the place of a table's usual ones. */
export function reviewedFarm(rows = {}) {
  const local = localDataWith({ ...setUp, ...rows });
  const reviewNext = createReviewer(local, '1');
  reviewAll(reviewNext);
  return { local, reviewNext };
}
