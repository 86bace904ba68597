import type { Enclosure, EnclosureDetails } from '../api/map';
import { landShape, plotAreaShape } from '../farms/plot';
import type { PlotFacts } from '../farms/plotStates';
import { pick } from '../values/pick';

export type SigpacLand = Partial<
  Pick<PlotFacts, 'landUse' | 'sigpacAreaHa' | 'nitrateZone' | 'protectedZone'>
>;

/** What SIGPAC says of the land. What it does not know is left out, and so is never taken for "no". */
export function landOf({ landUse, areaHa }: Enclosure, details?: EnclosureDetails): SigpacLand {
  const { nitrateZone = 'unknown', protectedZone = 'unknown' } = details ?? {};
  return {
    ...(landUse !== null && landShape.get('landUse').allows(landUse) && { landUse }),
    ...(plotAreaShape.allows(areaHa) && { sigpacAreaHa: areaHa }),
    ...(nitrateZone !== 'unknown' && { nitrateZone }),
    ...(protectedZone !== 'unknown' && { protectedZone }),
  };
}

export function hasZones(land: SigpacLand): boolean {
  return 'nitrateZone' in land && 'protectedZone' in land;
}

const blankable = ['landUse', 'sigpacAreaHa'] as const;

export function blanksFilledBy(land: SigpacLand, facts: PlotFacts): SigpacLand {
  return pick(
    land,
    blankable.filter((name) => name in land && facts[name] === null),
  );
}

/** A value of the user's that SIGPAC has otherwise. */
export type Difference = {
  name: keyof SigpacLand | 'areaHa';
  change: Partial<PlotFacts>;
  /** False where the user may well be right: they crop only a part, or know of a zone that SIGPAC lacks. */
  isAdvised: boolean;
};

/** Less than this is rounding. */
const leastAreaChange = 0.01;

/** A plot that shares its enclosure with others is not offered the whole of its area. */
export function differencesFrom(
  land: SigpacLand,
  facts: PlotFacts,
  { isShared }: { isShared: boolean },
): Difference[] {
  const { landUse, sigpacAreaHa, nitrateZone, protectedZone } = land;
  const differences: Difference[] = [];
  const isOtherArea = (areaHa: string | null) =>
    areaHa !== null && Math.abs(Number(areaHa) / Number(sigpacAreaHa) - 1) > leastAreaChange;

  if (sigpacAreaHa && !isShared && isOtherArea(facts.areaHa))
    differences.push({ name: 'areaHa', change: { areaHa: sigpacAreaHa }, isAdvised: false });
  if (sigpacAreaHa && isOtherArea(facts.sigpacAreaHa))
    differences.push({ name: 'sigpacAreaHa', change: { sigpacAreaHa }, isAdvised: true });
  if (landUse && facts.landUse !== null && facts.landUse !== landUse)
    differences.push({ name: 'landUse', change: { landUse }, isAdvised: true });
  if (nitrateZone !== undefined && nitrateZone !== facts.nitrateZone)
    differences.push({ name: 'nitrateZone', change: { nitrateZone }, isAdvised: nitrateZone });
  if (protectedZone !== undefined && protectedZone !== facts.protectedZone) {
    const isAdvised = protectedZone !== 'no';
    differences.push({ name: 'protectedZone', change: { protectedZone }, isAdvised });
  }
  return differences;
}
