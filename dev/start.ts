import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const HOST = '127.0.0.1';
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
const CONSOLE_PORT = 5174;
const API_URL = `http://${HOST}:${process.env.PORT ?? 3000}`;
const VITE_OPTIONS = `--host ${HOST} --strictPort --logLevel warn`;

if (!existsSync('server/node_modules')) {
  console.error(
    'The server\'s packages are missing. Run "npm ci --prefix server".',
  );
  process.exit(1);
}

console.log(`
  Phone preview  http://${HOST}:${PREVIEW_PORT}/preview/
  Console        http://${HOST}:${CONSOLE_PORT}/console/
  API            ${API_URL}
  Metro          http://${HOST}:${METRO_PORT}

  The demo logins appear once the server is ready. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --port ${PREVIEW_PORT} ${VITE_OPTIONS}`,
      env: { API_URL },
    },
    {
      name: 'console',
      command: `vite web --port ${CONSOLE_PORT} ${VITE_OPTIONS}`,
      env: { API_URL },
    },
    {
      name: 'metro',
      command: `react-native start --host ${HOST} --port ${METRO_PORT} --no-interactive`,
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true },
);
// Each command has already printed the cause of its failure.
result.catch(() => {
  process.exitCode = 1;
});
