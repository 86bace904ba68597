import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { goesInTank } from '../../treatments/amounts';
import { findGaps, type Gap } from '../findings';

export function treatmentDetails({ records }: CampaignBook): Gap[] {
  const inStores = recordsOfType(records, 'store-treatment');

  return [
    ...findGaps('treatment', recordsOfType(records, 'treatment'), {
      efficacy: ({ efficacy }) => efficacy === null,
      applicatorId: ({ applicatorId }) => applicatorId === null,
      // Dispensers are hung by hand.
      machineId: ({ machineId, lines }) =>
        machineId === null && lines.some(({ doseUnit }) => goesInTank(doseUnit)),
      regNo: ({ lines }) => lines.some(({ regNo }) => regNo === ''),
      safetyInterval: ({ lines }) => lines.some(({ safetyDays }) => safetyDays === null),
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
