import { aHarvest } from '../../../../../test/support/builders';
import { modelOfTicketAfter } from './harvestModel';
import { followChanges } from './recordValues';

const previous = aHarvest({
  buyer: 'Mill',
  buyerTaxId: '12345678Z',
  buyerAddress: 'Mill Lane 1',
  buyerRegisterNumber: '16.001/J',
});

function nextTicketWith(changes, values = previous) {
  return { ...values, ...followChanges(modelOfTicketAfter(previous), values, changes) };
}

test('a further ticket to another buyer drops the last one’s NIF, address and number', () => {
  expect(nextTicketWith({ buyer: 'Co-op' })).toMatchObject({
    buyerTaxId: '',
    buyerAddress: '',
    buyerRegisterNumber: '',
  });
});

test('a NIF typed for the new buyer stays when their name is corrected', () => {
  const typed = { ...previous, buyer: 'Coop', buyerTaxId: '00000000T' };

  expect(nextTicketWith({ buyer: 'Co-op' }, typed).buyerTaxId).toBe('00000000T');
});
