import { REGION } from '@/functions/src/region';

import { CONTROL_PORT, EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';

/** The addresses of the local backend, as seen by a client that reaches it at `host`. */
export function getLocalUrls(host = LOOPBACK_HOST) {
  const functionsUrl = `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${REGION}`;
  return {
    riderApiUrl: `${functionsUrl}/riderApi`,
    operatorApiUrl: `${functionsUrl}/operatorApi`,
    authEmulatorUrl: `http://${host}:${EMULATOR_PORTS.auth}`,
    controlUrl: `http://${host}:${CONTROL_PORT}`,
  };
}
