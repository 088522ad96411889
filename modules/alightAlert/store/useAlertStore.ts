import { createPersistedStore } from '@/store/createPersistedStore';

import { isAlertActive } from '../services/alertReducer';
import { type AlightAlert, storedAlertSchema } from '../validation/alertSchema';

export const useAlertStore = createPersistedStore({
  name: 'alightAlert',
  version: 1,
  schema: storedAlertSchema,
  initialState: storedAlertSchema.parse({}),
});

export function useActiveAlert(): AlightAlert | null {
  return useAlertStore(({ alert }) => (isAlertActive(alert) ? alert : null));
}
