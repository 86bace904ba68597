import { isPdf } from './pdf';

test.each([
  ['%PDF-1.7', true],
  ['\uFEFF\r\n%PDF-1.4', true],
  ['<html>%PDF-1.7', false],
  ['', false],
])('a file that starts with %j is a PDF: %s', (start, expected) => {
  expect(isPdf(new TextEncoder().encode(start))).toBe(expected);
});
