import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:3000';

/** The `.web` extensions select the browser implementations inside React Native libraries. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** In a browser, only the callers of Reanimated's hooks need the plugin, not Reanimated itself. */
const WORKLET_LIBRARY_PATH = /node_modules\/@gorhom\/bottom-sheet\//;
const WORKLET_CODE = /worklet|react-native-(reanimated|gesture-handler)/;

/** Runs the Babel plugin that Metro runs on the phone. Without it, animated styles never update. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    async transform(code, id) {
      const isCandidate =
        !id.includes('node_modules') || WORKLET_LIBRARY_PATH.test(id);
      if (
        !isCandidate ||
        !/\.(js|tsx?)$/.test(id) ||
        !WORKLET_CODE.test(code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    base: '/preview/',
    plugins: [react(), transformWorklets()],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [transformWorklets()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        // A build warning fails the tests, and this one depends on the machine's speed.
        checks: { bundlerTimings: false },
        input: ['index.html', 'app.html'].map(page =>
          path.join(import.meta.dirname, page),
        ),
      },
    },
    server: {
      proxy: { '^/(?!preview(/|$)).+': { target: API_URL, ws: true } },
    },
  };
});
