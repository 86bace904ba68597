import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { pick } from '@notebook/domain/values/pick';

import { aCampaign, aNotebook, saved } from '../support/builders';
import { aRecommendation } from '../support/fieldBuilders';
import { advisor, advisorNumbers, farm, machines, members, people, plots } from './holding';
import { records2026 } from './records2026';
import { records2027 } from './records2027';

// SIEX's ids follow from the serials, so add a new record at the end of its year.
const records = [
  ...records2026.map((record, index) => ({ ...record, serial: 101 + index })),
  ...records2027.map((record, index) => ({ ...record, serial: 201 + index })),
];

function workedRecord(id) {
  return records.find((record) => record.id === id);
}

function signed(treatmentId, authorId, signedOn) {
  const signer = { ...advisor, signedOn, byOwner: authorId === 'farmer' };
  return saved({ ...signatureOf(workedRecord(treatmentId), signer), authorId });
}

export const workedCampaigns = [
  aCampaign({
    year: 2026,
    status: 'closed',
    closedWith: {
      schemes: farm.schemes,
      ownerId: 'farmer',
      advisorIds: ['advisor'],
      advisorNumbers: [{ userId: 'advisor', ...advisorNumbers }],
      thresholds: [],
    },
  }),
  aCampaign({ year: 2027 }),
];

/** README.md works out its figures. */
export const workedFarm = aNotebook({
  farm,
  members,
  campaigns: workedCampaigns,
  plots,
  people,
  machines,
  records,
  recommendations: [
    aRecommendation({
      id: 'copper-advice',
      authorId: 'advisor',
      ...pick(workedRecord('copper-2027'), ['crop', 'areaHa', 'tankVolumeL', 'lines', 'plotIds']),
      from: '2027-03-18',
      until: '2027-03-25',
      reason: 'Repilo tras las lluvias',
      signer: { ...advisor, signedOn: '2027-03-18', byOwner: false },
      signedSprayRate: '1000',
    }),
  ],
  signatures: [
    signed('copper-2026', 'advisor', '2026-03-21'),
    signed('tank-mix', 'farmer', '2027-04-13'),
  ],
});

export function workedBook(year) {
  return campaignBookOf(
    workedFarm,
    workedCampaigns.find((campaign) => campaign.year === year),
  );
}
