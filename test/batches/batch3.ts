import { runBatch } from './runBatch';

runBatch(3, 4);
