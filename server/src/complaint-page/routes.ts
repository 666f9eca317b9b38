import type { ComplaintPageLink } from '@compliance/domain/complaints/settings';
import { Problem } from '@compliance/domain/records/problem';
import { overseers } from '@compliance/domain/users/roles';
import { type Context, loadOrganisation } from '../context';
import { offerPdf } from '../exports/pdf-offers';
import type { Feature } from '../feature';
import { type Exchange, rawRoute, route } from '../http/route';
import { renderPdf } from '../pdf/render';
import { complaintPagePath, getPageUrl } from './address';
import { showForm, submitForm } from './form-handlers';
import { buildPoster } from './poster';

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
