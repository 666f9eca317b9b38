import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { createLocalFormatter } from './src/exports/formatter/formatter';
import { serveCalls } from './src/exports/worker-calls';

serveCalls(parentPort as MessagePort, createLocalFormatter(workerData));
