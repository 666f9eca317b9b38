import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';

/** Stands in for the TLS proxy. It forwards round-robin with no health checks or retries, so clients see every failure. */
export async function startLoadBalancer(upstreamUrls) {
  let requestCount = 0;
  const server = createServer((request, response) => {
    const { hostname, port } = new URL(upstreamUrls[requestCount++ % upstreamUrls.length]);
    const headers = { ...request.headers, connection: 'keep-alive', 'x-forwarded-proto': 'https' };
    const upstreamRequest = sendRequest({ hostname, port, method: request.method, path: request.url, headers });
    upstreamRequest.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => {});
    });
    upstreamRequest.on('error', () => {
      if (!response.headersSent) response.writeHead(502).end();
    });
    request.pipe(upstreamRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
}
