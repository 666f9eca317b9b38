import { startTestServer } from '../server';

// A child process of limits.long.test.ts. It reports its peak memory on request, and stops when its parent disconnects.

const server = await startTestServer();
const { admin } = await server.provider();

process.on('message', () => process.send({ peakRssBytes: process.resourceUsage().maxRSS * 1024 }));
process.on('disconnect', () => server.close());
process.send({ url: server.url, accessToken: admin.token() });
