export const PROJECT_ID = 'demo-ekimae';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { functions: 5001, auth: 9099, firestore: 8080 };
/** The Auth emulator accepts any API key. */
export const EMULATOR_API_KEY = 'demo-api-key';
export const CONTROL_PORT = 5002;
export const SMTP_PORT = 2525;
export const METRO_PORT = 8081;
