import { NIL } from 'uuid';
import type { Feature } from '../feature';
import { rawRoute } from './route';

export const healthFeature: Feature = {
  routes: [
    rawRoute({
      method: 'GET',
      path: '/health',
      summary: 'Whether the server and its database answer',
      roles: 'anyone',
      async handle({ services }) {
        await services.store.transaction(NIL, (tx) => tx.signedIn(NIL));
        return { status: 'ok' };
      },
    }),
  ],
};
