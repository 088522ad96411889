export interface BackendConfig {
  /** A nodemailer connection URL. Secret. */
  smtpUrl?: string;
  /** The sender of registration mail. */
  mailFrom?: string;
  /** The HMAC key of registration codes. Secret. */
  codeHashKey?: string;
  /** The base URL of a gorush relay. */
  pushRelayUrl?: string;
  /** The relay's bearer token, where it requires one. */
  pushRelayToken?: string;
  /** The iOS bundle identifier, which the relay needs as the APNs topic. */
  pushIosTopic?: string;
}

export const RIDER_API_SECRETS = ['SMTP_URL', 'CODE_HASH_KEY'];

export function readConfig(environment: Record<string, string | undefined>): BackendConfig {
  return {
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    codeHashKey: environment.CODE_HASH_KEY,
    pushRelayUrl: environment.PUSH_RELAY_URL,
    pushRelayToken: environment.PUSH_RELAY_TOKEN,
    pushIosTopic: environment.PUSH_IOS_TOPIC,
  };
}
