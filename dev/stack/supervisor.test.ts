import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** A stack of one service, which prints its process ID and then idles for a minute. */
const STACK_SCRIPT = `
  require('./supervisor').runSupervised(async (supervisor) =>
    supervisor.startService({
      command: process.execPath,
      args: ['-e', 'console.log(String(process.pid)); setTimeout(() => {}, 60_000)'],
      workingDirectory: '.',
      environment: {},
      onLine: console.log,
    }),
  );`;
const STACK_COMMAND = '"$NODE" --import tsx -e "$STACK_SCRIPT"';

it.each([
  ['the stack', `exec ${STACK_COMMAND}`],
  // The second command keeps every shell from replacing itself with the first.
  ['only the shell that runs the stack', `${STACK_COMMAND}; true`],
])('ends its services when SIGTERM reaches %s', async (_name, command) => {
  const shell = spawn(command, {
    shell: true,
    cwd: __dirname,
    env: { ...process.env, NODE: process.execPath, STACK_SCRIPT },
  });
  const [output] = await once(shell.stdout, 'data');
  const servicePid = Number(output);

  shell.kill('SIGTERM');
  // The stack holds the shell's pipes open until it exits.
  await once(shell, 'close');

  expect(() => process.kill(servicePid, 0)).toThrow('ESRCH');
});
