const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');
const { promisify } = require('node:util');
const { expect } = require('@playwright/test');

const { createApi } = require('./api');
const { EMPTY_API_PORT, buildApiUrl } = require('./urls');

const SERVER_DIRECTORY = path.join(__dirname, '..', '..', 'server');
const STARTUP_TIMEOUT_MS = 120_000;

async function readFirstLine(stream) {
  const { value: line } = await createInterface({ input: stream })[Symbol.asyncIterator]().next();
  if (line === undefined) throw new Error('dev.serve exited before it printed its database name');
  return line;
}

/**
 * Starts an API, a worker and beat on a new, unseeded database, passes `{ port, api, runFlask }` to `runTest`,
 * then stops them. `runFlask(...arguments)` resolves to the command's output and rejects on a non-zero exit code.
 */
async function runWithEmptyServer(runTest) {
  const serverProcess = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev.serve', '--temporary', '--no-seed', `--port=${EMPTY_API_PORT}`],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exitEvent = once(serverProcess, 'exit');
  const api = createApi({ apiUrl: buildApiUrl(EMPTY_API_PORT) });
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');

  async function runFlask(...flaskArguments) {
    const { stdout } = await promisify(execFile)(
      'poetry',
      ['run', 'flask', '--app=dev.app', ...flaskArguments],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl.href },
      },
    );
    return stdout;
  }

  try {
    databaseUrl.pathname = (await readFirstLine(serverProcess.stdout)).split(' ').at(-1);
    await expect(() => api.get('/ready')).toPass({ timeout: STARTUP_TIMEOUT_MS });
    await runTest({ port: EMPTY_API_PORT, api, runFlask });
  } finally {
    serverProcess.kill();
    await exitEvent;
  }
}

module.exports = { runWithEmptyServer };
