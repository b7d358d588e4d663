// Runs the command given as arguments while fresh emulators and the mail server are up.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startMailServer } from '../mail/server';
import { EMULATOR_ARGUMENTS, OFFLINE_ENVIRONMENT, prepareFunctions, quoteCommand } from './emulators';

async function main(): Promise<void> {
  prepareFunctions();
  const stopMailServer = await startMailServer();
  const command = quoteCommand(process.argv.slice(2));
  const firebase = spawn(
    'firebase',
    ['emulators:exec', ...EMULATOR_ARGUMENTS, '--log-verbosity', 'SILENT', command],
    {
      stdio: 'inherit',
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    },
  );
  const [exitCode] = await once(firebase, 'exit');
  stopMailServer();
  process.exit(exitCode ?? 1);
}

void main();
