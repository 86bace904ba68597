import { authorisedUseShape } from '@notebook/domain/catalogue/release';
import { areaOn } from '@notebook/domain/farms/plot';

import { readCitedPlots } from '../database/queries/farms';
import type { Database } from '../services/databases';
import { amountIn, type NumberEntry } from '../ui/fields/numberEntry';
import type { LineDraft } from './lineDraft';
import type { MixDraft } from './mixDraft';
import { type Spray, typedAreaOf } from './spread';
import type { Step } from './steps';

type StepName = Exclude<Step['name'], 'feed'>;

/** The first release's steps were bare names that shared one line, and it stored the area and the spray. */
type FirstReleaseValues = Omit<MixDraft, 'trail'> & {
  trail: StepName[];
  lineIndex: number;
  regNo: string;
  areaHa: NumberEntry;
  spray: Spray;
};

/** A stored draft of a treatment or a recommendation, in today's form and showing what it showed. */
export function upgradeMixDraft(db: Database, stored: object): object {
  if (!('lineIndex' in stored)) return stored;

  const old = stored as FirstReleaseValues;
  const { lineIndex, regNo, areaHa, spray, ...kept } = old;
  const plots = readCitedPlots(db, [old]);
  const [area, volume] = [amountIn(areaHa), amountIn(spray.litres)];
  // A draft that opened on the review took its volume from a saved mix.
  const isCarried =
    old.trail[0] === 'review' && spray.per === 'job' && area !== null && volume !== null;

  return {
    ...kept,
    lines: old.lines.map(upgradeLine),
    trail: old.trail.map((name, place) => upgradeStep(old, name, place)),
    typedArea: plots.length > 0 ? typedAreaOf(areaHa, areaOn(plots, old.date)) : null,
    typedSpray: isCarried ? null : spray,
    earlierSpread: isCarried ? { areaHa: area, tankVolumeL: volume } : null,
  } satisfies MixDraft;
}

/** Its copy of the use takes the defaults of the limits that the first release did not read. */
function upgradeLine(line: LineDraft): LineDraft {
  if (line.origin.kind !== 'catalogue') return line;
  return { ...line, origin: { ...line.origin, use: authorisedUseShape.assert(line.origin.use) } };
}

/** The steps before the review are the first product's, whatever the shared line had become. */
function upgradeStep(
  { trail, lines, lineIndex, regNo }: FirstReleaseValues,
  name: StepName,
  place: number,
): Step {
  if (name === 'plots' || name === 'review') return { name };

  const isShown = place === trail.length - 1;
  const showedLine = isShown && (name === 'dose' || name === 'outside');
  const line = showedLine || trail.slice(0, place).includes('review') ? Math.max(0, lineIndex) : 0;
  if (name !== 'pest') return { name, line };
  return { name, line, regNo: isShown ? regNo : (lines[line]?.regNo ?? regNo) };
}
