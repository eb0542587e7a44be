import { languageSchema, legalDocumentNameSchema, type ServiceInfo, SOCIAL_PROVIDERS } from '@cinque/core';
import type { Router } from 'express';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { getLegalDocument } from './legalDocuments';

const legalParamsSchema = z.object({ name: legalDocumentNameSchema });
const legalQuerySchema = z.object({ language: languageSchema.default('en') });

export function addServiceInfoPublicRoutes(
  router: Router,
  { config, identityVerifier }: ServiceContext,
): void {
  router.get('/service-info', (_request, response) => {
    const serviceInfo: ServiceInfo = {
      supportEmail: config.SUPPORT_EMAIL,
      socialProviders: SOCIAL_PROVIDERS.filter((provider) => identityVerifier[provider] !== undefined),
    };
    response.json(serviceInfo);
  });

  router.get('/legal/:name', (request, response) => {
    const { name } = legalParamsSchema.parse(request.params);
    response.json(getLegalDocument(config, name, legalQuerySchema.parse(request.query).language));
  });
}
