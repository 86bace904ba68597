import { exportOf, onPlot } from '../../../test/siex/exportOf';
import { aHarvest } from '../../../test/support/builders';

describe('a sale', () => {
  test('is not made of a harvest with no buyer', () => {
    const { ComercializacionVD, omissions } = exportOf([aHarvest()]);

    expect([ComercializacionVD, omissions]).toEqual([undefined, []]);
  });

  test('to a person has a name, and no company’s', () => {
    const [sale] = exportOf([
      aHarvest({ buyer: 'Ana Gil', buyerTaxId: '54362315K' }),
    ]).ComercializacionVD;

    expect([sale.Nombre, sale.RazonSocial]).toEqual(['Ana Gil', undefined]);
  });

  test.each([
    ['a crop with several kinds of produce', {}, { crop: 'vetch' }],
    ['wheat mown for forage', { mown: true }, {}],
    ['wheat for seed', { declarations: ['for-seed'] }, {}],
  ])('of %s is said to be missing, and its harvest goes in', (_, fields, planting) => {
    const { file, omissions } = exportOf(
      [aHarvest({ buyer: 'Co-op', ...fields })],
      onPlot(planting),
    );

    expect(Object.keys(file.ActividadesExplotacion)).toEqual(['Cosecha']);
    expect(omissions).toEqual(['sale']);
  });
});
