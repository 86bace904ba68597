import { runBatch } from './runBatch';

runBatch(2, 4);
