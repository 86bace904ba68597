import { campaignOn } from '@notebook/domain/farms/calendar';
import { growingOf } from '@notebook/domain/farms/growing';
import type { Machine } from '@notebook/domain/farms/machine';
import type { Person } from '@notebook/domain/farms/person';
import { landOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';

import { readCalendar } from '../../database/queries/campaigns';
import {
  readArchivedIds,
  readMachines,
  readOnlyId,
  readPeople,
  readPlots,
} from '../../database/queries/farms';
import { readLastOfForm, readLatestRecords } from '../../database/queries/records';
import { describeFinding } from '../../describe/findingWords';
import type { Warning } from '../../forms/useWarnings';
import { wordsIn } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { amountIn } from '../../ui/fields/numberEntry';
import {
  blockedBy,
  type ClientCheck,
  type ClientDetails,
  type JobForMany,
  problemSaying,
} from './jobForMany';

type Crew = { person: Person | null; machine: Machine | null };
export type ClientReview = ClientCheck & Crew & { details: ClientDetails; plots: Plot[] };

const noFigures = { areaHa: null, sprayRate: null, quantity: null, hours: null };

/** The job as it would be saved on one farm, and what that farm's notebook says of it. */
export function reviewClient<Shared>(
  db: Database,
  farmId: string,
  own: Partial<ClientDetails>,
  job: JobForMany<Shared>,
): ClientReview {
  const { date = job.date, plotIds } = own;
  const plots = readPlots(db, farmId).filter((plot) =>
    plotIds ? plotIds.includes(plot.id) : growsCrop(plot, date, job),
  );
  const crew = readCrew(db, farmId, own, job.type);
  const details = {
    ...noFigures,
    ...own,
    date,
    plotIds: plots.map(({ id }) => id),
    personId: crew.person?.id ?? null,
    machineId: crew.machine?.id ?? null,
  };

  const block = readCommonBlock(db, farmId, details, job);
  const check = block ? blockedBy(block) : job.check(db, { ...details, farmId }, job);
  return { ...check, ...crew, details, plots };
}

function growsCrop<Shared>(plot: Plot, day: Day, { growing }: JobForMany<Shared>): boolean {
  const { crop, setting } = growingOf([plantingOn(plot, day)]);
  return !landOn(plot, day).archived && crop === growing.crop && setting === growing.setting;
}

type JobType = JobForMany<unknown>['type'];

/** Those chosen, or else those of the farm's last such job. A first treatment takes the only ones. */
function readCrew(db: Database, farmId: string, own: Partial<ClientDetails>, type: JobType): Crew {
  if (type === 'work') return { person: null, machine: null };
  const last = readLastCrew(db, farmId, type);

  function choose<Row extends { id: string }>(
    rows: Row[],
    table: 'people' | 'machines',
    name: 'personId' | 'machineId',
  ): Row | null {
    if (own[name] !== undefined) return rows.find(({ id }) => id === own[name]) ?? null;

    const archivedIds = readArchivedIds(db, farmId, table);
    const present = rows.filter(({ id }) => !archivedIds.includes(id));
    const usualId = type === 'treatment' && !last ? readOnlyId(db, farmId, table) : last?.[name];
    return present.find(({ id }) => id === usualId) ?? null;
  }

  return {
    person: choose(readPeople(db, farmId), 'people', 'personId'),
    machine: choose(readMachines(db, farmId), 'machines', 'machineId'),
  };
}

function readLastCrew(
  db: Database,
  farmId: string,
  type: 'treatment' | 'fertiliser',
): Pick<ClientDetails, 'personId' | 'machineId'> | undefined {
  if (type === 'fertiliser') {
    const last = readLastOfForm(db, farmId, type);
    return last && { personId: last.operatorId, machineId: last.machineId };
  }
  const [last] = readLatestRecords(db, farmId, type, 1);
  return last && { personId: last.applicatorId, machineId: last.machineId };
}

/** What holds back a job of any type. */
function readCommonBlock<Shared>(
  db: Database,
  farmId: string,
  details: ClientDetails,
  { language, figures }: JobForMany<Shared>,
): Warning | null {
  const words = wordsIn[language];
  const { year, status } = campaignOn(readCalendar(db, farmId), details.date);
  if (status !== 'open') return describeFinding({ code: 'campaign-closed', year }, words);
  if (details.plotIds.length === 0) return problemSaying('no-plots', words.t('forMany.noPlots'));

  const unreadable = figures.find(
    ({ name }) => details[name] !== null && amountIn(details[name]) === null,
  );
  return unreadable
    ? problemSaying('bad-figure', words.t('forMany.badFigure', { label: unreadable.label }))
    : null;
}
