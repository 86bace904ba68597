import { readTypedSigpac, shortSigpacOf } from './typedSigpac';

const chosen = { province: 23, municipality: 92 };

test.each([
  ['12/45/1', 'enclosure', '23:92:0:0:12:45:1'],
  [' 012-00045 1 ', 'enclosure', '23:92:0:0:12:45:1'],
  ['0/2/12/45/1', 'enclosure', '23:92:0:2:12:45:1'],
  ['37:70:0:0:503:51:1', 'enclosure', '37:70:0:0:503:51:1'],
  ['12/45', 'parcel', '23:92:0:0:12:45'],
  ['12/45/', 'parcel', '23:92:0:0:12:45'],
  ['7/0/12/45', 'parcel', '23:92:7:0:12:45'],
  ['37,70,0,0,503,51', 'parcel', '37:70:0:0:503:51'],
])('“%s” is the %s %s', (typed, kind, reference) => {
  expect(readTypedSigpac(typed, chosen)).toMatchObject({ kind, reference });
});

test.each(['12', '/', '12/45/a', '1234/45/1', '1/2/3/4/5/6/7/8', '13077A018000390000FP'])(
  '“%s” cannot be read',
  (typed) => {
    expect(readTypedSigpac(typed, chosen).kind).toBe('unreadable');
  },
);

test('a short reference needs a chosen municipality', () => {
  expect(readTypedSigpac('12/45/1', null).kind).toBe('no-municipality');
});

test('a whole reference gives its own municipality', () => {
  expect(readTypedSigpac('37:70:0:0:503:51:1', null).municipality).toEqual({
    province: 37,
    municipality: 70,
  });
});

test.each([
  ['23:92:0:0:12:45:1', '12/45/1'],
  ['23:92:0:2:12:45:1', '0/2/12/45/1'],
  ['23:92:0:0:12:45', '12/45'],
])('%s is typed “%s”, which reads back the same', (reference, short) => {
  expect(shortSigpacOf(reference)).toBe(short);
  expect(readTypedSigpac(short, chosen).reference).toBe(reference);
});

test('enclosure 0 is a parcel whose enclosure is still to be chosen', () => {
  expect(readTypedSigpac('45:107:0:0:4:77:0', null)).toMatchObject({
    kind: 'parcel',
    reference: '45:107:0:0:4:77',
  });
});
