import { checkIntervals } from '@notebook/domain/records/checkIntervals';
import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import { findSameJob } from '@notebook/domain/records/sameJob';
import isEqual from 'fast-deep-equal';

import { readCitedPlots } from '../../database/queries/farms';
import { readRecordsOfType } from '../../database/queries/records';
import { readTreatmentsAround } from '../../database/queries/surroundings';
import { describeInterval } from '../../describe/describeInterval';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import type { Warning, Warnings } from '../../forms/useWarnings';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';

type Saving = { farmId: string; body: RecordBody; edited: FieldRecord | null };

/** An edit is asked only about what it brings about, and not again about what was confirmed. */
export function findNewWarnings(db: Database, saving: Saving, words: Words): Warnings {
  const { edited } = saving;
  const before = edited ? findWarnings(db, { ...saving, body: edited }, words) : [];
  const confirmed = before.filter(({ code }) =>
    edited?.confirmations.some(({ warning }) => warning === code),
  );

  const applying = findWarnings(db, saving, words);
  const toAsk = applying.filter((warning) => !confirmed.some((old) => isEqual(old, warning)));
  return { applying, toAsk };
}

function findWarnings(db: Database, { farmId, body, edited }: Saving, words: Words): Warning[] {
  const { t, format } = words;
  const sameDay = readRecordsOfType(db, farmId, body.type, { start: body.date, end: body.date });
  const twin = findSameJob(
    body,
    sameDay.filter(({ id }) => id !== edited?.id),
  );
  const warnings = findIntervalWarnings(db, farmId, body, words);
  if (twin === null) return warnings;

  const text = t('records.sameJobText', {
    day: format.day(twin.date),
    summary: summaryOfRecord(twin, words),
  });
  return [...warnings, { code: 'same-job', title: t('records.warnings.same-job'), text }];
}

function findIntervalWarnings(
  db: Database,
  farmId: string,
  body: RecordBody,
  words: Words,
): Warning[] {
  if (body.type !== 'harvest' && body.type !== 'grazing') return [];

  const findings = checkIntervals(body, readTreatmentsAround(db, farmId, body));
  const plots = findings.length === 0 ? [] : readCitedPlots(db, [body]);
  return findings.map((finding) => describeInterval(finding, plots, words));
}
