import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';

import { createUniqueEmail } from '../../dev/mail/inbox';
import { DEMO_PROJECT_ID } from '../../dev/ports';
import '../support/serverData';
import { getOutcome } from './shop';

// requestCode runs in this process, so that each test can choose the SMTP settings.

let smtpServer;
let loginCount;
let requestCode;

beforeAll(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (credentials, _session, callback) => {
      loginCount++;
      callback(null, { user: credentials.username });
    },
    onData: (stream, _session, callback) => stream.on('end', callback).resume(),
  });
  // A TLS client resets its connection to this plain-text server.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  Object.assign(process.env, {
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    LOGIN_CODE_KEY: 'key',
    MAIL_FROM: 'no-reply@tarazu.test',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpServer.server.address().port),
    SMTP_USER: 'tarazu',
    SMTP_PASSWORD: 'local',
  });
  requestCode = (email) =>
    jest.requireActual('../../functions/src/callables/requestCode').requestCode.run({ data: { email } });
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
beforeEach(() => {
  loginCount = 0;
});
afterAll(() => smtpServer.close());

it.each(['', 'tls', 'starttls'])(
  'sends no password to a server without TLS when SMTP_SECURITY is "%s"',
  async (security) => {
    process.env.SMTP_SECURITY = security;

    await expect(requestCode(createUniqueEmail())).rejects.toMatchObject({
      details: { reason: 'mailFailed' },
    });
    expect(loginCount).toBe(0);
  },
);

it('allows an immediate retry after a mail failure', async () => {
  const email = createUniqueEmail();
  process.env.SMTP_SECURITY = 'starttls';
  expect(await getOutcome(requestCode(email))).toBe('unavailable');
  process.env.SMTP_SECURITY = 'none';

  expect((await requestCode(email)).status).toBe('sent');
});
