import { z } from 'zod';

import { instantSchema } from './primitives';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
/** firestore.rules repeats this limit. */
export const MAX_NICKNAME_LENGTH = 20;
const MIN_BIRTH_YEAR = 1900;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_WAIT_SECONDS = 60;

// The messages in these schemas appear beside the form's fields.

/** Japanese keyboards produce full-width digits and letters, which NFKC maps to ASCII. */
const halfWidthTextSchema = z.string().normalize('NFKC').trim();

export const emailSchema = halfWidthTextSchema
  .toLowerCase()
  .min(1, 'Enter your e-mail address')
  .max(254, 'This address is too long')
  .pipe(z.email('Enter an address like name@example.com'));

const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)
  .regex(/[A-Za-z]/, 'Include at least one letter')
  .regex(/\d/, 'Include at least one digit');

const nicknameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a nickname')
  .refine(
    (nickname) => Array.from(nickname).length <= MAX_NICKNAME_LENGTH,
    `Use at most ${MAX_NICKNAME_LENGTH} characters`,
  )
  .regex(/^\P{Cc}*$/u, 'Keep your nickname on one line');

export const codeSchema = halfWidthTextSchema
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail`);

function createBirthYearSchema(currentYear: number) {
  const message = `Enter a year from ${MIN_BIRTH_YEAR} to ${currentYear}`;
  return z
    .union([z.number(), halfWidthTextSchema], message)
    .transform(Number)
    .pipe(z.int(message).min(MIN_BIRTH_YEAR, message).max(currentYear, message));
}

/** What the registration form collects. `nowMs` bounds the birth year. */
export function createRegistrationSchema(nowMs: number) {
  return z.object({
    email: emailSchema,
    password: passwordSchema,
    nickname: nicknameSchema,
    birthYear: createBirthYearSchema(new Date(nowMs).getUTCFullYear()),
    consent: z.boolean().refine((isGiven) => isGiven, 'Agree to the terms to register'),
  });
}
export type RegistrationInput = z.input<ReturnType<typeof createRegistrationSchema>>;
export type Registration = z.output<ReturnType<typeof createRegistrationSchema>>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const registrationResponseSchema = z.object({ customToken: z.string() });
export type RegistrationResponse = z.infer<typeof registrationResponseSchema>;

export const memberUpdateSchema = z.strictObject({ nickname: nicknameSchema });
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const memberSchema = z.object({
  userId: z.string(),
  email: z.string(),
  nickname: z.string(),
  birthYear: z.number(),
  createdAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;
