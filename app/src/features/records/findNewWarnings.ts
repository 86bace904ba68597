import { checkIntervals, type IntervalFinding } from '@notebook/domain/records/checkIntervals';
import { standingConfirmations } from '@notebook/domain/records/confirmations';
import type { Confirmation } from '@notebook/domain/records/envelope';
import { jobKeyOf } from '@notebook/domain/records/job';
import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import { daysOfSameJob, findSameJob, isNumberedTicket } from '@notebook/domain/records/sameJob';
import { checkTreatment } from '@notebook/domain/treatments/checkTreatment';
import isEqual from 'fast-deep-equal';

import { readCitedPlots } from '../../database/queries/farms';
import { readRecordsOfType } from '../../database/queries/records';
import { readSurroundings, readTreatmentsAround } from '../../database/queries/surroundings';
import { describeInterval } from '../../describe/describeInterval';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { findNitrogenWarnings, readNitrogenFindings } from '../../forms/findNitrogenWarnings';
import type { Warning, Warnings } from '../../forms/useWarnings';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';

type Saving = {
  farmId: string;
  body: RecordBody;
  edited: FieldRecord | null;
  /** The user has said that it is one more, so only its number can make it a duplicate. */
  isFurtherTicket?: boolean;
};
type SameJob = { code: 'same-job'; twin: FieldRecord };

/** An edit is asked only about what it brings about, and not again about what was confirmed. */
export function findNewWarnings(db: Database, saving: Saving, words: Words): Warnings {
  const { edited } = saving;
  const before = edited ? findWarnings(db, { ...saving, body: edited }, words) : [];
  const confirmed = before.filter(({ code }) =>
    edited?.confirmations.some(({ warning }) => warning === code),
  );

  const applying = findWarnings(db, saving, words);
  const toAsk = applying.filter((warning) => !confirmed.some((old) => isEqual(old, warning)));
  const job = { farmId: saving.farmId, parts: [saving.body], edited: edited ? [edited] : [] };
  const nitrogen = findNitrogenWarnings(db, job, words);
  return {
    applying: [...applying, ...nitrogen.applying],
    toAsk: [...toAsk, ...nitrogen.toAsk],
    isFurther: saving.isFurtherTicket,
  };
}

/** Correcting or deleting another record can end a warning that this one confirmed. */
export function readStandingConfirmations(db: Database, record: FieldRecord): Confirmation[] {
  const { farmId, confirmations } = record;
  if (confirmations.length === 0) return [];

  if (record.type === 'treatment') {
    const { warnings } = checkTreatment(record, readSurroundings(db, farmId, record));
    return standingConfirmations(confirmations, warnings);
  }
  const nitrogen = readNitrogenFindings(db, { farmId, parts: [record], edited: [record] });
  return standingConfirmations(confirmations, [
    ...readFindings(db, { farmId, body: record, edited: record }),
    ...nitrogen.map(({ finding }) => finding),
  ]);
}

function findWarnings(db: Database, saving: Saving, words: Words): Warning[] {
  const findings = readFindings(db, saving);
  const namesPlots = findings.some(({ code }) => code !== 'same-job');
  const plots = namesPlots ? readCitedPlots(db, [saving.body]) : [];
  const { type, date, plotIds } = saving.body;
  const isNewTicket = type === 'harvest' && saving.edited === null;
  const occasion = isNewTicket ? [date, ...[...plotIds].sort()].join() : undefined;

  return findings.map((finding) =>
    finding.code === 'same-job'
      ? describeSameJob(finding, words)
      : { ...describeInterval(finding, plots, words), occasion },
  );
}

function readFindings(
  db: Database,
  { farmId, body, edited, isFurtherTicket }: Saving,
): (IntervalFinding | SameJob)[] {
  const near = readRecordsOfType(db, farmId, body.type, daysOfSameJob(body));
  const twin = findSameJob(
    body,
    near.filter(
      (other) =>
        (edited === null || jobKeyOf(other) !== jobKeyOf(edited)) &&
        (!isFurtherTicket || [body, other].every(isNumberedTicket)),
    ),
  );
  const mustWait = body.type === 'harvest' || body.type === 'grazing';
  const findings = mustWait ? checkIntervals(body, readTreatmentsAround(db, farmId, body)) : [];
  return twin === null ? findings : [...findings, { code: 'same-job', twin }];
}

function describeSameJob({ code, twin }: SameJob, words: Words): Warning {
  const { t, format } = words;
  const text = t('records.sameJobText', {
    day: format.day(twin.date),
    summary: summaryOfRecord(twin, words),
  });
  return { code, title: t('records.warnings.same-job'), text };
}
