// Exports the iOS and Android release bundles, and checks their sources and their size.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|scripts|benchmark)\/|\/node_modules\/(sql\.js|node-sqlite3-wasm)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
  cwd: PROJECT_DIRECTORY,
  stdio: 'inherit',
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert(sources.includes('/src/App.jsx'), `sources of platform ${platform} lack /src/App.jsx`);
  assert.deepStrictEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert(
    byteCount < MAX_BUNDLE_BYTE_COUNT,
    `byteCount ${byteCount} exceeds ${MAX_BUNDLE_BYTE_COUNT}`,
  );
}
