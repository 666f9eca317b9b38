import { describeApi } from '../../test/describe-api';

const [apple, android] = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
const phoneApps = { appId: 'au.org.example.app', appleTeamId: 'A1B2C3D4E5', androidFingerprints: ['AB:CD'] };

describeApi(
  'a server that names its phone apps',
  (t) => {
    test('vouches for them to anyone, as JSON', async () => {
      expect((await t.anonymous.read(apple)).applinks.details).toEqual([
        {
          appIDs: ['A1B2C3D4E5.au.org.example.app'],
          components: [{ '/': '/app/accept-invite' }, { '/': '/app/reset-password' }],
        },
      ]);
      expect(await t.anonymous.read(android)).toMatchObject([
        { target: { package_name: 'au.org.example.app', sha256_cert_fingerprints: ['AB:CD'] } },
      ]);
    });
  },
  { stores: ['memory'], phoneApps },
);
