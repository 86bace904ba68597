import isEqual from 'fast-deep-equal';

import { type Calendar, calendarOf } from '../farms/calendar';
import type { Campaign } from '../farms/campaign';
import { closedCampaignChangedBy } from '../farms/closedPlots';
import { incidentAtEndOf } from '../incidents/incident';
import { dayOfPaper, type PaperBody } from '../papers/paper';
import type { PhotoBody } from '../photos/photo';
import { adviceIn } from '../recommendations/recommendation';
import { partIn } from '../records/recordParts';
import type { Day } from '../values/day';
import { isWithin, type Period } from '../values/period';
import type { Bodies, TableName } from './tables';

/** `before` is what the row's last version left, by `bodyLeftBy`. A deletion's `after` is null. */
export type RowEdit<Body> = { rowId: string; before: Body | null; after: Body | null };

/** What the rule must know of a farm's other rows. The phone and the server each answer from theirs. */
export type FarmLookups = {
  calendar: Calendar;
  /** Of a live row. */
  dayOf(table: 'records' | 'incidents' | 'purchases', id: string): Day | undefined;
  /** A live one. */
  paperOf(id: string): PaperBody | undefined;
  /** Whether a live record or trap count of the period names that row. */
  isCitedIn(period: Period, id: string): boolean;
};

/** The closed campaign that an edit would change, and for which it must be refused. */
export function closedCampaignRefusing<Table extends TableName>(
  table: Table,
  edit: RowEdit<Bodies[Table]>,
  farm: FarmLookups,
): Campaign | null {
  const changes = rulesByTable[table];
  return (
    farm.calendar.campaigns.find(
      (campaign) =>
        campaign.status === 'closed' &&
        changes(edit, campaign, { ...farm, isCited: () => farm.isCitedIn(campaign, edit.rowId) }),
    ) ?? null
  );
}

/** `isCited` is of the edited row, in the campaign at hand. */
type Around = FarmLookups & { isCited(): boolean };

/** Whether the edit changes what a closed campaign shows. */
type Rule<Body> = (edit: RowEdit<Body>, campaign: Campaign, around: Around) => boolean;

/** The rule that what a campaign shows of a row must stay. Null is nothing shown. */
function keeps<Body>(
  shown: (body: Body, campaign: Campaign, around: Around) => object | null,
): Rule<Body> {
  return ({ before, after }, campaign, around) =>
    !isEqual(before && shown(before, campaign, around), after && shown(after, campaign, around));
}

function wholeOnItsDay(body: { date: Day }, campaign: Campaign): object | null {
  return isWithin(campaign, body.date) ? body : null;
}

const isFree = () => false;

/** A corrected name, NIF or licence may show in a closed notebook. */
const staysWhileCited: Rule<object> = ({ before, after }, _campaign, { isCited }) =>
  before !== null && after === null && isCited();

const keepsPhoto = keeps<PhotoBody>((photo, campaign, around) => {
  const day = dayOfPhoto(photo, around);
  return day !== undefined && isWithin(campaign, day) ? photo : null;
});

function dayOfPhoto({ subjectTable, subjectId }: PhotoBody, farm: FarmLookups): Day | undefined {
  if (subjectTable !== 'papers') return farm.dayOf(subjectTable, subjectId);
  const paper = farm.paperOf(subjectId);
  return paper && dayOfPaper(paper, farm.dayOf);
}

/** An invoice may turn up after the closing, so papers can be added and described, but not taken out. */
const losesPaper: Rule<PaperBody> = ({ before, after }, campaign, { dayOf }) => {
  const isIn = (paper: PaperBody) => isWithin(campaign, dayOfPaper(paper, dayOf));
  if (before === null || !isIn(before)) return false;
  if (after === null || !isIn(after)) return true;
  return (after.removedPhotoIds ?? []).some((id) => !before.removedPhotoIds?.includes(id));
};

const rulesByTable: { [Table in TableName]: Rule<Bodies[Table]> } = {
  farms: isFree,
  plots: (edit, campaign, { isCited }) =>
    closedCampaignChangedBy(edit, [campaign], isCited) !== null,
  // A drawing of where the plot is. A closed notebook keeps the reference and area that it had.
  outlines: isFree,
  plot_groups: isFree,

  campaigns({ rowId, after }, campaign, { calendar }) {
    const isReopening = rowId === campaign.id && after?.status === 'open';
    const others = calendar.campaigns.filter(({ id }) => id !== rowId);
    const edited = calendarOf(calendar.farmId, after ? [...others, after] : others);
    return !isReopening && !edited.campaigns.some((kept) => isEqual(kept, campaign));
  },

  people: staysWhileCited,
  machines: staysWhileCited,
  recipes: isFree,
  records: keeps((record, campaign) => partIn(campaign, record)),

  photos(edit, campaign, around) {
    const addsToPaper = edit.before === null && edit.after?.subjectTable === 'papers';
    return !addsToPaper && keepsPhoto(edit, campaign, around);
  },

  // The treatments that cite an incident are kept as records, and no edit of it can change them.
  incidents: keeps((incident, campaign, { dayOf }) => {
    const listed = incident.treatmentIds.flatMap((treatmentId) => {
      const date = dayOf('records', treatmentId);
      return date === undefined ? [] : { treatmentId, date };
    });
    return wholeOnItsDay(incidentAtEndOf(campaign, incident, listed), campaign);
  }),

  traps: keeps(({ plotId, pest }, _campaign, { isCited }) => (isCited() ? { plotId, pest } : null)),
  trap_counts: keeps(wholeOnItsDay),
  messages: isFree,
  read_markers: isFree,

  recommendations: keeps((recommendation, campaign, { isCited }) =>
    isWithin(campaign, recommendation.from) || isCited() ? adviceIn(recommendation) : null,
  ),

  signatures: keeps(wholeOnItsDay),
  purchases: keeps(wholeOnItsDay),
  stock_counts: keeps(wholeOnItsDay),
  papers: losesPaper,
};
