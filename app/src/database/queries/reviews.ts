import { checkNotebook, isBreach } from '@notebook/domain/checks/checkNotebook';
import type { Breach } from '@notebook/domain/checks/findings';
import { type CampaignBook, campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { recordsOfType } from '@notebook/domain/records/record';
import type { Mix } from '@notebook/domain/records/treatment';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { breaches, farmReviews, type UsedProduct } from '../tables/reviews';
import { inTransaction } from '../transaction';
import { readFarmNotebook } from './farms';

export type StaleFarm = { farmId: string; stamp: string };

/** Any pull moves a farm's cursor, any save its outbox, and a newer app may have other rules. */
export function readStaleFarms(db: Database, appVersion: string): StaleFarm[] {
  return db.all<StaleFarm>(sql`
    SELECT current.* FROM (
      SELECT farms.id AS farmId, ${appVersion} || ' ' || coalesce(cursor, '') || ' ' || (
        SELECT count(*) || ' ' || total(position) FROM outbox WHERE farm_id = farms.id) AS stamp
      FROM farms LEFT JOIN farm_syncs ON farm_syncs.farm_id = farms.id
    ) AS current
    LEFT JOIN farm_reviews ON farm_reviews.farm_id = farmId
    WHERE farm_reviews.stamp IS NOT current.stamp`);
}

export function reviewFarm(db: Database, { farmId, stamp }: StaleFarm, today: Day): void {
  const notebook = readFarmNotebook(db, farmId);
  if (notebook === null) return;

  const books = notebook.campaigns.map((campaign) => ({
    ...campaignBookOf(notebook, campaign),
    campaign,
  }));
  const treatmentsIn = (book: CampaignBook) => recordsOfType(book.records, 'treatment');
  const unsigned = books
    .filter(({ campaign }) => campaign.status === 'open')
    .flatMap((book) =>
      treatmentsIn(book)
        .reverse()
        .filter((treatment) => book.signerOf(treatment) === null),
    );
  const thisAndLast = books.filter(({ campaign }) => campaign.start <= today).slice(0, 2);
  const mixes = [
    ...thisAndLast.flatMap(treatmentsIn),
    ...notebook.recommendations.filter(({ state }) => state === 'open'),
  ];
  const review = {
    farmId,
    stamp,
    unsignedIds: unsigned.map(({ id }) => id),
    usedProducts: productsIn(mixes),
  };

  inTransaction(db, () => {
    db.insert(farmReviews)
      .values(review)
      .onConflictDoUpdate({ target: farmReviews.farmId, set: review })
      .run();
    db.delete(breaches).where(eq(breaches.farmId, farmId)).run();
    for (const book of books) {
      for (const breach of checkNotebook(book).filter(isBreach)) {
        db.insert(breaches)
          .values({ farmId, campaignId: book.campaign.id, rowId: breach.rowId, breach })
          .run();
      }
    }
  });
}

export function readBreachesOf(db: Database, farmId: string, rowId: string): Breach[] {
  const where = and(eq(breaches.farmId, farmId), eq(breaches.rowId, rowId));
  return db
    .select()
    .from(breaches)
    .where(where)
    .all()
    .map(({ breach }) => breach);
}

function productsIn(mixes: Mix[]): UsedProduct[] {
  const used = mixes.flatMap(({ crop, lines }) => lines.map(({ regNo }) => ({ regNo, crop })));
  return [
    ...new Map(used.map((product) => [`${product.regNo} ${product.crop}`, product])).values(),
  ];
}
