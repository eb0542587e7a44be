import type { MediaLink, SaveDocumentsRequest } from '@cinque/core';
import { saveDocuments } from '@cinque/server/modules/documents/documentService';

import type { TestServer } from '../testServer';
import { createTestMedia } from './media';
import type { TestUser } from './users';

/** Builds a valid body for `PUT /me/documents`, with an image that `user` has uploaded. */
export async function buildDocumentsRequest(
  server: TestServer,
  user: { id: string },
  overrides: Partial<SaveDocumentsRequest> = {},
): Promise<SaveDocumentsRequest> {
  return {
    documentType: 'id_card',
    documentNumber: 'CA48213KX',
    taxCode: 'RSSMRA85T10A562S',
    imageKey: overrides.imageKey ?? (await createTestMedia(server, user, 'document')),
    ...overrides,
  };
}

export async function createTestDocuments(
  server: TestServer,
  user: { id: string },
  overrides: Partial<SaveDocumentsRequest> = {},
): Promise<SaveDocumentsRequest> {
  const request = await buildDocumentsRequest(server, user, overrides);
  await saveDocuments(server.context, { ...request, userId: user.id });
  return request;
}

/** Returns the path and query of a signed link to `imageKey`, as issued to `user`. */
export async function fetchImagePath(user: TestUser, imageKey: string): Promise<string> {
  const { data: link } = await user.api.get<MediaLink>(`/media/${imageKey}/link`);
  const { pathname, search } = new URL(link.url);
  return pathname + search;
}
