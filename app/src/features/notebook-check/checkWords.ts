import type { Finding, Gap } from '@notebook/domain/checks/findings';
import { plantingName } from '@notebook/domain/crops/crops';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { cycleOn } from '@notebook/domain/notebook/cycles';
import { isLeftByLastCrop } from '@notebook/domain/notebook/stubble';

import { describeBreach } from '../../describe/describeBreach';
import { headlineOf } from '../../describe/headlineOf';
import { describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { nameTreatedCrops } from '../../describe/treatmentWords';
import type { Words } from '../../i18n/useWords';
import { datesBehind, remedyOf } from './remedies';
import type { Entry, Section } from './sections';

export function titleOf({ entries }: Section, words: Words): string {
  const [first] = entries[0].findings;
  if (first.kind !== 'gap') return describeBreach(first, [], words).title;

  const count = entries.length;
  const { subject } = first;
  if (remedyOf(first).by === 'editing') return words.t(`checks.incomplete.${subject}`, { count });

  const lacking = subject === 'farm' || subject === 'plot' ? subject : 'treatment';
  return words.t(`checks.lacks.${lacking}`, { count, detail: nameOf(first, words) });
}

/** A plot is given with the crop that its finding is about. */
export function headlineOfEntry(
  { subject, records, findings: [first] }: Entry,
  words: Words,
): ReturnType<typeof headlineOf> {
  const headline = headlineOf(subject, words);
  if (subject.table === 'records')
    return {
      ...headline,
      subtitle: joinParts(headline.subtitle, nameTreatedCrops(records, words)),
    };

  const day = first.kind === 'gap' && (first.sownOn ?? first.days?.start);
  if (subject.table !== 'plots' || !day) return headline;

  const plot = subject.body;
  const planting = plantingOn(plot, day);
  const isLeft =
    first.detail === 'fertiliserPlan' &&
    isLeftByLastCrop(plot, cycleOn(plot, day), first.days?.start ?? day);
  const stubble = words.t('plotPage.stubbleOf', { crop: plantingName(planting, words.language) });
  return { ...headline, subtitle: isLeft ? stubble : describePlanting(planting, words) };
}

/** What a row says under its name. Empty where its section's title has said it all. */
export function textOf(entry: Entry, plots: Plot[], words: Words): string {
  const { findings } = entry;
  const [first] = findings;
  if (entry.uncoveredDays.length > 0) return noteFor(first, entry, words);

  const texts = findings.map((found) =>
    found.kind === 'gap' ? nameOf(found, words) : describeBreach(found, plots, words).text,
  );
  if (first.kind !== 'gap') return texts.join('\n');
  return remedyOf(first).by === 'editing'
    ? words.t('checks.missing', { list: [...new Set(texts)].join(', ') })
    : '';
}

/** What a form says over the field that it was opened for. */
export function noteFor(found: Finding, { uncoveredDays }: Entry, words: Words): string {
  const { t, format } = words;
  if (found.kind === 'gap') return t('checks.wanted', { detail: nameOf(found, words) });

  const [first, last] = [uncoveredDays[0], uncoveredDays.at(-1)].map(
    (day) => day && format.day(day),
  );
  const dates = datesBehind[found.finding.code] ?? 'inspection';
  return t(`checks.uncovered.${dates}`, { count: uncoveredDays.length, first, last });
}

function nameOf({ detail }: Gap, { t }: Words): string {
  return t(`checks.details.${detail}`);
}
