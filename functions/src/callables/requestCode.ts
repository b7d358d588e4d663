import {
  CODE_LIFETIME_MINUTES,
  generateCode,
  loginCodeKey,
  storeCode,
  withdrawCode,
} from '../auth/loginCodes';
import { defineCallable, parseEmail } from '../common/callable';
import { sendMail, smtpPassword } from '../common/mail';

/** Never looks the user up, so neither the reply nor its timing shows whether the address has an account. */
export const requestCode = defineCallable<'requestCode'>(
  { secrets: [loginCodeKey, smtpPassword] },
  async (request) => {
    const email = parseEmail(request);
    const code = generateCode();
    const response = await storeCode(email, code);
    if (response.status === 'throttled') return response;

    try {
      await sendMail({
        to: email,
        subject: `${code} is your Tarazu sign-in code`,
        text: [
          `Your Tarazu sign-in code is ${code}.`,
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n\n'),
      });
    } catch (error) {
      await withdrawCode(email, code);
      throw error;
    }
    return response;
  },
);
