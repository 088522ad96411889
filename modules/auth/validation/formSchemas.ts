import { codeSchema, emailSchema } from '@ekimae/contract/member';
import { z } from 'zod';

/** Not the rule for new passwords: one that was set by a reset may not meet it. */
const currentPasswordSchema = z.string().min(1, 'Enter your password');

export const signInFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.infer<typeof signInFormSchema>;

export const passwordResetFormSchema = z.object({ email: emailSchema });
export const codeFormSchema = z.object({ code: codeSchema });
export const deletionFormSchema = z.object({ password: currentPasswordSchema });
