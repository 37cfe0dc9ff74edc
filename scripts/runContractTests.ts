import { existsSync } from 'node:fs';
import path from 'node:path';

import { run as runJest } from 'jest';

const [documentPath] = process.argv.slice(2);

if (documentPath && existsSync(documentPath)) {
  process.env.REDDIT_OPENAPI_PATH = path.resolve(documentPath);
  void runJest(['--selectProjects', 'contract']);
} else {
  console.error(
    `PATH must be Reddit's OpenAPI document, received ${documentPath}. Usage: npm run test:contract -- PATH`,
  );
  process.exitCode = 1;
}
