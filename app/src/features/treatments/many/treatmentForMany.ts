import { recommendationAppliedBy } from '@notebook/domain/recommendations/appliedBy';
import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { Day } from '@notebook/domain/values/day';
import { type } from 'arktype';

import { quantityUnitOf } from '../../../assistant/lineDraft';
import { asksForSpray } from '../../../assistant/lineErrors';
import { blankMix } from '../../../assistant/mixDraft';
import { type MixFacts, noVerdict, type Purpose, readAround } from '../../../assistant/mixFacts';
import { type MixView, verdictOn, viewMix } from '../../../assistant/mixView';
import { obstacleTo } from '../../../assistant/obstacles';
import { sprayRateIn } from '../../../assistant/spread';
import {
  blockedBy,
  type ClientCheck,
  type ClientDetails,
  type ClientsDraft,
  type Figure,
  type JobForMany,
  problemSaying,
} from '../../../components/many/jobForMany';
import { readRecommendations } from '../../../database/queries/advice';
import { readRow } from '../../../database/readRows';
import { describeSlip } from '../../../describe/describeSlip';
import { describeFinding } from '../../../describe/findingWords';
import { type Words, wordsIn } from '../../../i18n/useWords';
import type { Database } from '../../../services/databases';
import { amountIn } from '../../../ui/fields/numberEntry';
import { crewWarningsOn } from '../crewWarnings';
import { questionsOn, slipsInPass } from '../passWarnings';
import { blankTreatment, parsePass, type TreatmentDraft } from '../treatmentDraft';

export type TreatmentForManyDraft = TreatmentDraft & ClientsDraft;

type Shared = Pick<MixFacts, 'labels' | 'recognised'> & { values: TreatmentDraft };

export function startTreatmentForMany(today: Day): TreatmentForManyDraft {
  return { ...blankTreatment, ...blankMix(today), justification: 'advisor', clients: [] };
}

/** `view` is the assistant's, in which the mix is for one hectare. */
export function treatmentJobOf(
  { clients, growing, ...values }: TreatmentForManyDraft,
  view: MixView,
  { today, words }: { today: Day; words: Words },
): JobForMany<Shared> {
  const { products, catalogueVersion: version, recognised } = view;
  const labels = version === null ? null : { products, version };

  return {
    type: 'treatment',
    growing: view.growing,
    date: values.date,
    today,
    language: words.language,
    figures: figuresOf(view, words),
    shared: { values, labels, recognised },
    check: checkTreatmentOn,
  };
}

function figuresOf({ values: { lines }, spread }: MixView, { t }: Words): Figure[] {
  const figures: Figure[] = [{ name: 'areaHa', label: t('treatments.area'), unit: 'ha' }];
  if (lines.some(asksForSpray)) {
    const usual = sprayRateIn(spread);
    figures.push({ name: 'sprayRate', label: t('treatments.sprayRate'), unit: 'l/ha', usual });
  }

  const byQuantity = lines.find(quantityUnitOf);
  const unit = byQuantity && quantityUnitOf(byQuantity);
  if (byQuantity && unit) {
    const usual = amountIn(byQuantity.quantity);
    figures.push({ name: 'quantity', label: t('forMany.quantity'), unit, usual });
  }
  return figures;
}

/** The client's treatment goes through the assistant's own steps, as if entered on their farm. */
function checkTreatmentOn(
  db: Database,
  client: ClientDetails & { farmId: string },
  job: JobForMany<Shared>,
): ClientCheck {
  const { labels, recognised } = job.shared;
  const words = wordsIn[job.language];
  const advice = readRecommendations(db, client.farmId);
  const values = citingAdvice(draftOf(client, job), advice);
  const purpose: Purpose = { kind: 'treatment', farmId: client.farmId, saved: [] };
  const around = readAround(db, purpose, values);
  const view = viewMix(values, purpose, { around, excused: noVerdict, labels, recognised });

  const obstacle = obstacleTo(view, words);
  const blocks = obstacle ? verdictOn(view).blocks : [];
  if (blocks.length > 0) return blockedBy(...blocks.map((block) => describeFinding(block, words)));

  const person = readRow(db, 'people', client.personId);
  const machine = readRow(db, 'machines', client.machineId);
  const parts = parsePass(values, view, machine);
  if (obstacle || parts instanceof type.errors)
    return blockedBy(problemSaying('unfinished', words.t('forMany.unfinished')));

  const slips = slipsInPass(parts, view, job.today);
  return {
    parts: parts.map((body) => ({
      body,
      warningCodes:
        body.type === 'treatment' ? view.judge(body).warnings.map(({ code }) => code) : [],
    })),
    blocks: [],
    warnings: [
      ...(repeatsAdvice(values, advice)
        ? [problemSaying('advice-applied', words.t('forMany.adviceApplied'))]
        : []),
      ...slips.map((slip) => problemSaying(slip.code, describeSlip(slip, words))),
      ...questionsOn(parts, view, words),
      ...crewWarningsOn(client.date, { person, machine }, words),
    ],
  };
}

function citingAdvice(values: TreatmentDraft, all: Recommendation[]): TreatmentDraft {
  const open = all.filter(({ state }) => state === 'open');
  const advice = recommendationAppliedBy(values, open);
  if (advice === null) return values;
  return {
    ...values,
    justification: values.justification ?? 'advisor',
    recommendationId: advice.id,
    answeredPlotIds: advice.plotIds,
  };
}

/** The farmer has entered it already, perhaps with another day. */
function repeatsAdvice(values: TreatmentDraft, all: Recommendation[]): boolean {
  const applied = all.filter(({ state, until }) => state === 'applied' && values.date <= until);
  return values.recommendationId === null && recommendationAppliedBy(values, applied) !== null;
}

function draftOf(client: ClientDetails, { shared, figures }: JobForMany<Shared>): TreatmentDraft {
  const { date, plotIds, areaHa, sprayRate, quantity, personId, machineId } = client;
  const { values } = shared;
  const unit = figures.find(({ name }) => name === 'quantity')?.unit;

  return {
    ...values,
    date,
    plotIds,
    applicatorId: personId,
    machineId,
    typedArea: areaHa === null ? null : { ha: areaHa },
    typedSpray: sprayRate === null ? values.typedSpray : { per: 'hectare', litres: sprayRate },
    lines: values.lines.map((line) =>
      unit && quantity !== null && quantityUnitOf(line) === unit ? { ...line, quantity } : line,
    ),
  };
}
