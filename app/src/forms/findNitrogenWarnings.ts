import { ledgerOf } from '@notebook/domain/notebook/ledger';
import { checkNitrogen, type FindingOnPlot } from '@notebook/domain/plans/checkNitrogen';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import { type Fertiliser, hasNitrogen } from '@notebook/domain/records/fertiliser';
import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import isEqual from 'fast-deep-equal';

import { readCitedPlots } from '../database/queries/farms';
import { readNitrogenRecords } from '../database/queries/surroundings';
import { describeNitrogenOnPlots } from '../describe/describeNitrogen';
import type { Words } from '../i18n/useWords';
import type { Database } from '../services/databases';
import type { Warning, Warnings } from './useWarnings';

type SavingJob = {
  farmId: string;
  /** Of any type: only the fertilisers with nitrogen are judged. */
  parts: RecordBody[];
  /** The saved records that they replace. */
  edited: FieldRecord[];
};

/**
 * A closed period, and too much for the plan, each once for the whole job. An edit is not asked again
 * about what was confirmed. A job with no nitrogen reads nothing.
 */
export function findNitrogenWarnings(db: Database, job: SavingJob, words: Words): Warnings {
  const applying = describeNitrogenOnPlots(readNitrogenFindings(db, job), words);
  const confirmedCodes = job.edited.flatMap(({ confirmations }) =>
    confirmations.map(({ warning }) => warning),
  );
  const wasConfirmed = ({ code }: Warning) => confirmedCodes.includes(code);
  const confirmed = applying.some(wasConfirmed)
    ? describeNitrogenOnPlots(
        readNitrogenFindings(db, { ...job, parts: job.edited }),
        words,
      ).filter(wasConfirmed)
    : [];
  const toAsk = applying.filter((warning) => !confirmed.some((old) => isEqual(old, warning)));
  return { applying, toAsk };
}

export function readNitrogenFindings(
  db: Database,
  { farmId, parts, edited }: SavingJob,
): FindingOnPlot[] {
  // Of a row's bookkeeping, a ledger reads only the id.
  const dressings = parts
    .filter((part) => part.type === 'fertiliser')
    .filter(hasNitrogen)
    .map((body, index) => ({ ...body, id: `unsaved ${index}` }) as Fertiliser);
  const [firstDay] = dressings.map(({ date }) => date).sort();
  if (firstDay === undefined) return [];

  const others = readNitrogenRecords(db, farmId, plotIdsIn(dressings), firstDay).filter(
    (other) => !edited.some(({ id }) => id === other.id),
  );
  const records = [...others, ...dressings];
  const ledger = ledgerOf(readCitedPlots(db, records), records);
  return dressings.flatMap((dressing) => checkNitrogen(ledger, dressing));
}
