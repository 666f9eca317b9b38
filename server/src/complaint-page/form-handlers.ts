import { randomUUID } from 'node:crypto';
import { publicComplaintInput } from '@compliance/domain/complaints/inputs';
import { check } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import type { FastifyReply } from 'fastify';
import { requireAnonymousCapacity } from '../http/admission';
import { prepareErrorReply } from '../http/errors';
import type { Exchange } from '../http/route';
import type { ComplaintPage } from '../ports/directory';
import { type complaintPagePath, isPageCode } from './address';
import { readFormBody } from './form-body';
import { type FormState, renderFormPage, renderReceiptPage, renderUnavailablePage } from './pages';
import { submitPublicComplaint } from './submit';

type PageExchange = Exchange<typeof complaintPagePath, undefined>;

const sendHtml = (reply: FastifyReply, html: string) => reply.type('text/html; charset=utf-8').send(html);

async function loadPage({ services, params }: PageExchange): Promise<ComplaintPage> {
  const code = params.code.toLowerCase();
  const page = isPageCode(code) && (await services.store.directory.findComplaintPage(code));
  if (!page)
    throw new Problem(404, 'The address is wrong, or the provider has turned this page off. Contact them another way.');
  return page;
}

export async function showForm(exchange: PageExchange) {
  const { request, reply } = exchange;
  try {
    const { organisationName } = await loadPage(exchange);
    return sendHtml(reply, renderFormPage({ organisationName, values: { formId: randomUUID() } }));
  } catch (error) {
    return sendHtml(reply, renderUnavailablePage(prepareErrorReply(error, request, reply)));
  }
}

/** Reads the body before any query, so that every later error can return the form with its values. */
export async function submitForm(exchange: PageExchange) {
  const { services, request, reply } = exchange;
  const state: FormState = { values: { formId: randomUUID() } };
  try {
    state.values = await readFormBody(exchange, ['formId', ...Object.keys(publicComplaintInput.fields)]);
    requireAnonymousCapacity(services);
    const { orgId, organisationName } = await loadPage(exchange);
    state.organisationName = organisationName;
    const { formId, ...answers } = state.values;
    const input = check(publicComplaintInput, answers);
    const submission = { orgId, ip: request.ip, formId: formId || randomUUID(), input };
    return sendHtml(reply, renderReceiptPage(state, await submitPublicComplaint(services, submission)));
  } catch (error) {
    return sendHtml(reply, renderFormPage({ ...state, problem: prepareErrorReply(error, request, reply) }));
  }
}
