import { listedCampaigns } from '../ledger/campaigns';
import { isoDay } from '../ledger/days';
import { recordsIn } from '../ledger/records';

/** The app lists the ledger's campaigns, and each one's timeline has the records of its days alone. */
export function check({ phone, ledger, views, viewOf }) {
  const listed = listedCampaigns(ledger);
  expect(views.map(({ campaign }) => campaign)).toMatchObject(
    listed.map(({ year, start, end, isClosed }) => ({
      year,
      start: isoDay(start),
      end: isoDay(end),
      status: isClosed ? 'closed' : 'open',
    })),
  );

  const shown = listed.flatMap((campaign) =>
    viewOf(campaign)
      .timeline()
      .map(({ notes, date, plotIds }) => `${campaign.year} ${notes} ${date} ${plotIds}`),
  );
  const entered = listed.flatMap((campaign) =>
    recordsIn(ledger, campaign).map(({ mark, day, plotNames }) => {
      const plotIds = plotNames.map((name) => phone.plotIds.get(name));
      return `${campaign.year} ${mark} ${isoDay(day)} ${plotIds}`;
    }),
  );
  expect(shown.sort()).toEqual(entered.sort());
}
