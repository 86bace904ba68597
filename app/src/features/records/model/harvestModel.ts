import { type HarvestBody, qualityFigures } from '@notebook/domain/records/harvest';

import type { OwnValues, RecordModel } from './recordModel';

export type HarvestValues = OwnValues<Required<HarvestBody>>;

const noQuality = {
  oil: null,
  baume: null,
  alcohol: null,
  brix: null,
  sucrose: null,
  moisture: null,
  grade: '',
};

const noBuyerDetails = { buyerTaxId: '', buyerAddress: '', buyerRegisterNumber: '' };

/** What differs from one of a day's tickets to the next. */
const blankTicket = { kg: null, deliveryNote: '', ...noQuality };

export const harvestModel: RecordModel<'harvest', HarvestValues> = {
  type: 'harvest',
  notRepeated: { lot: '', deliveryNote: '', ...noQuality },
  optional: [...qualityFigures, 'grade'],
  blank: () => ({
    ...blankTicket,
    lot: '',
    buyer: '',
    ...noBuyerDetails,
    mown: false,
    declarations: [],
  }),
};

/**
 * For repeating a ticket as the next of its day. It keeps the lot while it keeps the day and plots, and
 * the buyer's details, which are folded out of sight, while it keeps the buyer.
 */
export function modelOfTicketAfter({ date, lot, buyer }: HarvestBody): typeof harvestModel {
  return {
    ...harvestModel,
    notRepeated: { ...blankTicket, date },
    follow(values, changes) {
      const leavesLot = values.lot === lot && ('date' in changes || 'plotIds' in changes);
      const leavesBuyer = values.buyer === buyer && (changes.buyer ?? buyer) !== buyer;
      return { ...(leavesLot && { lot: '' }), ...(leavesBuyer && noBuyerDetails), ...changes };
    },
  };
}
