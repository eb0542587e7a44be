import type { LocalFile } from './localFiles';

export interface PdfPickerAdapter {
  /** Resolves with a copy of the chosen PDF, which the caller deletes, or with null if the user cancels. */
  pickPdf: () => Promise<LocalFile | null>;
}
