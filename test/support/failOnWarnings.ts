import { format } from 'node:util';

// A warning is a fault that nobody has looked at yet, so it fails the test that caused it.
let warnings = [];

console.warn = console.error = (...parts) => warnings.push(format(...parts));

afterEach(() => {
  const seen = warnings;
  warnings = [];
  if (seen.length > 0) throw new Error(`The test printed warnings:\n\n${seen.join('\n\n')}`);
});
