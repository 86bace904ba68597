import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aCampaign, aNotebook } from './builders';

/** A campaign of a farm with 2.5 ha of wheat, and these rows. */
export function aBook({ year = 2027, ...rows } = {}) {
  return campaignBookOf(aNotebook(rows), aCampaign({ year }));
}

/** What a rule finds in that book: each gap's detail, and each breach's code. */
export function foundBy(rule, rows = {}) {
  return rule(aBook(rows)).map((found) =>
    found.kind === 'gap' ? found.detail : found.finding.code,
  );
}
