/** fast-check's settings. `SIEX_RUNS` takes the place of a property's usual number of runs. */
export function runsOf(usualRuns) {
  return {
    numRuns: Number(process.env.SIEX_RUNS ?? usualRuns),
    seed: Number(process.env.SIEX_SEED ?? 1),
    includeErrorInReport: true,
    // A whole farm takes many minutes to shrink, and the failure names the id at fault.
    endOnFailure: true,
  };
}
