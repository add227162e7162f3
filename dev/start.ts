/**
 * `npm run dev [-- server metro preview]`: starts the named processes, or all three.
 * Environment: HOST, PORT, DATABASE_URL, METRO_PORT, PREVIEW_PORT, DORMER_API_URL.
 */
import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';
import { copyPreviewAssets } from './previewAssets';

const {
  HOST = '127.0.0.1',
  PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
  DORMER_API_URL = `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${PORT}`,
} = process.env;

const PROCESSES = [
  {
    name: 'server',
    address: DORMER_API_URL,
    command: 'poetry -C server run python -m dev',
    env: { HOST, PORT, PYTHONUNBUFFERED: '1' },
  },
  {
    name: 'metro',
    address: `http://localhost:${METRO_PORT} (for a phone's development build; set HOST=0.0.0.0)`,
    command: `expo start --dev-client --port ${METRO_PORT}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: PORT },
  },
  {
    name: 'preview',
    address: `http://localhost:${PREVIEW_PORT} (open this in a browser; logins are in dev/README.md)`,
    command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
    cwd: __dirname,
    env: {
      ...EXPO_ENVIRONMENT,
      BROWSER: 'none',
      // Metro cannot lazily load a module from outside its project root.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_PREVIEW_API_URL: DORMER_API_URL,
    },
  },
];

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !PROCESSES.some((item) => item.name === name));
if (unknownName) {
  console.error(`Unknown process "${unknownName}"; expected server, metro or preview`);
  process.exit(2);
}
const selectedProcesses = PROCESSES.filter(
  ({ name }) => requestedNames.length === 0 || requestedNames.includes(name),
);

if (selectedProcesses.some(({ name }) => name === 'preview')) copyPreviewAssets();
for (const { name, address } of selectedProcesses) console.log(`${name.padEnd(8)} ${address}`);

const { result } = concurrently(selectedProcesses, {
  prefixColors: ['auto'],
  killOthersOn: ['failure', 'success'],
});
result.catch(() => (process.exitCode = 1));
