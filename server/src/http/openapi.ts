import { input } from '@compliance/domain/records/input';
import type { Collection } from '@compliance/domain/records/register';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { type Route, rawRoute } from './route';

const text = { type: 'string' };
const json = (schema: object) => ({ 'application/json': { schema } });

const problemSchema = {
  type: 'object',
  required: ['type', 'title', 'status', 'detail'],
  properties: {
    type: text,
    title: text,
    status: { type: 'integer' },
    detail: text,
    code: text,
    errors: { type: 'array', items: { type: 'object', properties: { field: text, message: text } } },
    current: { type: 'object' },
  },
};

/** No field is promised, since a role or `fields=` can leave some out. */
const recordSchema = ({ fields }: Collection) => ({ ...convertSchema(input(fields)), required: ['id'] });

function answerSchema({ answers }: Route): object {
  if (!answers) return {};
  if ('one' in answers) return recordSchema(answers.one);
  const items = { type: 'array', items: recordSchema(answers.page) };
  return {
    type: 'object',
    properties: { items, nextCursor: { type: ['string', 'null'] }, total: { type: 'integer' } },
  };
}

function operation(route: Route): object {
  const { path, summary, roles, body, takesBytes, query = {}, status = 200 } = route;
  const content = takesBytes ? { 'application/octet-stream': {} } : body && json(convertSchema(body));
  return {
    summary,
    tags: [path.split('/')[1]],
    security: roles === 'anyone' ? [] : [{ accessToken: [] }],
    'x-roles': roles,
    parameters: [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({ name, in: 'path', required: true, schema: text })),
      ...Object.entries(query).map(([name, description]) => ({ name, in: 'query', description, schema: text })),
    ],
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      [status]: { description: 'Success', ...(status !== 204 && { content: json(answerSchema(route)) }) },
      default: { $ref: '#/components/responses/problem' },
    },
  };
}

function describeApi(routes: readonly Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'NDIS Provider Compliance', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        problem: {
          description: 'A refusal or failure',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    },
  };
}

/** Describes the routes from the same declarations that check their requests. */
export function openApiRoute(routes: readonly Route[]): Route {
  let description: object | undefined;
  return rawRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    roles: 'anyone',
    async handle() {
      description ??= describeApi(routes);
      return description;
    },
  });
}
