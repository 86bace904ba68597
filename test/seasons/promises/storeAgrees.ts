import { balanceOn, balanceOver } from '@notebook/domain/stock/balance';
import { fromLastCount } from '@notebook/domain/stock/stock';

import { readCurrentStock, readStock } from '../../../app/src/database/queries/stock';
import { hasDay, isoDay } from '../ledger/days';
import { addUp } from '../ledger/plots';
import { storeDays, storeNames } from '../ledger/store';

/** A range's shares are rounded to hundredths. */
const about = (amount) => expect.closeTo(amount, 1);

/** Each item has the ledger's balance: in the end, around every count, and over each campaign. */
export function check({ phone, ledger, campaigns }) {
  const stock = readStock(phone.local.db, phone.farmId);
  const nameOf = ({ item }) => item.code || item.name;
  const entered = storeNames.filter((name) =>
    ledger.storeEntries.some(({ amounts }) => name in amounts),
  );
  expect(stock.map(nameOf).sort()).toEqual(entered.sort());

  expect(readCurrentStock(phone.local.db, phone.farmId)).toEqual(stock.map(fromLastCount));

  const lastDay = Math.max(ledger.today + 400, ...campaigns.map(({ end }) => end));
  for (const stocked of stock) {
    const name = nameOf(stocked);
    const days = storeDays(ledger, name, lastDay);
    const leftOn = (day) => days[day - days[0].day]?.left ?? 0;
    expect([name, Number(stocked.left)]).toEqual([name, about(leftOn(lastDay))]);

    const countDays = days.filter(({ isCounted }) => isCounted).map(({ day }) => day);
    for (const day of countDays.flatMap((counted) => [counted - 1, counted, counted + 1])) {
      const date = isoDay(day);
      expect([name, date, Number(balanceOn(stocked, date))]).toEqual([
        name,
        date,
        about(leftOn(day)),
      ]);
    }

    for (const campaign of campaigns) {
      const period = { start: isoDay(campaign.start), end: isoDay(campaign.end) };
      const figures = Object.entries(balanceOver(stocked, period));
      const shown = Object.fromEntries(figures.map(([figure, value]) => [figure, Number(value)]));
      const inIt = days.filter(({ day }) => hasDay(campaign, day));
      expect({ name, ...shown }).toMatchObject({
        name,
        opening: about(leftOn(campaign.start - 1)),
        bought: addUp(inIt.map(({ bought }) => bought)),
        used: about(shown.opening + shown.bought + shown.corrected - shown.closing),
        ...(!inIt.some(({ isCounted }) => isCounted) && { corrected: 0 }),
        closing: about(leftOn(campaign.end)),
        uncounted: 0,
      });
    }
  }
}
