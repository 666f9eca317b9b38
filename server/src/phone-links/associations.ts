/** The links that open in the phone app. Android's manifest lists the same ones. */
export const linkedPaths = ['/app/accept-invite', '/app/reset-password'];

/** What iOS reads at /.well-known/apple-app-site-association. */
export const appleAssociation = (appId: string, teamId: string) => ({
  applinks: { details: [{ appIDs: [`${teamId}.${appId}`], components: linkedPaths.map((path) => ({ '/': path })) }] },
  webcredentials: { apps: [`${teamId}.${appId}`] },
});

/** What Android reads at /.well-known/assetlinks.json. */
export const androidAssociation = (appId: string, fingerprints: readonly string[]) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: fingerprints },
  },
];
