import { fitPhotoSize } from './photo';

test('a portrait photo of 3000 × 4000 becomes 1200 × 1600', () => {
  expect(fitPhotoSize({ width: 3000, height: 4000 })).toEqual({ width: 1200, height: 1600 });
});

test('a landscape photo is shrunk by its width', () => {
  expect(fitPhotoSize({ width: 4000, height: 2250 })).toEqual({ width: 1600, height: 900 });
});

test('a photo of 800 × 600 is not enlarged', () => {
  expect(fitPhotoSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
});
