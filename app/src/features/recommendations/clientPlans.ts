import type { Growing } from '@notebook/domain/catalogue/offers';
import { growingOf } from '@notebook/domain/farms/growing';
import { areaOn, landOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { sharesPlot } from '@notebook/domain/records/envelope';
import type { Mix } from '@notebook/domain/records/treatment';
import type { Verdict } from '@notebook/domain/treatments/checkTreatment';
import type { Block, TreatmentFinding } from '@notebook/domain/treatments/findings';
import type { Surroundings } from '@notebook/domain/treatments/surroundings';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { byName } from '@notebook/domain/values/text';
import isEqual from 'fast-deep-equal';

import { finishMix } from '../../assistant/finishMix';
import type { MixView } from '../../assistant/mixView';
import { readSurroundings } from '../../database/queries/surroundings';
import { readRow, selectRows } from '../../database/readRows';
import type { Database } from '../../services/databases';

type GrownCrop = { growing: Growing; plotsByFarm: Map<string, Plot[]> };

/** What all the farms on this phone grow on a day, the commonest first. */
export function readGrownCrops(db: Database, day: Day): GrownCrop[] {
  const grown = selectRows(db, 'plots')
    .filter((plot) => !landOn(plot, day).archived)
    // Every product is offered, and organic plots are left out later of those not allowed on them.
    .map((plot) => ({ plot, growing: { ...growingOf([plantingOn(plot, day)]), organic: false } }));

  return [...groupBy(grown, ({ growing }) => `${growing.crop} ${growing.setting}`).values()]
    .flatMap((group) =>
      group.slice(0, 1).map(({ growing }) => ({
        growing,
        plotsByFarm: groupBy(
          group.map(({ plot }) => plot),
          (plot) => plot.farmId,
        ),
      })),
    )
    .sort((one, other) => other.plotsByFarm.size - one.plotsByFarm.size);
}

export type Client = { farmId: string; name: string; around: Surroundings };

export function readClients(db: Database, growing: Growing | undefined, date: Day): Client[] {
  const grown = growing && readGrownCrops(db, date).find((crop) => isEqual(crop.growing, growing));

  return [...(grown?.plotsByFarm ?? [])]
    .map(([farmId, plots]) => ({
      farmId,
      name: readRow(db, 'farms', farmId)?.name ?? '',
      around: readSurroundings(db, farmId, { date, plotIds: plots.map(({ id }) => id) }),
    }))
    .sort(byName);
}

export type ClientPlan = Omit<Client, 'around'> & {
  plots: Plot[];
  /** Null when no plot is left. */
  mix: Mix | null;
  leftOut: { plot: Plot; block: Block }[];
  warnings: TreatmentFinding[];
};

/** Checks the mix on each of a client's plots alone, and scales it to those that may have it. */
export function planFor(
  { around, ...client }: Client,
  { values, spread, growing, judge }: MixView,
): ClientPlan {
  function tryOn(plots: Plot[]): Verdict & { mix: Mix | null } {
    const mix = finishMix(
      values.lines,
      { ...spread, areaHa: areaOn(plots, around.date) },
      growing.crop,
    );
    if (mix === null) return { mix, blocks: [], warnings: [] };

    const job = { ...mix, date: around.date, plotIds: plots.map(({ id }) => id), windSpeed: null };
    const treatments = around.treatments.filter((treatment) => sharesPlot(treatment, job));
    return { mix, ...judge(job, { ...around, plots, treatments }) };
  }

  const leftOut = around.plots.flatMap((plot) =>
    tryOn([plot])
      .blocks.slice(0, 1)
      .map((block) => ({ plot, block })),
  );
  const plots = around.plots.filter((plot) => !leftOut.some((out) => out.plot === plot));
  const { mix, warnings } = tryOn(plots);
  return { ...client, plots, mix, leftOut, warnings };
}
