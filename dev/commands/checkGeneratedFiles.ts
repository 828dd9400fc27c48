import { execSync } from 'node:child_process';

import { runScript } from '../runScript';
import { SetupError } from '../SetupError';

const GENERATED_PATHS =
  'server/constraints.txt server/openapi.json src/api/schema.d.ts src/api/subjects.json src/db/migrations';

runScript(async () => {
  execSync(
    'npm run generate:api && npm run generate:constraints && npm run generate:migration',
    {
      stdio: 'inherit',
    },
  );
  // `git diff` would miss a new migration file.
  const changes = execSync(`git status --porcelain -- ${GENERATED_PATHS}`, {
    encoding: 'utf8',
  });
  if (changes) {
    throw new SetupError(
      `These generated files differ from the last commit; commit them:\n${changes}`,
    );
  }
});
