// Builds the Android and iOS bundles and fails if either contains a development or test module.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|app\/test)\//;
const ENTRY_SOURCE = '/app/index.js';

execFileSync('npx', ['expo', 'export', '--platform=android', '--platform=ios', '--source-maps'], {
  cwd: 'app',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['android', 'ios']) {
  const [bundlePath] = globSync(`app/dist/_expo/static/js/${platform}/*.hbc`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`${platform} source map does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
