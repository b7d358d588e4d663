import { execSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';

import { DEMO_PROJECT_ID, PORTS } from '../ports';

export const EMULATOR_ARGUMENTS = ['--only', 'auth,firestore,functions', '--project', DEMO_PROJECT_ID];

/** Keeps the Firebase and Expo command-line tools from waiting for the internet. */
export const OFFLINE_ENVIRONMENT = { npm_config_offline: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const SECRETS_PATH = 'functions/.secret.local';

/** Bundles the functions and writes the settings files that only the emulator reads. */
export function prepareFunctions(): void {
  const settings = [
    'SMTP_HOST=127.0.0.1',
    `SMTP_PORT=${PORTS.smtp}`,
    'SMTP_USER=tarazu',
    'SMTP_SECURITY=none',
    'MAIL_FROM="Tarazu <no-reply@tarazu.test>"',
    'METADATA_SERVER_DETECTION=none',
  ];
  writeFileSync(`functions/.env.${DEMO_PROJECT_ID}`, `${settings.join('\n')}\n`);
  if (!existsSync(SECRETS_PATH)) {
    writeFileSync(SECRETS_PATH, `SMTP_PASSWORD=local\nLOGIN_CODE_KEY=${randomBytes(32).toString('hex')}\n`);
  }
  execSync('npm run --silent build --workspace functions', { stdio: 'inherit' });
}

/** Plain arguments stay unquoted, because concurrently strips a pair of quotes that spans a command. */
export function quoteCommand(commandArguments: string[]): string {
  return commandArguments
    .map((argument) => (/^[\w./=-]+$/.test(argument) ? argument : JSON.stringify(argument)))
    .join(' ');
}
