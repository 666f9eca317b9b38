import { NIL } from 'uuid';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { rawRoute } from './route';

export const livenessPath = '/health/live';
export const readinessPath = '/health/ready';

type Probe = (services: Services) => Promise<unknown>;

const probeDatabase: Probe = ({ store }) => store.transaction(NIL, (tx) => tx.signedIn(NIL));
const probeVolume: Probe = ({ files }) => files.getFreeBytes();

const createHealthRoute = (path: string, summary: string, probes: Probe[]) =>
  rawRoute({
    method: 'GET',
    path,
    summary,
    roles: 'anyone',
    async handle({ services }) {
      await Promise.all(probes.map((probe) => probe(services)));
      return { status: 'ok' };
    },
  });

export const healthFeature: Feature = {
  routes: [
    createHealthRoute('/health', 'Whether the server and its database respond', [probeDatabase]),
    createHealthRoute(livenessPath, 'Whether the process responds', []),
    createHealthRoute(readinessPath, 'Whether this server has its database and volume, and is not shutting down', [
      probeDatabase,
      probeVolume,
    ]),
  ],
};
