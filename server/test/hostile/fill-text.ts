import { getSchemaType, loadOperations, prepareRequest, sendRequest } from '../routes/requests';
import { routeTable } from '../routes/table';
import { files } from '../samples';

/** Appears in no text of the product's own. */
export const marker = 'Zq7marker';

/** A formula, markup, quotes, separators, a path and a header's line break, within the shortest common length limit. */
export const hostileText = `=1+2,"${marker}";'</td></title><img src=x onerror=alert(1)>&amp;\r\nX-Injected: ../) Tj`;

const isFreeText = (schema) => getSchemaType(schema) === 'string' && !schema.format && !schema.enum;

function holdsFreeText(schema) {
  const children = schema.items ? [schema.items] : Object.values(schema.properties ?? {});
  return isFreeText(schema) || children.some(holdsFreeText);
}

const getPlainValue = (schema) =>
  schema.enum?.[0] ??
  { date: '2026-06-01', 'date-time': '2026-06-01T00:00:00Z' }[schema.format] ??
  schema.minimum ??
  false;

/** `value` with `hostileText` in every free-text field of `schema`, and a row or item added to hold it where needed. */
function fillText(schema, value) {
  if (isFreeText(schema)) return hostileText.slice(0, schema.maxLength);
  if (!holdsFreeText(schema)) return value;
  if (schema.items) return [fillText(schema.items, value?.[0])];
  const entries = Object.entries(schema.properties).map(([name, property]) => {
    const fallback = schema.required?.includes(name) ? getPlainValue(property) : undefined;
    return [name, fillText(property, value?.[name] ?? fallback)];
  });
  return Object.fromEntries(entries);
}

/** A text field with a rule of its own, such as a code or a phone number, gets its valid value back when it is refused. */
async function sendFilled(user, request, bodySchema) {
  const body = fillText(bodySchema, request.body);
  for (;;) {
    const response = await sendRequest(user, { ...request, body });
    if (response.ok) return;
    const names = (response.body.errors ?? []).map(({ field }) => field.match(/^\w*/)[0]);
    const refusedNames = names.filter((name) => body[name] !== request.body[name]);
    if (refusedNames.length === 0) {
      if (request.path.startsWith('/auth/')) return;
      throw new Error(`${request.method} ${request.path} returned ${response.status}: ${response.body.detail}`);
    }
    for (const name of refusedNames) body[name] = request.body[name];
  }
}

/**
 * Sends `hostileText` in every text field of every request body in the OpenAPI description, which is derived from the
 * field declarations. Returns a document that has it as its file name.
 */
export async function fillEveryTextField(server, org) {
  const operations = await loadOperations(server);
  for (const row of routeTable) {
    const bodySchema = operations.get(row.route)?.bodySchema;
    if (!bodySchema || !holdsFreeText(bodySchema)) continue;
    await sendFilled(org.admin, await prepareRequest(row, { server, org, user: org.admin }), bodySchema);
  }
  const document = await org.admin.upload({ ...files.pdf, fileName: `${hostileText}.pdf` });
  const [obligation] = (await org.admin.read('/obligations', { q: marker })).items;
  await org.admin.change(`/obligations/${obligation.id}`, { evidenceIds: [document.id] });
  await server.settle();
  return document;
}

/** The records of one register that hold the marker in any field. */
export async function listMarkedRecords(user, name) {
  const { items } = await user.read(`/${name}`, { limit: 500 });
  return items.filter((record) => JSON.stringify(record).includes(marker));
}
