import fc from 'fast-check';

import { saveCampaignDates } from '../../../app/src/database/saveCampaigns';
import { anyPick, picked } from '../choices';
import { campaignNamed, listedCampaigns, withCampaigns } from '../ledger/campaigns';
import { calendarYearOf, isoDay } from '../ledger/days';

const hasDayInItsYear = ({ year, start, end }) =>
  calendarYearOf(start) <= year && year <= calendarYearOf(end);

/** Gives a campaign another end, or the next one another start. Both move, and no other in the list. */
export const step = {
  weight: 2,
  choices: { pick: anyPick, isEnd: fc.boolean(), days: fc.integer({ min: -150, max: 150 }) },
  move(ledger, { pick, isEnd, days }) {
    const listed = listedCampaigns(ledger);
    const { year } = picked(listed.slice(-2), pick);
    const first = campaignNamed(ledger, isEnd ? year : year - 1);
    const earlier = { ...first, end: first.end + days };
    const later = { ...campaignNamed(ledger, first.year + 1), start: earlier.end + 1 };
    if (days === 0 || earlier.start > earlier.end || later.start > later.end) return null;

    const { start, end } = isEnd ? earlier : later;
    const body = { year, start: isoDay(start), end: isoDay(end) };
    const moved = listed.map((old) => [earlier, later].find((one) => one.year === old.year) ?? old);
    return {
      after: withCampaigns(ledger, moved),
      save: ({ local, farmId }) => saveCampaignDates(local, { farmId, body }),
      isRefused: [earlier, later].some((one) => one.isClosed || !hasDayInItsYear(one)),
    };
  },
};
