// Starts the server, the simulator, Expo for a phone and the browser preview. Ctrl-C stops all of them.
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { concurrently } from 'concurrently';

const API_PORT = 5001;
const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 500;

const testLogins = JSON.parse(readFileSync('dev/test-logins.json', 'utf8'));
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const lanAddress = lanInterface?.address ?? '127.0.0.1';

async function printAddressesWhenReady() {
  while (!(await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
  }
  console.log(`
Ataba is running.

  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone (Expo Go)  exp://${lanAddress}:${EXPO_PORT}
  API              http://localhost:${API_PORT}

Test logins. Choose e-mail sign-in; the code is printed here.

${Object.entries(testLogins)
  .map(([role, email]) => `  ${role.padEnd(17)}${email}`)
  .join('\n')}
`);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `npm run --silent dev:server -- --simulate --host 0.0.0.0 --port ${API_PORT}`,
    },
    {
      name: 'phone',
      command: `npm start --silent --workspace app -- --port ${EXPO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}` },
    },
    {
      name: 'preview',
      command: `npm start --silent --workspace dev/preview -- --localhost --port ${PREVIEW_PORT}`,
    },
  ],
  { prefix: 'name', prefixColors: ['auto'], killOthersOn: ['success', 'failure'] },
);

printAddressesWhenReady();
result.catch(() => {
  process.exitCode = 1;
});
