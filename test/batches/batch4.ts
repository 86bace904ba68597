import { runBatch } from './runBatch';

runBatch(4, 4);
