import { defineInt, defineSecret, defineString, select } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

import { createReasonError } from './callable';

const SMTP_TIMEOUT_MS = 10_000;

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 465 });
const smtpUser = defineString('SMTP_USER');
const smtpSecurity = defineString('SMTP_SECURITY', {
  default: 'tls',
  input: select(['tls', 'starttls', 'none']),
});
const mailFrom = defineString('MAIL_FROM');

/** A function that calls `sendMail` must list this in its `secrets`. */
export const smtpPassword = defineSecret('SMTP_PASSWORD');

/** Sends plain text only, so that no name in a message is ever interpreted as markup. */
export async function sendMail(mail: { to: string; subject: string; text: string }): Promise<void> {
  const security = smtpSecurity.value();
  const transport = createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    // Any unrecognized value selects TLS.
    secure: security !== 'starttls' && security !== 'none',
    requireTLS: security === 'starttls',
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ ...mail, from: mailFrom.value() });
  } catch (error) {
    console.error(error);
    throw createReasonError('unavailable', 'mailFailed', 'The SMTP server did not accept the message');
  }
}
