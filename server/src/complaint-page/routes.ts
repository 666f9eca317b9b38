import { randomUUID } from 'node:crypto';
import { publicComplaintInput } from '@compliance/domain/complaints/inputs';
import type { ComplaintPageLink } from '@compliance/domain/complaints/settings';
import { check } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import { overseers } from '@compliance/domain/users/roles';
import type { FastifyReply } from 'fastify';
import { type Context, loadOrganisation } from '../context';
import { offerPdf } from '../exports/pdf-offers';
import type { Feature } from '../feature';
import { requireAnonymousCapacity } from '../http/admission';
import { prepareErrorReply } from '../http/errors';
import { type Exchange, rawRoute, route } from '../http/route';
import { renderPdf } from '../pdf/render';
import type { ComplaintPage } from '../ports/directory';
import { complaintPagePath, getPageUrl, isPageCode } from './address';
import { readFormBody } from './form-body';
import { type FormState, renderFormPage, renderReceiptPage, renderUnavailablePage } from './pages';
import { buildPoster } from './poster';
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

async function showForm(exchange: PageExchange) {
  const { request, reply } = exchange;
  try {
    const { organisationName } = await loadPage(exchange);
    return sendHtml(reply, renderFormPage({ organisationName, values: { formId: randomUUID() } }));
  } catch (error) {
    return sendHtml(reply, renderUnavailablePage(prepareErrorReply(error, request, reply)));
  }
}

/** Reads the body before any query, so that every later error can return the form with its values. */
async function submitForm(exchange: PageExchange) {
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

async function loadEnabledOrganisation(ctx: Context) {
  const organisation = await loadOrganisation(ctx);
  if (!organisation.complaintPageEnabled) throw new Problem(409, 'The public complaint page is turned off.');
  return organisation;
}

async function renderPoster({ asUser, services }: Exchange) {
  const organisation = await asUser(loadEnabledOrganisation);
  const metadata = { title: 'Complaint poster', author: organisation.name, madeAt: services.clock.now() };
  const pdf = await renderPdf(metadata, buildPoster(organisation.name, getPageUrl(services.publicUrl, organisation)));
  return { fileName: 'Complaint poster.pdf', pdf };
}

export const complaintPageFeature: Feature = {
  routes: [
    rawRoute({
      method: 'GET',
      path: complaintPagePath,
      summary: 'The public complaint form, as HTML',
      roles: 'anyone',
      handle: showForm,
    }),
    rawRoute({
      method: 'POST',
      path: complaintPagePath,
      summary: 'Submit the public complaint form, URL-encoded. Responds with HTML',
      roles: 'anyone',
      takesBytes: true,
      handle: submitForm,
    }),
    route({
      method: 'GET',
      path: '/complaint-page',
      summary: "The public complaint page's url, or null while it is turned off",
      roles: overseers,
      async handle(ctx, { services }): Promise<ComplaintPageLink> {
        const organisation = await loadOrganisation(ctx);
        return { url: organisation.complaintPageEnabled ? getPageUrl(services.publicUrl, organisation) : null };
      },
    }),
    ...offerPdf({
      path: '/complaint-page/poster',
      summary: "An A4 poster with the public complaint page's QR code, as a PDF",
      roles: overseers,
      query: {},
      check: loadEnabledOrganisation,
      renderFile: renderPoster,
    }),
  ],
};
