import type { FastifyInstance } from 'fastify';
import { androidAssociation, appleAssociation } from './associations';

export interface PhoneApps {
  appId?: string;
  appleTeamId?: string;
  androidFingerprints?: string[];
}

/** Tells iOS and Android which apps may open this server's links. */
export function servePhoneLinks(http: FastifyInstance, { appId, appleTeamId, androidFingerprints }: PhoneApps): void {
  if (appId && appleTeamId) {
    http.get('/.well-known/apple-app-site-association', async () => appleAssociation(appId, appleTeamId));
  }
  if (appId && androidFingerprints) {
    http.get('/.well-known/assetlinks.json', async () => androidAssociation(appId, androidFingerprints));
  }
}
