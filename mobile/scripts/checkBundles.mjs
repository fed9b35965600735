// Fails if an exported production bundle contains a module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(import.meta.dirname, '../dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));

  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  if (!ownSources.some((source) => source.endsWith('mobile/src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list mobile/src/App.tsx`);
  }
  const forbiddenSources = ownSources.filter((source) => /mobile\/(dev|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/`);
}
