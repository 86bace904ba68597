import { exportOf, onPlot } from '../../../test/siex/exportOf';
import { aTreatedSeed, aWork } from '../../../test/support/recordBuilders';

describe('a sowing', () => {
  const sowing = aWork({ task: 'sowing' });
  const seed = aTreatedSeed({ treatedAt: 'bought-in-spain', lot: 'L-7', efficacy: 'good' });

  test('of treated seed names its parcels', () => {
    expect(exportOf([seed]).UsoSemillaTratada[0].DGCs).toEqual([
      { CodigoDGCAjena: 3001, Superficie: 2.5 },
    ]);
  });

  test('takes its plots’ share of the day’s treated seed', () => {
    const { SiembraPlantacion, omissions } = exportOf([
      sowing,
      { ...seed, plotIds: ['north', 'south'] },
    ]);

    expect(SiembraPlantacion).toMatchObject([
      { Cantidad: 125, MaterialTratado: true, MaterialAdquirido: true, NumLote: 'L-7' },
    ]);
    expect(omissions).toEqual([]);
  });

  const ownSeed = {
    seedRate: '180',
    seedRateUnit: 'kg/ha',
    seedOrigin: 'own',
    seedState: 'untreated',
  };
  const bySeeds = { seedRate: '90000', seedRateUnit: 'seeds/ha' };

  test('that says nothing of its seed is left out', () => {
    const { SiembraPlantacion, lacks } = exportOf([sowing, { ...seed, date: '2027-02-01' }]);

    expect(SiembraPlantacion).toBeUndefined();
    expect(lacks.sort()).toEqual(['seedAmount', 'seedSource']);
  });

  test.each([
    ['seedAmount', bySeeds],
    ['seedSource', { seedOrigin: 'bought' }],
    ['seedSource', { seedState: undefined }],
    ['sowingDetails', { seedRateUnit: 'plants/ha' }],
  ])('lacks “%s” with %j', (lack, changes) => {
    expect(exportOf([{ ...sowing, ...ownSeed, ...changes }]).lacks).toEqual([lack]);
  });

  test('counted in seeds goes with the kilos that were typed', () => {
    expect(
      exportOf([{ ...sowing, ...ownSeed, ...bySeeds, seedKg: '70' }]).SiembraPlantacion,
    ).toMatchObject([
      {
        Cantidad: 70,
        DosisSiembra: 90000,
        UnidadDosisSiembra: 16,
        MaterialTratado: false,
        MaterialAdquirido: false,
      },
    ]);
  });

  test('waits for the treated seed that it goes by to be sent, and asks for nothing', () => {
    expect(exportOf([sowing, { ...seed, syncState: 'local' }]).lacks).toEqual(['unsent', 'unsent']);
  });

  test('of olives is a planting, whose spacing is not invented', () => {
    expect(exportOf([sowing], onPlot({ crop: 'oil-olive' })).lacks).toEqual(['sowingDetails']);
  });
});
