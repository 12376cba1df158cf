import { execFileSync } from 'node:child_process';

import { SERVER_DIRECTORY } from '@regnal/dev/stack/settings';

/** Returns the interpreter of the server's environment, which starts faster than `poetry run`. */
export function findServerPython(): string {
  const args = ['run', 'python', '-c', 'import sys; print(sys.executable)'];
  return execFileSync('poetry', args, { cwd: SERVER_DIRECTORY, encoding: 'utf8' }).trim();
}
