import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import type { Growing } from '@notebook/domain/catalogue/offers';
import { calendarOf } from '@notebook/domain/farms/calendar';
import { growingOf } from '@notebook/domain/farms/growing';
import { plantingOn } from '@notebook/domain/farms/plot';
import type { Occasion } from '@notebook/domain/records/envelope';
import type { Mix, Treatment } from '@notebook/domain/records/treatment';
import {
  checkChosenUse,
  checkTreatment,
  findingsAdded,
  type Verdict,
} from '@notebook/domain/treatments/checkTreatment';
import { renewCopy } from '@notebook/domain/treatments/copiedUse';
import type { Block } from '@notebook/domain/treatments/findings';
import {
  historyOf,
  type Job,
  type Surroundings,
  surroundingsOf,
} from '@notebook/domain/treatments/surroundings';
import { useMemo } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { readSurroundings } from '../database/queries/surroundings';
import { useLiveQuery } from '../database/useLiveQuery';
import type { Draft } from '../forms/useDraft';
import type { Database } from '../services/databases';
import { finishMix } from './finishMix';
import type { LineDraft, MixDraft } from './mixDraft';
import { type Steps, useSteps } from './useSteps';

/** What the assistant is making. */
export type Purpose =
  /** `saved` is the treatment being edited. */
  | { kind: 'treatment'; farmId: string; saved: Treatment | null }
  | { kind: 'recommendation'; farmId: string }
  /** It has a crop in place of plots, once that is chosen, and its last step checks it farm by farm. */
  | { kind: 'recommendation-to-many'; growing: Growing | undefined };

/** What the steps share, whether they make a treatment or a recommendation. */
export type Assistant = Steps & {
  title: string;
  purpose: Purpose;
  draft: Draft<MixDraft>;
  values: MixDraft;
  around: Surroundings;
  growing: Growing;
  /** Null while a figure is missing. */
  mix: Mix | null;
  blocksOfUse(line: LineDraft): Block[];
  judge(job: Job, around?: Surroundings): Verdict;
};

const noVerdict: Verdict = { blocks: [], warnings: [] };
const anyCrop: Growing = { crop: 'all-plants', setting: 'mixed', organic: false };

export function useAssistant(draft: Draft<MixDraft>, purpose: Purpose): Assistant {
  const { date, plotIds } = draft.values;
  const saved = purpose.kind === 'treatment' ? purpose.saved : null;
  const around = useLiveQuery(readAround, purpose, { id: saved?.id, date, plotIds });
  const excused = useLiveQuery(readOwnVerdict, saved);
  // A saved treatment answers to the copies that it keeps, and anything else to today's labels.
  const { lines, products } = useTodaysLabels(draft.values.lines, { isWanted: saved === null });

  const values = { ...draft.values, lines };
  const growing = growingFor(purpose, around);

  return {
    ...useSteps(draft),
    title: draft.title,
    purpose,
    draft,
    values,
    around,
    growing,
    mix: finishMix(values, growing.crop),
    blocksOfUse: (line) => findingsAdded(excused.blocks, checkChosenUse(line, around, products)),
    judge(job, surroundings = around) {
      const { blocks, warnings } = checkTreatment(job, surroundings, products);
      return {
        blocks: findingsAdded(excused.blocks, blocks),
        warnings: findingsAdded(excused.warnings, warnings),
      };
    },
  };
}

function readAround(db: Database, purpose: Purpose, job: Occasion & { id?: string }): Surroundings {
  if (purpose.kind !== 'recommendation-to-many') return readSurroundings(db, purpose.farmId, job);
  return surroundingsOf(
    job,
    historyOf({ plots: [], calendar: calendarOf('any-farm', []), records: [] }),
  );
}

function growingFor(purpose: Purpose, { plots, date }: Surroundings): Growing {
  if (purpose.kind === 'recommendation-to-many') return purpose.growing ?? anyCrop;
  return plots.length > 0 ? growingOf(plots.map((plot) => plantingOn(plot, date))) : anyCrop;
}

function readOwnVerdict(db: Database, saved: Treatment | null): Verdict {
  return saved ? checkTreatment(saved, readSurroundings(db, saved.farmId, saved)) : noVerdict;
}

function useTodaysLabels(lines: LineDraft[], { isWanted }: { isWanted: boolean }) {
  const catalogue = useCatalogue();
  const regNos = isWanted ? lines.map(({ regNo }) => regNo).join('\n') : '';
  const products = useMemo(
    () =>
      regNos
        .split('\n')
        .flatMap((regNo) => (catalogue && readWholeProduct(catalogue.db, regNo)) ?? []),
    [catalogue, regNos],
  );

  function renew(line: LineDraft): LineDraft {
    const product = products.find(({ regNo }) => regNo === line.regNo);
    return product && catalogue ? renewCopy(line, product, catalogue.info.version) : line;
  }
  return { products, lines: lines.map(renew) };
}
