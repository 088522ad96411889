import { randomUUID } from 'node:crypto';

import { type Registration, RESEND_WAIT_SECONDS } from '@ekimae/contract/member';
import { secondsInDay, secondsInHour } from 'date-fns/constants';

import type { BackendContext } from '../context';
import { composeCodeMail, composeSignInReminder, sendMail } from './mail';
import { createMemberRecord, findMember } from './memberRecords';
import { generateCode, RegistrationCodes } from './RegistrationCodes';
import { HttpError } from '../http/HttpError';
import { RateLimiter } from '../rateLimit/RateLimiter';

const RESEND_WAIT = {
  name: 'resends per address',
  maxCount: 1,
  windowSeconds: RESEND_WAIT_SECONDS,
  errorCode: 'resend_too_soon',
};
const MAILS_PER_ADDRESS = { name: 'mails per address', maxCount: 8, windowSeconds: secondsInDay };
// Mobile carriers put many riders behind one IPv4 address.
const MAILS_PER_CLIENT = { name: 'mails per client', maxCount: 30, windowSeconds: secondsInHour };
const TRIES_PER_CLIENT = { name: 'tries per client', maxCount: 100, windowSeconds: secondsInHour };

export class RegistrationService {
  constructor(private readonly context: BackendContext) {}

  /** Step one. The caller cannot tell from the outcome whether `email` is registered. */
  async sendCode(email: string, clientAddress: string): Promise<void> {
    const settings = this.getSettings();
    const codes = new RegistrationCodes(this.context, settings.codeHashKey);
    await new RateLimiter(this.context, MAILS_PER_CLIENT).consume(clientAddress);
    await codes.assertUnlocked(email);

    const charges = [await new RateLimiter(this.context, RESEND_WAIT).consume(email)];
    try {
      charges.push(await new RateLimiter(this.context, MAILS_PER_ADDRESS).consume(email));
      const account = await this.findAccount(email);
      if (account?.isRegistered) {
        await sendMail(settings, email, composeSignInReminder(account.nickname));
        // A code that cannot be typed makes step two answer as it does for any other address.
        await codes.store(email, randomUUID());
      } else {
        const code = generateCode();
        await sendMail(settings, email, composeCodeMail(code));
        await codes.store(email, code);
      }
    } catch (error) {
      await Promise.all(charges.map((charge) => charge.refund()));
      throw error;
    }
  }

  /** Step two. Returns the new member's custom token. */
  async register(registration: Registration, code: string, clientAddress: string): Promise<string> {
    const codes = new RegistrationCodes(this.context, this.getSettings().codeHashKey);
    await new RateLimiter(this.context, TRIES_PER_CLIENT).consume(clientAddress);
    await codes.consume(registration.email, code);

    const userId = await this.createAccount(registration).catch(async (error: unknown) => {
      await codes.release(registration.email);
      throw error;
    });
    return this.context.auth.createCustomToken(userId);
  }

  /**
   * The member record is written last. If the process dies before that, what remains is a user
   * without access, which the next registration of the address replaces.
   */
  private async createAccount({ email, password, nickname, birthYear }: Registration) {
    const { auth } = this.context;
    const account = await this.findAccount(email);
    if (account?.isRegistered) {
      throw new HttpError(409, 'already_registered', 'The address already has an account.');
    }
    // A new user id, so that tokens held by whoever created the old user grant nothing.
    if (account) await auth.deleteUser(account.userId);

    const { uid: userId } = await auth.createUser({ email, password, emailVerified: true });
    try {
      await createMemberRecord(this.context, { userId, email, nickname, birthYear });
    } catch (error) {
      await auth.deleteUser(userId);
      throw error;
    }
    return userId;
  }

  /** `isRegistered` is false for a user that was created through the public Auth API. */
  private async findAccount(email: string) {
    const [user] = (await this.context.auth.getUsers([{ email }])).users;
    if (!user) return null;
    const member = await findMember(this.context.firestore, user.uid);
    const isRegistered = member !== null || user.customClaims?.operator === true;
    return { userId: user.uid, isRegistered, nickname: member?.nickname };
  }

  private getSettings() {
    const { smtpUrl, mailFrom, codeHashKey } = this.context.config;
    if (smtpUrl && mailFrom && codeHashKey) return { smtpUrl, mailFrom, codeHashKey };
    const message = 'Registration needs SMTP_URL, MAIL_FROM and CODE_HASH_KEY to be set.';
    throw new HttpError(503, 'mail_unavailable', message);
  }
}
