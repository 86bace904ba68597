import { calendarYearOf, hasDay, monthsAfter } from './days';

/** One that nobody has saved lasts twelve months, or until the next that somebody has. */
export function campaignNamed(ledger, year) {
  const savedAs = (wanted) => ledger.savedCampaigns.find((saved) => saved.year === wanted);
  if (savedAs(year)) return savedAs(year);

  if (ledger.savedCampaigns.every((saved) => year < saved.year)) {
    const next = campaignNamed(ledger, year + 1);
    return { year, start: monthsAfter(next.start, -12), end: next.start - 1, isClosed: false };
  }
  const start = campaignNamed(ledger, year - 1).end + 1;
  const nextStart = savedAs(year + 1)?.start ?? monthsAfter(start, 12);
  return { year, start, end: nextStart - 1, isClosed: false };
}

export function campaignAround(ledger, day, year = calendarYearOf(day)) {
  const campaign = campaignNamed(ledger, year);
  if (hasDay(campaign, day)) return campaign;
  return campaignAround(ledger, day, day < campaign.start ? year - 1 : year + 1);
}

/** Oldest first: today's, those that were saved, and any that holds something. */
export function listedCampaigns(ledger) {
  const { today, savedCampaigns, records, sightings, storeEntries } = ledger;
  const days = [
    today,
    ...savedCampaigns.map(({ start }) => start),
    ...sightings,
    ...storeEntries.map(({ day }) => day),
  ];
  const spans = [
    ...days.map((day) => ({ start: day, end: day })),
    ...records.map(({ day, lastDay = day }) => ({ start: day, end: lastDay ?? today })),
  ];

  const first = campaignAround(ledger, Math.min(...spans.map(({ start }) => start))).year;
  const last = campaignAround(ledger, Math.max(...spans.map(({ end }) => end))).year;
  return Array.from({ length: last - first + 1 }, (_, index) =>
    campaignNamed(ledger, first + index),
  ).filter(({ start, end }) => spans.some((span) => span.start <= end && start <= span.end));
}

export const closedCampaigns = (ledger) => ledger.savedCampaigns.filter(({ isClosed }) => isClosed);

/** The day whose facts a plot's form shows: today, or the first open one after it. */
export function formDay(ledger, day = ledger.today) {
  const { isClosed, end } = campaignAround(ledger, day);
  return isClosed ? formDay(ledger, end + 1) : day;
}

/** Of two with one year, the later stays. */
export function withCampaigns(ledger, campaigns) {
  const byYear = new Map([...ledger.savedCampaigns, ...campaigns].map((one) => [one.year, one]));
  return { ...ledger, savedCampaigns: [...byYear.values()] };
}
