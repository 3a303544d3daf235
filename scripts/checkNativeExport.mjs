// Reports the size of each bundle in dist/, and fails if one holds a file from dev/ or test/.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|server)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const bundleName = sourceMapName.replace(/\.map$/, '');
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8'));

  const megabytes = statSync(`${directory}/${bundleName}`).size / 1e6;
  console.log(
    `${platform}: ${bundleName} is ${megabytes.toFixed(2)} MB, from ${sources.length} files`,
  );

  // Without this, a change in the format of source paths would make the next check pass unnoticed.
  if (!sources.includes('/src/registerApp.js')) {
    throw new Error(`The ${platform} source map does not list /src/registerApp.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
}
