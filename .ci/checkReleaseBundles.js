// Fails when the iOS or Android release bundle contains a module from dev/.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { exportReleaseBundles } from '../benchmarks/bundles/exportReleaseBundles.js';

for (const { platform, bundlePath } of await exportReleaseBundles(['--source-maps'])) {
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => source.startsWith('/dev/'));

  assert.ok(sources.includes('/app/index.js'), 'Source paths must start at the repository root');
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
