import type { ComponentType, ReactElement } from 'react';

export interface PdfViewProps {
  source: { uri: string; headers: Record<string, string> };
  /** Shown while the file downloads. */
  loadingIndicator: ReactElement;
  /** `pageNumber` counts from 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface PdfViewerAdapter {
  /** Fills its parent with the scrolling pages. */
  PdfView: ComponentType<PdfViewProps>;
  /** Deletes the downloaded files. */
  clearCache: () => void;
}
