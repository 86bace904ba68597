import { isTreatedToOrder, seedTreatmentPlaces } from './treatedSeed';

test('seed is treated to order on the farm or at a centre, and not when bought treated', () => {
  expect(seedTreatmentPlaces.filter(isTreatedToOrder)).toEqual(['on-farm', 'seed-centre']);
});
