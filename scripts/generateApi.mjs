// Writes the app's API types and limits from server/openapi.yaml. With --check, only compares them.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { parse } from 'yaml';

import { extractContract } from './extractContract.mjs';

const specification = readFileSync('server/openapi.yaml', 'utf8');
const contentByPath = {
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(await openapiTS(specification)),
  'src/api/contract.json': `${JSON.stringify(extractContract(parse(specification)), null, 2)}\n`,
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
    console.error(`${path} does not match server/openapi.yaml. Run "npm run generate".`);
    process.exitCode = 1;
  }
}
