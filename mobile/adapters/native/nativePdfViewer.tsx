import { Paths } from 'expo-file-system';
import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewerAdapter, PdfViewProps } from '../pdfViewer';

const FIT_WIDTH = 0;

export const nativePdfViewer: PdfViewerAdapter = {
  PdfView,
  clearCache() {
    // react-native-pdf writes each download to the root of the cache directory.
    for (const entry of Paths.cache.list()) {
      if (entry.name.endsWith('.pdf')) {
        entry.delete();
      }
    }
  },
};

function PdfView({ source, loadingIndicator, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      // The content of a media key never changes, so the cached copy stays valid and opens offline.
      source={{ ...source, cache: true }}
      // The library's default skips certificate checks on iOS and throws on Android.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      renderActivityIndicator={() => loadingIndicator}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}
