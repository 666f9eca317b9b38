import { randomUUID } from 'node:crypto';
import { modules } from '@compliance/domain/modules';
import fc from 'fast-check';
import { features } from '../../src/features';
import { makePack } from '../packs';
import { createStaffRecord } from '../routes/records';
import { fillPath, loadOperations, prepareRequest } from '../routes/requests';
import { everyRole } from '../routes/roles';
import { routeTable } from '../routes/table';
import { generateMutation } from './generate';
import { serialiseJson } from './values';

/** The options for fastify's `inject`, which sends bytes and URLs that an HTTP client would repair or refuse. */
function applyMutation(request, mutation, user) {
  const path = fillPath({ path: request.path, params: { ...request.params, ...mutation.params } });
  const mutatedNames = mutation.queryEntries.map(([name]) => name);
  const keptEntries = Object.entries(request.query).filter(([name]) => !mutatedNames.includes(name));
  const query = [...keptEntries, ...mutation.queryEntries].map(([name, value]) => `${name}=${value}`).join('&');
  const headers = { authorization: `Bearer ${user.token()}` };
  let payload;
  if (request.bytes) {
    headers['content-type'] = 'application/octet-stream';
    const offset = mutation.insertion.offset % (request.bytes.length + 1);
    const inserted = Buffer.from(mutation.insertion.content);
    payload = Buffer.concat([request.bytes.subarray(0, offset), inserted, request.bytes.subarray(offset)]);
  } else if (request.method !== 'GET') {
    headers['content-type'] = 'application/json';
    const { wholeBody = { ...request.body, ...mutation.fields } } = mutation;
    payload = serialiseJson(wholeBody);
  }
  const url = query ? `${path}?${query}` : path;
  return { method: request.method, url, headers: { ...headers, ...mutation.headers }, payload };
}

/** A request that can change a password, anonymise an account or use up a per-user limit gets new users. */
async function prepareAs(server, sharedOrg, row, role) {
  const org = { ...sharedOrg };
  if (/ \/(me|deletion-requests|exports)\b/.test(row.route)) {
    for (const replaced of new Set(['staff', role])) org[replaced] = await org.addUser(replaced);
  }
  return { user: org[role], request: await prepareRequest(row, { server, org, user: org[role] }) };
}

async function createIds(org) {
  const ids = [randomUUID()];
  for (const role of everyRole) ids.push((await org.addUser(role)).id);
  const manager = await org.addUser('compliance');
  for (const { name } of modules) ids.push((await createStaffRecord(org, name)).id);
  const document = await createStaffRecord(org, 'documents');
  // Most id fields take a document or a manager.
  return [...ids, ...Array(8).fill(document.id), ...Array(4).fill(manager.id)];
}

/**
 * Sends `requestsPerRoute` mutated requests to every operation in the OpenAPI description, writes before reads, so that
 * reads meet what was stored. Returns the count of responses by status, and each request that got a 5xx.
 */
export async function sendGeneratedRequests(server, org, { seed, requestsPerRoute }) {
  const ids = await createIds(org);
  const operations = [...(await loadOperations(server))];
  const isRead = ([route]) => route.startsWith('GET');
  const ordered = [...operations.filter((entry) => !isRead(entry)), ...operations.filter(isRead)];
  const statusCounts = {};
  const failures = [];

  for (const [index, [route, operation]] of ordered.entries()) {
    const row = routeTable.find((candidate) => candidate.route === route) ?? { route, allowed: [] };
    const roles = ['admin', ...row.allowed.filter((role) => everyRole.includes(role))];
    const takesInput = operation.bodySchema || operation.parameters.length > 0;
    const sampling = { seed: seed * 1000 + index, numRuns: takesInput ? requestsPerRoute : 2, unbiased: true };
    let prepared;
    for (const mutation of fc.sample(generateMutation(operation, ids), sampling)) {
      const role = roles[mutation.roleIndex % roles.length];
      prepared ??= await prepareAs(server, org, row, role);
      const isWrite = prepared.request.method !== 'GET';
      const request = applyMutation(prepared.request, mutation, isWrite ? prepared.user : org[role]);
      const { statusCode } = await server.http.inject(request);
      statusCounts[statusCode] = (statusCounts[statusCode] ?? 0) + 1;
      if (isWrite && statusCode < 300) prepared = undefined;
      if (statusCode >= 500) {
        failures.push(`${statusCode} ${request.method} ${request.url} ${request.payload ?? ''}`.slice(0, 600));
      }
    }
    // Starts a new window for the limits on guesses.
    server.clock.advance({ minutes: 16 });
  }
  return { statusCounts, failures };
}

export async function runScheduledJobs(server) {
  const scheduledJobs = features.flatMap(({ jobs = [] }) => jobs).filter(({ schedule }) => schedule);
  for (const { name } of scheduledJobs) await server.runJob(name);
}

/** Runs all that reads stored records outside a request. Returns the integrity check's findings and the logged errors. */
export async function runBackgroundWork(server, org) {
  await server.settle();
  await runScheduledJobs(server);
  await makePack(server, org.admin);
  const { id } = await org.admin.create('/integrity-checks');
  await server.settle();
  const { findings } = await org.admin.read(`/integrity-checks/${id}`);
  const errorLevel = 50;
  return { findings, loggedErrors: server.log.filter((line) => JSON.parse(line).level >= errorLevel) };
}
