import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import domainPackage from '../domain/package.json';
import serverPackage from './package.json';

// Our own code is bundled. Libraries stay in node_modules, where they keep their native parts and data files.
const libraries = Object.keys({ ...serverPackage.dependencies, ...domainPackage.dependencies });

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'main.ts',
    admin: 'admin.ts',
    'bag-worker': 'bag-worker.ts',
    'formatter-worker': 'formatter-worker.ts',
    'import-worker': 'src/imports/worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  // Otherwise the libraries behind each import() would be loaded at start.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: libraries.filter((name) => name !== domainPackage.name),
});
await cp('adapters/postgres/migrations', 'dist/migrations', { recursive: true });
