import { textOf } from './pdf';

async function fetchText(url, user) {
  const response = await fetch(url, { headers: { authorization: `Bearer ${user.token()}` } });
  const bytes = Buffer.from(await response.arrayBuffer());
  const contentType = response.headers.get('content-type') ?? '';
  const signedUrl = contentType.includes('json') && JSON.parse(bytes).url;
  if (signedUrl) return fetchText(signedUrl, user);
  const body = contentType.includes('pdf') ? await textOf(bytes) : bytes.toString();
  return `${response.status} ${response.headers.get('content-disposition') ?? ''} ${body}`;
}

/**
 * Requests every GET route in /openapi.json as `user`, following signed URLs. Each path parameter takes each of `ids`.
 * Each of `queries` is sent to the routes that declare all of its parameters. Returns status and text by request path.
 */
export async function walkGetRoutes(server, user, { ids = [], queries = [] } = {}) {
  const { paths } = await server.anonymous.read('/openapi.json');
  const responses = {};
  for (const [template, { get: operation }] of Object.entries(paths)) {
    if (!operation) continue;
    const isDeclared = (name) => operation.parameters.some((parameter) => parameter.name === name);
    const supportedQueries = [{}, ...queries.filter((query) => Object.keys(query).every(isDeclared))];
    const routePaths = template.includes('{') ? ids.map((id) => template.replace(/{\w+}/g, id)) : [template];
    for (const routePath of routePaths) {
      for (const query of supportedQueries) {
        const path = `${routePath}?${new URLSearchParams(query)}`;
        responses[path] = await fetchText(server.url + path, user);
      }
    }
  }
  return responses;
}
