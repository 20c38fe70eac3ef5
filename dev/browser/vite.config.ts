import path from 'node:path';

import tailwindcss from 'tailwindcss';
import type {InlineConfig} from 'vite';

import {DEV_HOST, type Ports} from '../environment';

/** Libraries ship `.web.*` files; the app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Several React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** The browser preview. It maps `react-native` to `react-native-web` and swaps nothing else. */
export function createViteConfig(ports: Ports): InlineConfig {
  const address = {host: DEV_HOST, port: ports.app, strictPort: true};
  return {
    configFile: false,
    root: path.resolve('dev/browser'),
    cacheDir: path.resolve('build/vite-cache'),
    logLevel: 'warn',
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      'process.env': '{}',
      EMULATOR_PORTS: JSON.stringify(ports),
    },
    resolve: {
      tsconfigPaths: true,
      extensions: EXTENSIONS,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
    css: {postcss: {plugins: [tailwindcss()]}},
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime', 'nativewind/jsx-runtime'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
      },
    },
    build: {
      outDir: path.resolve('build/preview', String(ports.app)),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: {moduleLevelDirective: false, pluginTimings: false},
      },
    },
    server: address,
    // On loopback, compression costs more than it saves.
    preview: {...address, headers: {'content-encoding': 'identity'}},
  };
}
