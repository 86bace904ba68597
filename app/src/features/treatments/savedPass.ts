import { sharesPlot } from '@notebook/domain/records/envelope';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { recordsOfType } from '@notebook/domain/records/record';
import type { Efficacy, Treatment, TreatmentBody } from '@notebook/domain/records/treatment';
import { distinctFindings } from '@notebook/domain/treatments/checkTreatment';
import { wholePassOf } from '@notebook/domain/treatments/pass';
import { linesWith } from '@notebook/domain/treatments/productInMix';

import { lineOfCrops } from '../../assistant/cropLines';
import type { CropMix } from '../../assistant/cropParts';
import { draftOfFeed } from '../../assistant/feedDraft';
import { draftOfLine, type LineDraft } from '../../assistant/lineDraft';
import type { MixDraft } from '../../assistant/mixDraft';
import { readJob } from '../../database/queries/jobs';
import type { Database } from '../../services/databases';

type SavedPass = {
  whole: Treatment;
  treatments: Treatment[];
  /** What went in its tank, as the steps hold it. */
  contents: Pick<MixDraft, 'lines' | 'feeds'>;
};

/** By the id of any of its records. */
export function readPass(db: Database, recordId: string | undefined): SavedPass | null {
  const parts = readJob(db, recordId);
  const treatments = recordsOfType(parts, 'treatment');
  const whole = wholePassOf(treatments);
  if (whole === null) return null;

  const lines = whole.lines.map((line) =>
    treatments.length > 1 ? lineOfPass(line, treatments) : draftOfLine(line),
  );
  return {
    whole,
    treatments,
    contents: { lines, feeds: recordsOfType(parts, 'fertiliser').map(draftOfFeed) },
  };
}

function lineOfPass(total: ProductLine, treatments: Treatment[]): LineDraft {
  const whole = draftOfLine(total);
  const versions = treatments.flatMap((treatment) =>
    linesWith(total, treatment).map((line) => ({ crop: treatment.crop, line: draftOfLine(line) })),
  );
  return { ...(lineOfCrops(versions) ?? whole), quantity: whole.quantity };
}

type CropDetails = Pick<
  TreatmentBody,
  'stageCode' | 'drainedOn' | 'efficacy' | 'confirmations' | 'recommendationId' | 'incidentId'
> & {
  stages: Record<string, string | null>;
};

/** What the treatments of several crops do not all have, gathered for one form. */
export function detailsOfCrops(treatments: Treatment[]): CropDetails {
  const anyOf = (name: 'drainedOn' | 'recommendationId' | 'incidentId') =>
    treatments.find((treatment) => treatment[name] !== null)?.[name] ?? null;
  const confirmations = treatments.flatMap((treatment) => treatment.confirmations);

  return {
    stageCode: null,
    stages: Object.fromEntries(treatments.map(({ crop, stageCode }) => [crop, stageCode])),
    drainedOn: anyOf('drainedOn'),
    recommendationId: anyOf('recommendationId'),
    incidentId: anyOf('incidentId'),
    efficacy: differInEfficacy(treatments) ? null : (treatments[0]?.efficacy ?? null),
    confirmations: distinctFindings(confirmations),
  };
}

/** The notebook check rates each crop alone. Ratings that differ stay until the form gives one for all. */
export function ownEfficacyOf(mix: CropMix, saved: Treatment[]): Efficacy | null {
  const own = saved.find((treatment) => sharesPlot(treatment, mix));
  return own && differInEfficacy(saved) ? own.efficacy : null;
}

function differInEfficacy(treatments: Treatment[]): boolean {
  return new Set(treatments.map(({ efficacy }) => efficacy)).size > 1;
}
