import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    // The content security policy refuses fonts in data: URLs.
    assetsInlineLimit: 0,
    // In kB. MapLibre is one module of about 1 MB, loaded only by pages with a map.
    chunkSizeWarningLimit: 1_200,
    rolldownOptions: {
      // A build warning fails the tests, and this one depends on the machine's speed.
      checks: { bundlerTimings: false },
      output: {
        // Both are large and rarely change, so browsers keep them across releases.
        codeSplitting: {
          groups: [
            { name: 'time-zones', test: /node_modules\/moment/ },
            { name: 'maplibre', test: /maplibre-gl\.mjs/ },
            // Without these two groups, a page requests over 100 small chunks.
            { name: 'initial', tags: ['$initial'] },
            {
              name: 'shared',
              test: /node_modules|client-core|src\/components/,
              minShareCount: 2,
            },
          ],
        },
      },
    },
  },
  worker: { format: 'es' },
  server: {
    host: '127.0.0.1',
    port: 5174,
    proxy: {
      // The Host header is kept, because the server compares it with Origin.
      '^/(?!console(/|$)).+': {
        target: process.env.API_URL ?? 'http://127.0.0.1:3000',
        ws: true,
      },
    },
  },
});
