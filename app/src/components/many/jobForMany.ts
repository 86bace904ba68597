import type { Growing } from '@notebook/domain/catalogue/offers';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { Language } from '@notebook/domain/values/language';

import type { Warning } from '../../forms/useWarnings';
import type { Database } from '../../services/databases';
import type { NumberEntry } from '../../ui/fields/numberEntry';

type FigureName = 'areaHa' | 'sprayRate' | 'quantity' | 'hours';

/** A number that differs from client to client. Left blank, it is `usual`, or the plots' area. */
export type Figure = { name: FigureName; label: string; unit: string; usual?: Decimal | null };

export type ClientDetails = Record<FigureName, NumberEntry> & {
  date: Day;
  plotIds: string[];
  personId: string | null;
  machineId: string | null;
};

/** What a draft holds for one client. */
export type ClientEntry = {
  farmId: string;
  /** The crop that it was made under. It counts only while the job is for that crop. */
  growing: Growing;
  /** Chosen before saving, so that the notebook itself says whether the client is done. */
  recordId: string;
  isTicked: boolean;
  /** Only what was changed. The rest follows the job and the farm. */
  own: Partial<ClientDetails>;
};

export type ClientsDraft = { growing?: Growing; clients: ClientEntry[] };

export type ClientCheck = {
  /** What would be saved, each with the codes of the warnings that it raises. */
  parts: { body: RecordBody; warningCodes: string[] }[];
  blocks: Warning[];
  warnings: Warning[];
};

/** One job, before it meets any farm. It is a live query's parameter, so `check` must not vary. */
export type JobForMany<Shared> = {
  type: 'treatment' | 'fertiliser' | 'work';
  growing: Growing;
  date: Day;
  today: Day;
  language: Language;
  figures: Figure[];
  shared: Shared;
  check(
    db: Database,
    client: ClientDetails & { farmId: string },
    job: JobForMany<Shared>,
  ): ClientCheck;
};

export function blockedBy(...blocks: Warning[]): ClientCheck {
  return { parts: [], blocks, warnings: [] };
}

/** For a reason that one sentence says in full. */
export function problemSaying(code: string, title: string): Warning {
  return { code, title, text: '' };
}
