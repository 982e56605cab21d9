import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

const serviceWorker = {
  name: 'service-worker',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const files = Object.keys(bundle).filter(file => file !== 'index.html');
    // The names carry hashes of the contents.
    const id = createHash('sha256').update(files.sort().join()).digest('hex');
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const BUILD = ${JSON.stringify({ id, files })};\n${readFileSync(here('serviceWorker.js'))}`,
    });
  },
};

export default defineConfig({
  root: here('.'),
  base: '/app/',
  plugins: [serviceWorker],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // moment/locale/* would register with a second, CommonJS copy of moment.
      { find: /^moment$/, replacement: 'moment/dist/moment' },
      { find: /^moment\/locale\//, replacement: 'moment/dist/locale/' },
      // The icon package's font lookup, which only Expo uses, is written in Flow.
      {
        find: '@react-native/assets-registry/registry',
        replacement: 'react-native-web/dist/modules/AssetRegistry',
      },
    ],
    extensions: ['.web.jsx', '.web.js', '.jsx', '.js', '.mjs', '.json'],
    dedupe: ['zod', '@noble/ciphers', '@noble/hashes', 'moment', 'uuid'],
  },
  worker: { format: 'es' },
  build: {
    outDir: here('../dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,

    rolldownOptions: {
      // React Native packages ship JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // They also say 'use client', which means nothing in this build.
      onwarn: (warning, warn) =>
        warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
    },
  },
});
