import { Problem } from '@compliance/domain/records/problem';
import type { onRequestHookHandler } from 'fastify';

/** Behind a proxy, refuses whatever did not reach that proxy over TLS. A load balancer's own checks hold nothing, and pass. */
export const requireTls: onRequestHookHandler = (request, _reply, done) => {
  const allowed = request.protocol === 'https' || request.routeOptions.url?.startsWith('/health');
  done(allowed ? undefined : new Problem(403, 'This service answers only over HTTPS.'));
};

/** Raise it when the API stops serving an installed app. That app then says so, and keeps its queue. */
const oldestAppVersion = '0.1.0';

const versionOrder = new Intl.Collator('en', { numeric: true });

export const requireCurrentApp: onRequestHookHandler = ({ headers }, _reply, done) => {
  const version = headers['x-app-version'];
  const tooOld = version !== undefined && versionOrder.compare(String(version), oldestAppVersion) < 0;
  done(tooOld ? new Problem(426, 'This app is too old for its server. Update it.') : undefined);
};
