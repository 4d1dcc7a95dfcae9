import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBackend } from './backend.ts';
import { checkBundles } from './bundles.ts';
import { checkPermissions } from './permissions.ts';

const scratch = mkdtempSync(path.join(tmpdir(), 'askling-release-'));

try {
  console.log(
    'Installing the backend, and generating the native projects and both bundles. This takes a few minutes.'
  );
  const problems = [
    ...(await checkBackend(scratch)),
    ...(await checkPermissions(scratch)),
    ...checkBundles(scratch),
  ];
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(
      'The backend runs by itself. The bundles hold only the app, and it asks only for the permissions that it uses.'
    );
  }
} finally {
  rmSync(scratch, { recursive: true });
}
