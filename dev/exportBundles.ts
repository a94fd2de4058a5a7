// `npm run export`: builds the production iOS and Android bundles into dist/, and checks them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import process from 'node:process';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_SIZE_MB = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    ...PLATFORMS.map(platform => `--platform=${platform}`),
  ],
  {
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: 'inherit',
  },
);

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const platform of PLATFORMS) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const sizeMb = statSync(bundlePath).size / 1e6;

  assert.ok(sources.includes('/src/App.tsx'), `${bundlePath}.map has an unexpected path format.`);
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    sizeMb < MAX_BUNDLE_SIZE_MB,
    `${bundlePath} is ${sizeMb} MB; the limit is ${MAX_BUNDLE_SIZE_MB} MB.`,
  );
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
