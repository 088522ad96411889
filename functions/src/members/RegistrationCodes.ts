import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@ekimae/contract/member';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { BackendContext } from '../context';
import { HttpError } from '../http/HttpError';
import { type Decision, updateOptimistically } from '../storage/updateOptimistically';

const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 10;

interface CodeDocument {
  version: 1;
  codeHash: string;
  issuedAtMs: number;
  isUsed: boolean;
  /** Wrong tries at this code. */
  failureCount: number;
  /** Wrong tries at any code of this address. */
  failureTimesMs: number[];
  /** For the TTL policy. */
  expiresAt: Date;
}

const REFUSALS = {
  code_incorrect: [400, 'The code does not match.'],
  code_expired: [400, `No code was sent to this address in ${CODE_LIFETIME_MINUTES} minutes.`],
  code_used: [409, 'The code has already been used.'],
  code_locked: [429, `The code was locked after ${MAX_FAILURES_PER_CODE} wrong tries.`],
  address_locked: [429, `The address had ${MAX_FAILURES_PER_DAY} wrong tries in 24 hours.`],
} as const;
type RefusalCode = keyof typeof REFUSALS;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** The current code of each address. Addresses and codes are stored only as keyed hashes. */
export class RegistrationCodes {
  constructor(
    private readonly context: Pick<BackendContext, 'firestore' | 'clock'>,
    private readonly hashKey: string,
  ) {}

  /** Answers 429 while no code of `email` could be accepted. */
  async assertUnlocked(email: string): Promise<void> {
    const snapshot = await this.getReference(email).get();
    const document = snapshot.data() as CodeDocument | undefined;
    if (document && isAddressLocked(document, this.context.clock.getNowMs())) {
      throw createRefusal('address_locked');
    }
  }

  /** Replaces the address's previous code, and keeps its wrong tries. */
  async store(email: string, code: string): Promise<void> {
    const nowMs = this.context.clock.getNowMs();
    await updateOptimistically<CodeDocument, void>(this.getReference(email), (current) => ({
      data: {
        version: 1,
        codeHash: this.computeHash(email, code),
        issuedAtMs: nowMs,
        isUsed: false,
        failureCount: 0,
        failureTimesMs: current ? listRecentFailures(current, nowMs) : [],
        expiresAt: new Date(nowMs + 2 * millisecondsInDay),
      },
      result: undefined,
    }));
  }

  /** Marks a correct code as used. The verdict is revealed only after its try has been counted. */
  async consume(email: string, code: string): Promise<void> {
    const codeHash = this.computeHash(email, code);
    const refusalCode = await updateOptimistically<CodeDocument, RefusalCode | null>(
      this.getReference(email),
      (current) => checkCode(current, codeHash, this.context.clock.getNowMs()),
    );
    if (refusalCode) throw createRefusal(refusalCode);
  }

  /** Makes a consumed code valid again, after the registration that it was for has failed. */
  async release(email: string): Promise<void> {
    await this.getReference(email).update({ isUsed: false });
  }

  private getReference(email: string) {
    return this.context.firestore.collection('registrationCodes').doc(this.computeHash(email));
  }

  private computeHash(...values: string[]): string {
    return createHmac('sha256', this.hashKey).update(values.join('\n')).digest('hex');
  }
}

function checkCode(
  document: CodeDocument | undefined,
  codeHash: string,
  nowMs: number,
): Decision<CodeDocument, RefusalCode | null> {
  if (!document) return { result: 'code_expired' };
  if (isAddressLocked(document, nowMs)) return { result: 'address_locked' };
  if (document.failureCount >= MAX_FAILURES_PER_CODE) return { result: 'code_locked' };
  if (nowMs >= document.issuedAtMs + CODE_LIFETIME_MINUTES * millisecondsInMinute) {
    return { result: 'code_expired' };
  }
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(document.codeHash))) {
    const failureCount = document.failureCount + 1;
    const failureTimesMs = [...document.failureTimesMs, nowMs];
    return { data: { ...document, failureCount, failureTimesMs }, result: 'code_incorrect' };
  }
  if (document.isUsed) return { result: 'code_used' };
  return { data: { ...document, isUsed: true }, result: null };
}

function listRecentFailures(document: CodeDocument, nowMs: number): number[] {
  return document.failureTimesMs.filter((timeMs) => timeMs > nowMs - millisecondsInDay);
}

function isAddressLocked(document: CodeDocument, nowMs: number): boolean {
  return listRecentFailures(document, nowMs).length >= MAX_FAILURES_PER_DAY;
}

function createRefusal(code: RefusalCode): HttpError {
  const [status, message] = REFUSALS[code];
  return new HttpError(status, code, message);
}
