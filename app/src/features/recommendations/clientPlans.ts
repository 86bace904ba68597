import { growingOf } from '@notebook/domain/farms/growing';
import { areaOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { sharesPlot } from '@notebook/domain/records/envelope';
import type { Mix } from '@notebook/domain/records/treatment';
import { checkTreatment, type Verdict } from '@notebook/domain/treatments/checkTreatment';
import type { Block, TreatmentFinding } from '@notebook/domain/treatments/findings';
import isEqual from 'fast-deep-equal';

import { finishMix } from '../../assistant/finishMix';
import type { MixView } from '../../assistant/mixView';
import { readActivePlots } from '../../database/queries/farms';
import { readSurroundings } from '../../database/queries/surroundings';
import { readRow } from '../../database/readRows';
import type { Database } from '../../services/databases';

export type ClientPlan = {
  farmId: string;
  name: string;
  plots: Plot[];
  /** Null when no plot is left. */
  mix: Mix | null;
  leftOut: { plot: Plot; block: Block }[];
  warnings: TreatmentFinding[];
};

export function isChosen({ farmId, mix }: ClientPlan, skippedFarmIds: string[]): boolean {
  return mix !== null && !skippedFarmIds.includes(farmId);
}

/** All that a plan takes from the assistant. Being plain values, they can be compared. */
export type AdvisedMix = Pick<MixView, 'spread' | 'growing' | 'products'> & {
  values: Pick<MixView['values'], 'date' | 'lines'>;
};

/** Those that every one of these farms has, and that are therefore about the mix itself. */
export function warningsOfAll([first, ...others]: Pick<
  ClientPlan,
  'warnings'
>[]): TreatmentFinding[] {
  return (first?.warnings ?? []).filter((warning) =>
    others.every(({ warnings }) => warnings.some((other) => isEqual(other, warning))),
  );
}

/** Checks the mix on each of a client's plots alone, and scales it to those that may have it. */
export function readClientPlan(
  db: Database,
  farmId: string,
  { values, spread, growing, products }: AdvisedMix,
): ClientPlan {
  const { date } = values;
  const plotIds = readActivePlots(db, farmId, date)
    .filter((plot) => {
      const { crop, setting } = growingOf([plantingOn(plot, date)]);
      return crop === growing.crop && setting === growing.setting;
    })
    .map(({ id }) => id);
  const around = readSurroundings(db, farmId, { date, plotIds });

  function tryOn(plots: Plot[]): Verdict & { mix: Mix | null } {
    const mix = finishMix(
      values.lines,
      { ...spread, areaHa: areaOn(plots, around.date) },
      growing.crop,
    );
    if (mix === null) return { mix, blocks: [], warnings: [] };

    const job = { ...mix, date: around.date, plotIds: plots.map(({ id }) => id), windSpeed: null };
    const treatments = around.treatments.filter((treatment) => sharesPlot(treatment, job));
    return { mix, ...checkTreatment(job, { ...around, plots, treatments }, products) };
  }

  const leftOut = around.plots.flatMap((plot) =>
    tryOn([plot])
      .blocks.slice(0, 1)
      .map((block) => ({ plot, block })),
  );
  const plots = around.plots.filter((plot) => !leftOut.some((out) => out.plot === plot));
  const { mix, warnings } = tryOn(plots);
  return { farmId, name: readRow(db, 'farms', farmId)?.name ?? '', plots, mix, leftOut, warnings };
}
