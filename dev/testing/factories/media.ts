import type { MediaPurpose } from '@cinque/core';
import { uploadMedia } from '@cinque/server/modules/media/uploadMedia';
import { PDFDocument } from 'pdf-lib';
import sharp, { type Sharp } from 'sharp';

import type { TestServer } from '../testServer';

/** Creates an image of one colour. The caller chooses its format and metadata. */
export function createTestImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function createTestPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Rulebook');
  return Buffer.from(await pdf.save());
}

/** Uploads `content`, by default a small valid file, and returns its unattached key. */
export async function createTestMedia(
  server: TestServer,
  user: { id: string },
  purpose: MediaPurpose,
  content?: Buffer,
): Promise<string> {
  const upload =
    content ?? (await (purpose === 'rulebook' ? createTestPdf() : createTestImage().jpeg().toBuffer()));
  const { key } = await uploadMedia(server.context, { userId: user.id, purpose, upload });
  return key;
}
