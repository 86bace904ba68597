import { writeMissingComparisons } from './comparisons';

writeMissingComparisons(process.argv[2] ?? '', console.error);
