import { CODE_LIFETIME_MINUTES } from '@ekimae/contract/member';
import { createTransport } from 'nodemailer';

import { HttpError } from '../http/HttpError';

/** nodemailer's defaults are minutes long, and the app offers a retry after 15 s. */
const SMTP_TIMEOUT_MS = 6_000;

/** Mail is plain text, so nothing that a member typed can act as markup. */
export interface Mail {
  subject: string;
  text: string;
}

export function composeCodeMail(code: string): Mail {
  return {
    subject: `${code} is your Ekimae code`,
    text: [
      `Your Ekimae confirmation code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to finish registering. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this message. No account has been created.",
    ].join('\n\n'),
  };
}

export function composeSignInReminder(nickname: string | undefined): Mail {
  return {
    subject: 'You already have an Ekimae account',
    text: [
      nickname ? `Hello ${nickname},` : 'Hello,',
      'Someone asked to register this address in the Ekimae app, but it already has an account, so there is no code to enter.',
      'If that was you, choose "Sign in" in the app. "Forgot password?" there lets you set a new password.',
      "If it wasn't you, you can ignore this message. Your account has not changed.",
    ].join('\n\n'),
  };
}

/** Answers 503 unless the SMTP server accepts the mail. */
export async function sendMail(
  { smtpUrl, mailFrom }: { smtpUrl: string; mailFrom: string },
  address: string,
  mail: Mail,
): Promise<void> {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ from: mailFrom, to: { name: '', address }, ...mail });
  } catch (error) {
    const message = 'The SMTP server did not accept the mail.';
    throw new HttpError(503, 'mail_unavailable', message, { cause: error });
  }
}
