import { getDocumentAsync } from 'expo-document-picker';

import type { PdfPickerAdapter } from '../pdfPicker';

const PDF_MIME_TYPE = 'application/pdf';

export const nativePdfPicker: PdfPickerAdapter = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: PDF_MIME_TYPE } : null;
  },
};
