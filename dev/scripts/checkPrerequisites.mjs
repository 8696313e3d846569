// Exits with one line that names the first missing prerequisite.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const MIN_NODE_VERSION = 24;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (parseInt(process.versions.node, 10) < MIN_NODE_VERSION) {
  exitWithMessage(`Node ${MIN_NODE_VERSION} or newer is required, found ${process.versions.node}`);
}
if (spawnSync('poetry', ['--version']).error) exitWithMessage('Poetry is required but is not on PATH');
if (!existsSync('server/.venv'))
  exitWithMessage("The server's packages are missing; run `poetry -C server install`");

const pythonCheck = ['-C', 'server', 'run', 'python', '-m', 'dev.prerequisites'];
process.exit(spawnSync('poetry', pythonCheck, { stdio: 'inherit' }).status);
