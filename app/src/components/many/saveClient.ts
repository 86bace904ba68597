import type { Confirmation } from '@notebook/domain/records/envelope';
import isEqual from 'fast-deep-equal';

import type { LocalData } from '../../database/localData';
import { noPhotoEdits } from '../../database/queries/photos';
import { readSavedRecords } from '../../database/queries/savedRecords';
import { saveJob } from '../../database/saveJob';
import type { Warning } from '../../forms/useWarnings';
import type { ClientEntry, JobForMany } from './jobForMany';
import { reviewClient } from './reviewClient';

export type Consent = { userName: string; /** For this client. */ warnings: Warning[] };

/** With neither, the client had been saved before. */
export type ClientOutcome = { recordIds: string[]; heldBy: Warning[] };

/** Checks the client again, since a pull may have come while the user read the warnings. */
export function saveClient<Shared>(
  local: LocalData,
  { farmId, recordId, own }: ClientEntry,
  job: JobForMany<Shared>,
  consent: Consent,
): ClientOutcome {
  if (readSavedRecords(local.db, [recordId]).length > 0) return { recordIds: [], heldBy: [] };

  const { parts, blocks, warnings } = reviewClient(local.db, farmId, own, job);
  const unseen = warnings.filter((one) => !consent.warnings.some((other) => isEqual(one, other)));
  const heldBy = blocks.length > 0 ? blocks : unseen;
  if (heldBy.length > 0) return { recordIds: [], heldBy };

  const confirmationOf = (warning: string): Confirmation => ({
    warning,
    userId: local.userId,
    userName: consent.userName,
    confirmedAt: local.clock.now().toISOString(),
  });
  const bodies = parts.map(({ body, warningCodes }) => ({
    ...body,
    confirmations: [...new Set(warningCodes)].map(confirmationOf),
  }));
  const recordIds = saveJob(local, { farmId, id: recordId, parts: bodies, photos: noPhotoEdits });
  return { recordIds, heldBy: [] };
}
