import { unsignedDownload } from './registers';
import { anyone, overseers } from './roles';

async function enablePage({ org }) {
  await org.admin.change('/organisation', { complaintPageEnabled: true });
  const { url } = await org.admin.read('/complaint-page');
  return { params: { code: url.split('/').at(-1) } };
}

const poster = { allowed: overseers, expected: { outsider: 409 }, prepare: enablePage };

export const complaintPageRows = [
  { route: 'GET /complain/:code', allowed: anyone, prepare: enablePage },
  {
    route: 'POST /complain/:code',
    allowed: anyone,
    prepare: async (context) => ({
      ...(await enablePage(context)),
      bytes: Buffer.from('summary=The+visit+was+late&complainantName=Robin'),
    }),
  },
  { route: 'GET /complaint-page', allowed: overseers },
  { route: 'GET /complaint-page/poster', ...poster },
  { route: 'GET /complaint-page/poster/url', ...poster },
  { route: 'GET /downloads/complaint-page/poster', ...unsignedDownload },
];
