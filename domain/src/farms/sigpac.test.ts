import { sigpacReferenceShape, splitSigpacReference } from './sigpac';

test.each(['37/70/0/0/503/51/1', '37-070-000-000-503-00051-00001', ' 37 70 0 0 503 51 1 '])(
  '%p is stored one way',
  (typed) => {
    expect(sigpacReferenceShape.assert(typed)).toBe('37:70:0:0:503:51:1');
  },
);

test('a reference without its enclosure is refused', () => {
  expect(() => sigpacReferenceShape.assert('37:70:0:0:503:51')).toThrow('wrong-sigpac-reference');
});

test('a reference splits into its named parts', () => {
  expect(splitSigpacReference('37:70:0:0:503:51:1')).toMatchObject({ polygon: 503, parcel: 51 });
});
