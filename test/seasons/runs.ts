/** fast-check's settings. `SEASON_RUNS` takes the place of a property's usual number of runs. */
export function runsOf(usualRuns) {
  return {
    numRuns: Number(process.env.SEASON_RUNS ?? usualRuns),
    seed: Number(process.env.SEASON_SEED ?? 1),
    includeErrorInReport: true,
  };
}
