// Prints the size of each exported production bundle, and fails if one contains dev/ or test/.
import { readFileSync, statSync } from 'node:fs';

function resolveExportPath(relativePath) {
  return new URL(`../dist/${relativePath}`, import.meta.url);
}

function readExportJson(relativePath) {
  return JSON.parse(readFileSync(resolveExportPath(relativePath), 'utf8'));
}

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readExportJson('metadata.json').fileMetadata[platform];
  const { sources } = readExportJson(`${bundle}.map`);

  if (!sources.includes('/mobile/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /mobile/src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => /^\/mobile\/(dev|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(resolveExportPath(filePath)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
}
