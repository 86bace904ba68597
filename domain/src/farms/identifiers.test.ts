import { cadastralReferenceShape, registerCodeShape, taxIdShape } from './identifiers';

test.each(['12345678Z', 'X5253868R', 'B64717838', 'J99216582'])('%s is a valid NIF', (taxId) => {
  expect(taxIdShape.assert(taxId)).toBe(taxId);
});

test('a NIF is read as people write it', () => {
  expect(taxIdShape.assert(' 12.345.678-z')).toBe('12345678Z');
});

test('a NIF with the wrong control letter is refused', () => {
  expect(() => taxIdShape.assert('53442255P')).toThrow('wrong-tax-id');
});

test('a cadastral reference is read in spaced groups', () => {
  expect(cadastralReferenceShape.assert('37 070 A 503 00051 0000 aq')).toBe('37070A503000510000AQ');
});

test('a cadastral reference with a wrong control letter is refused', () => {
  expect(() => cadastralReferenceShape.assert('37070A503000510000AW')).toThrow('wrong-cadastral');
});

test('an REA code needs twelve digits', () => {
  expect(() => registerCodeShape.assert('ES0100001')).toThrow('wrong-register-code');
});
