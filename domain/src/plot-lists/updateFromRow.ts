import isEqual from 'fast-deep-equal';

import { heldSinceOf, plantedOn, type Plot } from '../farms/plot';
import { changesBetween } from '../farms/plotChanges';
import type { DetailsEdit } from '../farms/plotEdits';
import {
  cropFacts,
  factNames,
  type PlotChanges,
  type PlotFacts,
  stateOn,
  statesIn,
} from '../farms/plotStates';
import { completes } from '../farms/sigpac';
import type { Geometry } from '../outlines/geometry';
import { drawsLand } from '../outlines/outline';
import type { Day } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { pick } from '../values/pick';
import { isBlank, laterSowingsOf, type Sowing, statedFactsOf } from './listedFacts';
import type { ListedRow } from './listReading';

/** What a row does to a plot that the farm has. */
export type PlotUpdate = {
  before: PlotFacts;
  changes: PlotChanges;
  /** Null keeps the plot's own, as for `outline`. */
  name: string | null;
  outline: Geometry | null;
  laterSowings: Sowing[];
  /** All of it but the outline, in the order to save. */
  edits: (DetailsEdit | Sowing)[];
};

/** `day` is the campaign's that is nearest today. */
type Target = { plot: Plot; outline: Geometry | null; campaign: Period; day: Day };

export function changesAnything({ edits, outline }: PlotUpdate): boolean {
  return edits.length > 0 || outline !== null;
}

/** Fills only what the plot lacks, and nothing that describes another crop, watering or enclosure. */
export function fillFromRow(row: ListedRow, target: Target): PlotUpdate {
  const { day, before } = listedStateOf(row, target);
  const isSameLand = drawsLand(row, before);
  const fits: Partial<Record<keyof PlotFacts, boolean>> = {
    variety: row.crop === before.crop,
    irrigationSystem: before.irrigated,
    cadastralRef: isSameLand,
    landUse: isSameLand,
    sigpacAreaHa: isSameLand,
  };
  const blanks = factNames.filter((name) =>
    name === 'sigpacRef'
      ? row.sigpacRef !== before.sigpacRef && completes(row.sigpacRef, before.sigpacRef)
      : fits[name] && isBlank(before[name]),
  );
  const stated = statedFactsOf(row);
  const changes = pick(
    stated,
    blanks.filter((name) => !isBlank(stated[name])),
  );

  return {
    before,
    changes,
    name: null,
    outline: isSameLand && target.outline === null ? row.outline : null,
    laterSowings: [],
    edits: isEmpty(changes) ? [] : [{ kind: 'details', day, changes }],
  };
}

/** Takes all that the list says, for this campaign on. Earlier ones keep what they had. */
export function replaceFromRow(row: ListedRow, target: Target): PlotUpdate {
  const { plot, campaign } = target;
  const { day, before } = listedStateOf(row, target);
  const isOtherCrop = row.crop !== null && row.crop !== before.crop;
  const named = { otherCropName: row.otherCropName, variety: row.variety, cycleDay: null };
  const sigpacRef = completes(before.sigpacRef, row.sigpacRef) ? before.sigpacRef : row.sigpacRef;
  const stated = { ...statedFactsOf(row), sigpacRef, ...(isOtherCrop && named) };
  const changes = changesBetween(before, stated);
  const name = row.listedName !== '' && row.name !== plot.name ? row.name : null;

  const hasPast = heldSinceOf(plot) < campaign.start;
  // A crop that was there before the campaign is followed by the listed one, not mistaken for it.
  const rotates = isOtherCrop && hasPast && (plantedOn(plot, day) ?? '') < campaign.start;
  const changed = factNames.filter((fact) => fact in changes);
  const details = pick(
    changes,
    changed.filter((fact) => !(rotates && cropFacts.includes(fact))),
  );
  const correction: DetailsEdit = {
    kind: 'details',
    day,
    changes: details,
    from: hasPast ? campaign.start : undefined,
    name: name ?? undefined,
  };
  const rotation: Sowing = {
    kind: 'planting',
    from: row.from !== null && isWithin(campaign, row.from) ? row.from : campaign.start,
    changes: pick({ ...before, ...changes }, cropFacts),
  };

  const grown = statesIn(plot, campaign).map(({ facts }) => facts.crop);
  const laterSowings = laterSowingsOf(row).filter(
    (sowing) =>
      isWithin(campaign, sowing.from) && !grown.slice(1).includes(sowing.changes.crop ?? ''),
  );
  const keepsOutline = isEqual(row.outline, target.outline) && !('sigpacRef' in changes);
  return {
    before,
    changes,
    name,
    outline: keepsOutline ? null : row.outline,
    laterSowings,
    edits: [
      ...(isEmpty(details) && name === null ? [] : [correction]),
      ...(rotates ? [rotation] : []),
      ...laterSowings,
    ],
  };
}

/** Of a plot with two crops in the campaign, the one that the row is about. */
function listedStateOf(
  { crop }: ListedRow,
  { plot, campaign, day }: Target,
): { day: Day; before: PlotFacts } {
  const { facts } = stateOn(plot, day);
  const other =
    facts.crop === crop
      ? undefined
      : statesIn(plot, campaign).findLast((state) => state.facts.crop === crop);
  return other ? { day: other.from, before: other.facts } : { day, before: facts };
}

function isEmpty(changes: PlotChanges): boolean {
  return Object.keys(changes).length === 0;
}
