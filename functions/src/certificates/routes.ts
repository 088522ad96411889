import {
  CERTIFICATE_HISTORY_DAY_COUNT,
  type CertificatesResponse,
} from '@ekimae/contract/certificates';
import { dateSchema } from '@ekimae/contract/primitives';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { Backend } from '../backend';
import { drawCertificate, renderPng } from './certificateImage';
import { certificateSection, getCertificateId, type StoredCertificate } from './contentSection';
import { getFirstCertificateDate, getTimeBandId, listOpenBands } from './timeBands';
import { CACHE_CONTROL } from '../http/cacheControl';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/request';

const MAX_CACHED_IMAGE_COUNT = 200;

const imageParamsSchema = z.object({ lineId: z.string(), date: dateSchema, timeBand: z.string() });

function getImageUrl({ lineId, date, timeBand, delayMin, issuedAt }: StoredCertificate): string {
  const path = [lineId, date, timeBand].map(encodeURIComponent).join('/');
  return `/v1/certificates/${path}?revision=${Date.parse(issuedAt)}-${delayMin}`;
}

export function createCertificateRoutes(backend: Backend): FeatureRoutes {
  const pngsBySvg = new LRUCache<string, Buffer>({
    max: MAX_CACHED_IMAGE_COUNT,
    fetchMethod: renderPng,
    ignoreFetchAbort: true,
  });
  const rider = Router();

  rider.get('/v1/certificates', async (_request, response) => {
    const release = await backend.releases.getActive();
    const certificates = await backend.content.getItems(certificateSection);
    const firstDate = getFirstCertificateDate(release);
    const body: CertificatesResponse = {
      date: release.serviceDate,
      timeBands: release.settings.certificateTimeBands.map(getTimeBandId),
      openBands: listOpenBands(backend.clock.getNowMs(), release),
      certificates: [...certificates.values()]
        .filter(({ date }) => date >= firstDate)
        .map((certificate) => ({ ...certificate, imageUrl: getImageUrl(certificate) })),
    };
    response.set('Cache-Control', CACHE_CONTROL.revalidate).json(body);
  });

  rider.get('/v1/certificates/:lineId/:date/:timeBand', async (request, response) => {
    const params = parseInput(imageParamsSchema, request.params);
    const release = await backend.releases.getActive();
    if (params.date < getFirstCertificateDate(release)) {
      const message = `date ${params.date} is more than ${CERTIFICATE_HISTORY_DAY_COUNT} days ago.`;
      throw new HttpError(410, 'date_out_of_range', message);
    }
    const id = getCertificateId(params);
    const certificate = (await backend.content.getItems(certificateSection)).get(id);
    if (!certificate)
      throw new HttpError(404, 'no_certificate', `There is no certificate "${id}".`);
    const png = await pngsBySvg.forceFetch(drawCertificate(certificate, release));
    response.type('png').set('Cache-Control', CACHE_CONTROL.revalidate).send(png);
  });

  return { rider };
}
