// Exports the iOS and Android production bundles, and fails if either has a module from dev/.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';

execSync(`npx expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});

const readJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);

  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB, none from dev/`
  );
}
