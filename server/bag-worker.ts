import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { createFileStore } from './adapters/volume';
import { type BagWorkerData, serveBag } from './src/exports/bag/thread';
import { ZippedBag } from './src/exports/bag/zipped-bag';

const { filesDir, wallClock }: BagWorkerData = workerData;

serveBag(parentPort as MessagePort, new ZippedBag(createFileStore(filesDir), wallClock));
