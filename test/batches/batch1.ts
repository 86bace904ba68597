import { runBatch } from './runBatch';

runBatch(1, 4);
