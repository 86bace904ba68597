import { detailsOnCrop, sprayRateOf } from './treatment';

test('the spray rate is the whole volume over the area', () => {
  expect(sprayRateOf({ tankVolumeL: '500', areaHa: '2.5' })).toBe('200');
});

test('where nothing is sprayed there is no rate', () => {
  expect(sprayRateOf({ tankVolumeL: null, areaHa: '2.5' })).toBeNull();
});

test('a drained day is kept only on rice', () => {
  const details = { stageCode: null, drainedOn: '2027-05-30' };

  expect(detailsOnCrop(details, 'rice').drainedOn).toBe('2027-05-30');
  expect(detailsOnCrop(details, 'barley').drainedOn).toBeNull();
});

test('tillering is kept on barley, and dropped on olives', () => {
  const tillering = { stageCode: '21', drainedOn: null };

  expect(detailsOnCrop(tillering, 'barley').stageCode).toBe('21');
  expect(detailsOnCrop(tillering, 'oil-olive').stageCode).toBeNull();
});
