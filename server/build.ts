import { cp, rm } from 'node:fs/promises';
import { type BuildOptions, build } from 'esbuild';
import domainPackage from '../domain/package.json';
import serverPackage from './package.json';

const libraries = Object.keys({ ...serverPackage.dependencies, ...domainPackage.dependencies });

const commonOptions: BuildOptions = {
  outdir: 'dist',
  bundle: true,
  // Otherwise the libraries behind each import() would be loaded at start.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
};

await rm('dist', { recursive: true, force: true });

// These libraries stay in node_modules, where they keep their native parts and data files.
await build({
  ...commonOptions,
  entryPoints: ['main.ts', 'admin.ts', 'bag-worker.ts', 'formatter-worker.ts'],
  external: libraries.filter((name) => name !== domainPackage.name),
});

// A first preview waits for the parser process, which loads its libraries twice as fast from a bundle.
await build({
  ...commonOptions,
  entryPoints: { 'import-worker': 'src/imports/worker.ts' },
  // CommonJS libraries need `require` for Node's own modules.
  banner: { js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);" },
});

await cp('adapters/postgres/migrations', 'dist/migrations', { recursive: true });
