// Starts the emulators, the mail server, Metro and the browser preview. Ctrl-C stops them all.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { startMailServer } from '../mail/server';
import { DEMO_FIREBASE_OPTIONS, PORTS } from '../ports';
import { EMULATOR_ARGUMENTS, OFFLINE_ENVIRONMENT, prepareFunctions } from './emulators';

const DATA_DIRECTORY = '.emulator-data';
const LAN_CONFIG_PATH = 'firebase.lan.json';

/** Writes a copy of firebase.json whose emulators accept connections from other devices. */
function writeLanConfig(): string {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  for (const emulatorName of ['auth', 'firestore', 'functions'])
    config.emulators[emulatorName].host = '0.0.0.0';
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

async function main(): Promise<void> {
  const { host: lanHost } = parseArgs({ options: { host: { type: 'string' } } }).values;
  const configPath = lanHost ? writeLanConfig() : 'firebase.json';

  prepareFunctions();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const stopMailServer = await startMailServer((mail) => console.log(`[mail] ${mail.to}: ${mail.subject}`));

  // The terminal sends Ctrl-C to every child. concurrently would send a second one, which makes the
  // Firebase CLI exit without saving the emulators' data.
  const firebase = spawn(
    'firebase',
    [
      'emulators:start',
      ...EMULATOR_ARGUMENTS,
      '--config',
      configPath,
      '--import',
      DATA_DIRECTORY,
      '--export-on-exit',
    ],
    { stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, ...OFFLINE_ENVIRONMENT } },
  );
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --dev-client --port ${PORTS.metro} ${lanHost ? '--lan' : '--localhost'}`,
        env: {
          ...OFFLINE_ENVIRONMENT,
          EXPO_PUBLIC_FIREBASE_API_KEY: DEMO_FIREBASE_OPTIONS.apiKey,
          EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEMO_FIREBASE_OPTIONS.projectId,
          EXPO_PUBLIC_FIREBASE_APP_ID: DEMO_FIREBASE_OPTIONS.appId,
          EXPO_PUBLIC_EMULATOR_HOST: lanHost ?? '127.0.0.1',
        },
      },
      {
        name: 'preview',
        command: `expo start dev/preview --port ${PORTS.preview} --localhost`,
        env: OFFLINE_ENVIRONMENT,
      },
    ],
    { prefix: 'name' },
  );
  console.log(
    `The browser preview will be at http://localhost:${PORTS.preview}. Sign-in codes are printed here.`,
  );

  await Promise.allSettled([result, once(firebase, 'exit')]);
  stopMailServer();
}

void main();
