// Locates the Python interpreter of the server's Poetry environment.

import { spawnSync } from 'node:child_process';

const PRINT_EXECUTABLE_SCRIPT = 'import sys, django, corsheaders, waybell; print(sys.executable)';

/** Returns the interpreter's path. Throws if Poetry or the server's packages are missing. */
export function findServerPython(): string {
  const result = spawnSync(
    'poetry',
    ['-P', 'packages/server', 'run', 'python', '-c', PRINT_EXECUTABLE_SCRIPT],
    { encoding: 'utf8' },
  );
  if (result.error) {
    throw new Error('Poetry is not on the PATH. Install Poetry 2 or later.');
  }
  if (result.status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry -C packages/server install");
  }
  return result.stdout.trim();
}
