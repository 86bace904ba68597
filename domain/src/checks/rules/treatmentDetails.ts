import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { goesInTank } from '../../treatments/amounts';
import { findGaps, type Gap, onLines } from '../findings';

/** An unknown safety interval is no gap: it is saved only as the answer that the label gives none. */
export function treatmentDetails({ records }: CampaignBook): Gap[] {
  const inStores = recordsOfType(records, 'store-treatment');

  return [
    ...findGaps('treatment', recordsOfType(records, 'treatment'), {
      efficacy: ({ efficacy }) => efficacy === null,
      applicatorId: ({ applicatorId }) => applicatorId === null,
      // Dispensers are hung by hand.
      machineId: ({ machineId, lines }) =>
        machineId === null && lines.some(({ doseUnit }) => goesInTank(doseUnit)),
      regNo: onLines(({ regNo }) => regNo === ''),
    }),
    ...findGaps('treatment', inStores, {
      efficacy: ({ efficacy }) => efficacy === null,
      applicatorId: ({ applicatorId }) => applicatorId === null,
    }),
    ...findGaps('treatment', [...inStores, ...recordsOfType(records, 'treated-seed')], {
      regNo: ({ regNo }) => regNo === '',
    }),
  ];
}
