export const manifestPaths = { manifest: 'manifest-sha256.txt', tagManifest: 'tagmanifest-sha256.txt' };
