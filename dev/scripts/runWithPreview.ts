// Runs the command given as arguments while Metro serves the browser preview.
import concurrently from 'concurrently';

import { PORTS } from '../ports';
import { OFFLINE_ENVIRONMENT, quoteCommand } from './emulators';

const { result } = concurrently(
  [
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PORTS.preview} --localhost`,
      env: { ...OFFLINE_ENVIRONMENT, CI: '1' },
    },
    { name: 'command', command: quoteCommand(process.argv.slice(2)) },
  ],
  { prefix: 'none', killOthersOn: ['success', 'failure'], successCondition: 'command-command' },
);

result.catch(() => process.exit(1));
