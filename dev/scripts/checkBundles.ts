/** Fails when a source map of a production bundle lists a file from `dev/` or from test code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUNDLE_DIRECTORIES = [
  'backend/dist',
  'frontend/dist/web',
  'frontend/dist/native/_expo/static/js/ios',
  'frontend/dist/native/_expo/static/js/android',
];
const FORBIDDEN_SOURCE = /(^|\/)(dev|e2e|bench|testing|__mocks__)\/|\.test\.tsx?$/;

function listProjectSources(bundleDirectory: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, bundleDirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(ROOT_DIRECTORY, '').replace('node_modules/@tallygrove/', ''))
    .filter((source) => !source.includes('node_modules/'));
}

for (const bundleDirectory of BUNDLE_DIRECTORIES) {
  const sources = listProjectSources(bundleDirectory);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (sources.length === 0) throw new Error(`${bundleDirectory} has no source map`);
  if (forbiddenSources.length > 0)
    throw new Error(`${bundleDirectory} contains ${forbiddenSources.join(', ')}`);
  console.log(`${bundleDirectory}: ${sources.length} project files, none from dev/`);
}
