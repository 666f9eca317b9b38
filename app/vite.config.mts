import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const reactNativeWeb = dirname(createRequire(import.meta.url).resolve('react-native-web/package.json'));

// React Native libraries keep their browser code in `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [react()],
  // Globals that React Native libraries expect of their bundler.
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: reactNativeWeb }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // The content security policy refuses `data:` fonts.
  build: { assetsInlineLimit: 0 },
  server: { watch: { ignored: ['**/android/**', '**/ios/**'] } },
}));
