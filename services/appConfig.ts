import { z } from 'zod';

const requiredSetting = (variableName: string) => z.string(variableName).min(1, variableName);

const appConfigSchema = z.object({
  riderApiUrl: requiredSetting('RIDER_API_URL'),
  firebaseApiKey: requiredSetting('FIREBASE_API_KEY'),
  firebaseProjectId: requiredSetting('FIREBASE_PROJECT_ID'),
  authEmulatorUrl: z.string().optional(),
  hasGoogleMapsKey: z.record(z.string(), z.boolean()).default({}),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** Reads the `extra` object of the Expo config. Throws with the name of each missing variable. */
export function parseAppConfig(extra: unknown): AppConfig {
  const result = appConfigSchema.safeParse(extra ?? {});
  if (result.success) return result.data;
  const variableNames = result.error.issues.map((issue) => issue.message).join(', ');
  throw new Error(`Missing configuration: ${variableNames}. Set them in .env and rebuild.`);
}
