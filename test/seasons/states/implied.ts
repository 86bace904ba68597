import { hasDay } from '../ledger/days';
import { daysAgo, daysBetween, safetyDays, today } from './days';
import { idsOf, keyedBy, recordsOf } from './rows';

// The states that follow from a phone's rows, by the manual's rules. It imports nothing of the app.

const closedAround = ({ campaigns }, day) =>
  campaigns.find((campaign) => campaign.status === 'closed' && hasDay(campaign, day));

const treatmentsOfIncident = (rows, { id, treatmentIds }) =>
  recordsOf('treatment', rows).filter(
    (treatment) => treatment.incidentId === id || treatmentIds.includes(treatment.id),
  );

function incidentState(isClosed, treatments) {
  const untilClosed = treatments.length > 0 ? 'treated' : 'open';
  return { status: isClosed ? 'closed' : untilClosed, treatmentIds: idsOf(treatments) };
}

const incidentToday = (rows, incident) =>
  incidentState(incident.status === 'closed', treatmentsOfIncident(rows, incident));

function incidentsListedIn(rows, campaign) {
  const isInIt = ({ date }) => hasDay(campaign, date);
  const treatmentsInIt = (incident) => treatmentsOfIncident(rows, incident).filter(isInIt);

  if (campaign.status === 'closed')
    return keyedBy(rows.incidents.filter(isInIt), (incident) =>
      incidentState(
        incident.status === 'closed' && incident.closedOn <= campaign.end,
        treatmentsInIt(incident),
      ),
    );

  const listed = rows.incidents.filter(
    (incident) =>
      isInIt(incident) ||
      incidentToday(rows, incident).status === 'open' ||
      hasDay(campaign, incident.closedOn) ||
      treatmentsInIt(incident).length > 0,
  );
  return keyedBy(listed, (incident) => incidentToday(rows, incident));
}

const isApplied = (rows, { id }) =>
  recordsOf('treatment', rows).some(({ recommendationId }) => recommendationId === id);

export const openRecommendations = (rows) =>
  rows.recommendations.filter((advice) => !isApplied(rows, advice) && advice.state !== 'declined');

/** Each treatment here has its recommendation's mix, so only its date can cost it the signature. */
const isSigned = (rows, { recommendationId, date }) =>
  [...rows.recommendations, ...rows.withdrawn].some(
    ({ id, from, until }) => id === recommendationId && from <= date && date <= until,
  );

/** Newest first. */
function verdictsOn(rows, trap) {
  return rows.trap_counts
    .filter(({ trapId }) => trapId === trap.id)
    .sort((one, other) => other.date.localeCompare(one.date) || other.place - one.place)
    .map((counted) => {
      const atClosing = closedAround(rows, counted.date)?.closedWith.thresholds;
      const { threshold } = atClosing
        ? (atClosing.find(({ trapId }) => trapId === trap.id) ?? counted)
        : trap;
      return { date: counted.date, isOver: counted.count > threshold };
    });
}

const latestVerdictOn = (rows, trap) => verdictsOn(rows, trap).find(({ date }) => date <= today);

function isTooSoon(treatment, harvest) {
  const days = daysBetween(treatment.date, harvest.date);
  return days >= 0 && days < safetyDays;
}

/** The farm has one plot, one product and one size of harvest. */
function warningsOn(rows, record) {
  const hasTwin = recordsOf(record.type, rows).some(
    ({ id, date }) => id !== record.id && date === record.date,
  );
  return {
    'same-job': hasTwin,
    'same-treatment': hasTwin,
    'strong-wind': record.windSpeed > 3,
    'harvest-too-early': recordsOf('treatment', rows).some((treatment) =>
      isTooSoon(treatment, record),
    ),
    'makes-harvest-early': recordsOf('harvest', rows).some((harvest) => isTooSoon(record, harvest)),
  };
}

/** A closed campaign's records list the confirmations that they were saved with. */
export const openRecords = (rows) => rows.records.filter(({ date }) => !closedAround(rows, date));

export const impliedUnsigned = (rows) =>
  openRecords(rows).filter((record) => record.type === 'treatment' && !isSigned(rows, record));

export function impliedStates(rows) {
  const open = rows.incidents.filter((incident) => incidentToday(rows, incident).status === 'open');
  const stillFollowed = rows.withdrawn.filter((advice) => isApplied(rows, advice));
  const alarming = rows.traps.filter((trap) => {
    const latest = latestVerdictOn(rows, trap);
    return !trap.archived && latest?.isOver && latest.date >= daysAgo(21);
  });

  return {
    incidents: keyedBy(rows.incidents, (incident) => incidentToday(rows, incident)),
    incidentLists: keyedBy(rows.campaigns, (campaign) => incidentsListedIn(rows, campaign)),
    recommendations: keyedBy([...rows.recommendations, ...stillFollowed], (advice) =>
      isApplied(rows, advice) ? 'applied' : advice.state,
    ),
    openRecommendations: idsOf(openRecommendations(rows)),
    trapPages: keyedBy(rows.traps, (trap) => verdictsOn(rows, trap)),
    trapList: keyedBy(rows.traps, (trap) => latestVerdictOn(rows, trap) ?? null),
    confirmations: keyedBy(openRecords(rows), (record) =>
      record.confirmations.filter(({ warning }) => warningsOn(rows, record)[warning]),
    ),
    farmList: { openIncidents: open.length },
    workList: {
      incidents: idsOf(open.filter(({ severity }) => severity === 3)),
      traps: idsOf(alarming),
      overdue: idsOf(openRecommendations(rows).filter(({ until }) => until < today)),
    },
  };
}
