// Fails when a bundle that `expo export --source-maps` wrote to dist/ holds development code.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|\.test\.tsx?$/;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = join('dist/_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.js.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no source map`);

  const mapPath = join(bundleDirectory, mapName);
  const sources: string[] = JSON.parse(readFileSync(mapPath, 'utf8')).sources;
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  if (readFileSync(mapPath.replace(/\.map$/, ''), 'utf8').includes('EMULATOR_HOST')) {
    throw new Error(`The ${platform} bundle reads EXPO_PUBLIC_EMULATOR_HOST`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
