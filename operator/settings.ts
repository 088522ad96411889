import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const requiredSchema = z.string('is not set');
const urlSchema = requiredSchema.pipe(z.url({ protocol: /^https?$/, error: 'is not an HTTP URL' }));

const environmentSchema = z.object({
  EKIMAE_OPERATOR_API_URL: urlSchema.describe('The URL of the operatorApi function'),
  EKIMAE_FIREBASE_API_KEY: requiredSchema.describe("The Firebase project's web API key"),
  EKIMAE_OPERATOR_EMAIL: requiredSchema.describe('A staff account with the operator role'),
  EKIMAE_OPERATOR_PASSWORD: requiredSchema.describe("That account's password"),
  EKIMAE_AUTH_EMULATOR_URL: urlSchema.optional().describe('Optional: sign in to an Auth emulator'),
});

export type CliSettings = z.infer<typeof environmentSchema>;

export const SETTINGS_HELP = [
  '\nEnvironment:',
  ...Object.entries(environmentSchema.shape).map(
    ([name, schema]) => `  ${name.padEnd(26)}${schema.description}`,
  ),
].join('\n');

export function readSettings(environment: Environment): CliSettings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`${problems.join('; ')}. --help describes the environment variables.`);
}
