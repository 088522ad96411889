import { DEVICE_SECRET_BYTE_COUNT, DEVICE_SECRET_HEADER } from '@ekimae/contract/push';
import { getRandomValues } from 'expo-crypto';
import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

const deviceSecretStore = createPersistedStore<{ secret: string | null }>({
  name: 'deviceSecret',
  version: 1,
  schema: z.object({
    secret: z
      .hex()
      .length(DEVICE_SECRET_BYTE_COUNT * 2)
      .nullable(),
  }),
  initialState: { secret: null },
});

/** The headers that identify this installation. The first call generates its secret. */
export function getDeviceHeaders(): Record<string, string> {
  return { [DEVICE_SECRET_HEADER]: deviceSecretStore.getState().secret ?? createSecret() };
}

function createSecret(): string {
  const bytes = getRandomValues(new Uint8Array(DEVICE_SECRET_BYTE_COUNT));
  const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  deviceSecretStore.setState({ secret });
  return secret;
}
