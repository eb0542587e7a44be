import type { PdfViewerAdapter, PdfViewProps } from '@cinque/mobile/adapters/pdfViewer';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** What the viewer page reports: the visible page, or null if the file could not be opened. */
type ViewerMessage = { pageNumber: number; pageCount: number } | null;

/** PDF.js runs in a page of the preview server, because Metro cannot bundle its module worker. */
export const fakePdfViewer: PdfViewerAdapter = { PdfView, clearCache: () => undefined };

function PdfView({ source, loadingIndicator, onPageChange, onError }: PdfViewProps): ReactNode {
  const [isLoading, setIsLoading] = useState(true);

  function openFile(viewerWindow: Window | null): void {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<ViewerMessage>) => {
      setIsLoading(false);
      if (data === null) {
        onError();
      } else {
        onPageChange(data.pageNumber, data.pageCount);
      }
    };
    viewerWindow?.postMessage(source, location.origin, [port2]);
  }

  return (
    <View style={styles.fill}>
      <iframe
        title="PDF"
        src="/preview/pdf-viewer.html"
        style={{ flex: 1, border: 0, colorScheme: 'light' }}
        onLoad={(event) => openFile(event.currentTarget.contentWindow)}
      />
      {isLoading && <View style={[StyleSheet.absoluteFill, styles.center]}>{loadingIndicator}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
