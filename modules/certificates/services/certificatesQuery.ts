import { certificatesResponseSchema } from '@ekimae/contract/certificates';
import { millisecondsInMinute } from 'date-fns/constants';

import { createCachedQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

export function createCertificatesQuery(services: Services) {
  return createCachedQuery(services, {
    queryKey: ['certificates'],
    schema: certificatesResponseSchema,
    fetchValue: () => services.api.get('/v1/certificates', certificatesResponseSchema),
    staleTimeMs: millisecondsInMinute,
  });
}
