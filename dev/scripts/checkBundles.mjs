// Builds the Android and iOS bundles, prints their sizes, and fails if either has a development or test module.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'app/dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|app\/test)\//;
const ENTRY_SOURCE = '/app/index.js';

const readOutputJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));

function formatTotalSize(paths) {
  const byteCount = paths.reduce((total, path) => total + statSync(`${OUTPUT_DIRECTORY}/${path}`).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

execFileSync('npx', ['expo', 'export', '--platform=android', '--platform=ios', '--source-maps'], {
  cwd: 'app',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const [platform, { bundle, assets }] of Object.entries(readOutputJson('metadata.json').fileMetadata)) {
  const { sources } = readOutputJson(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`${platform} source map does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${sources.length} modules, ${formatTotalSize([bundle])} of Hermes bytecode, ` +
      `${assetPaths.length} assets of ${formatTotalSize(assetPaths)}`,
  );
}
