import { aHarvest, aPlot } from '../../../test/support/builders';
import { deliveriesOfCycle, proposedLot } from './tickets';

const grove = aPlot({ id: 'grove', name: 'La Cañada', planting: { crop: 'oil-olive' } });
const hill = aPlot({ id: 'hill', name: 'Hill', planting: { crop: 'oil-olive' } });
const north = aPlot({ planting: { areaHa: '7.5' } });
const ticket = (fields) =>
  aHarvest({ date: '2027-12-20', plotIds: ['grove'], buyer: 'Mill', kg: '1000', ...fields });

describe('the season’s deliveries', () => {
  const totalsOf = (tickets, date = '2027-12-20') =>
    deliveriesOfCycle({ date, plotIds: ['grove'] }, tickets.map(ticket), [grove, hill, north]);

  test('of olives run over New Year and into March, and leave out the year before’s', () => {
    const days = ['2027-03-10', '2027-11-20', '2028-01-10', '2028-03-10'];

    expect(
      totalsOf(
        days.map((date) => ({ date })),
        '2028-01-10',
      ),
    ).toMatchObject([{ kg: '3000', count: 3 }]);
  });

  test('go by buyer, however the name was typed', () => {
    expect(totalsOf([{}, { buyer: 'Co-op' }, { buyer: 'MILL' }])).toMatchObject([
      { buyer: 'Mill', kg: '2000' },
      { buyer: 'Co-op', kg: '1000' },
    ]);
  });

  test('weigh a mean by the kilos whose figure has come', () => {
    const [{ means }] = totalsOf([{ kg: '3000', oil: '20' }, { oil: '24' }, { kg: '5000' }]);

    expect(means).toEqual([{ figure: 'oil', value: '21', kg: '4000' }]);
  });

  test('take in the crop’s other plots, and no other crop’s share', () => {
    const tickets = [{ plotIds: ['hill'] }, { plotIds: ['north'] }, { plotIds: ['north', 'hill'] }];

    expect(totalsOf(tickets)).toMatchObject([{ kg: '1250', count: 2 }]);
  });
});

describe('the proposed lot', () => {
  const lotAfter = (...tickets) => proposedLot('2027-12-20', [grove], tickets.map(ticket));

  test('names the day and the plot', () => {
    expect(lotAfter()).toBe('271220-LACANADA');
  });

  test('is the one that those plots already have that day', () => {
    expect(lotAfter({ lot: 'A7' })).toBe('A7');
  });

  test('is never that of other plots', () => {
    expect(lotAfter({ lot: '271220-LACANADA', plotIds: ['grove', 'hill'] })).toBe(
      '271220-LACANADA-2',
    );
  });
});
