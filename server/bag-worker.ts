import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { createFileStore } from './adapters/volume';
import type { BagWorkerData } from './src/exports/bag/thread';
import { ZippedBag } from './src/exports/bag/zipped-bag';
import { serveCalls } from './src/exports/worker-calls';
import type { Bag } from './src/ports/bag';

const { filesDir, wallClock }: BagWorkerData = workerData;

serveCalls<Bag>(parentPort as MessagePort, new ZippedBag(createFileStore(filesDir), wallClock));
