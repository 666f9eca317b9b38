/** A valid request for `row`, as `{ method, path, params, query, body, bytes }`. `path` still has its `:names`. */
export async function prepareRequest(row, context) {
  const [method, path] = row.route.split(' ');
  return { method, path, params: {}, query: {}, ...(await row.prepare?.(context)) };
}

export const fillPath = ({ path, params }) => path.replace(/:(\w+)/g, (_, name) => params[name]);

export function sendRequest(client, request) {
  const { method, query, body, bytes } = request;
  const pending = client[method.toLowerCase()](fillPath(request), body).query(query);
  return bytes ? pending.type('application/octet-stream').send(bytes) : pending;
}

const getJsonSchema = (message) => message?.content?.['application/json']?.schema;

/** The operations of the server's OpenAPI description, by route: `PATCH /risks/:id`. */
export async function loadOperations(server) {
  const { paths } = await server.anonymous.read('/openapi.json');
  const operations = new Map();
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { parameters, requestBody, responses }] of Object.entries(methods)) {
      const route = `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`;
      const itemSchema = getJsonSchema(responses[200])?.properties?.items?.items;
      operations.set(route, { parameters, bodySchema: getJsonSchema(requestBody), itemSchema });
    }
  }
  return operations;
}

/** A JSON Schema's type, whether or not it is nullable. */
export const getSchemaType = (schema) => [schema.type].flat()[0];
