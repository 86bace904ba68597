import { secureServerUrlShape, serverUrlShape } from './serverUrl';

test.each([
  ['notebook.example.com', 'https://notebook.example.com'],
  [' https://example.com/notebook/ ', 'https://example.com/notebook'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
])('reads the server address %j as %s', (typed, url) => {
  expect(serverUrlShape.assert(typed)).toBe(url);
});

test.each(['', 'two words', 'ftp://example.com', 'farmer@example.com'])(
  'refuses %j as a server address',
  (typed) => {
    expect(() => serverUrlShape.assert(typed)).toThrow('not-a-server-address');
  },
);

test.each(['http://example.com', ' HTTP://192.168.1.20:4000'])(
  '%j is not a secure address',
  (typed) => {
    expect(() => secureServerUrlShape.assert(typed)).toThrow('not-https');
  },
);

test('a bare host name is a secure address', () => {
  expect(secureServerUrlShape.assert('example.com')).toBe('https://example.com');
});
