import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { View } from 'react-native';

import { nativePdfPicker } from '../../adapters/native/nativePdfPicker';
import { nativePdfViewer } from '../../adapters/native/nativePdfViewer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const SOURCE = { uri: 'https://cinque.test/media/key', headers: { Authorization: 'Bearer token' } };

function renderPdfView() {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<nativePdfViewer.PdfView source={SOURCE} loadingIndicator={<View />} {...callbacks} />);
  return { ...callbacks, pdf: screen.getByTestId('pdf') };
}

describe('nativePdfPicker', () => {
  it('returns the chosen file', async () => {
    const asset = { uri: 'file:///cache/1.pdf', name: 'regolamento.pdf' };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await nativePdfPicker.pickPdf()).toEqual({ ...asset, mimeType: 'application/pdf' });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePdfPicker.pickPdf()).toBeNull();
  });
});

describe('nativePdfViewer', () => {
  it('sends the session header over a verified connection', () => {
    expect(renderPdfView().pdf.props).toMatchObject({ source: SOURCE, trustAllCerts: false });
  });

  it('clears only the PDF files from the cache', () => {
    const files = [new File(Paths.cache, 'download.pdf'), new File(Paths.cache, 'other.json')];
    files.forEach((file) => file.write('content'));

    nativePdfViewer.clearCache();

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  it('reports the first page when the file has loaded', () => {
    const { pdf, onPageChange } = renderPdfView();

    fireEvent(pdf, 'loadComplete', 4);

    expect(onPageChange).toHaveBeenCalledWith(1, 4);
  });
});
