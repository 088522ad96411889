import { memberSchema } from '@ekimae/contract/member';
import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

/** Who is signed in. Screens read this, so they need neither Firebase nor a connection to render. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  version: 1,
  schema: z.object({ member: memberSchema.nullable() }),
  initialState: { member: null },
});
