import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from '../../adapters/native/nativeFileSharing';
import { nativeLocalFiles } from '../../adapters/native/nativeLocalFiles';

jest.mock('expo-sharing');

function storeImage() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write('pixels');
  return nativeLocalFiles.storeImage({
    uri: file.uri,
    name: file.name,
    mimeType: 'image/jpeg',
    width: 4,
    height: 3,
  });
}

afterEach(() => {
  shareAsync.mockClear();
});

describe('a stored image', () => {
  it('is in the document directory', async () => {
    const file = new File(nativeLocalFiles.getStoredImage(await storeImage()).uri);

    expect(file.uri).toContain(Paths.document.uri);
    expect(await file.text()).toBe('pixels');
  });

  it('can be deleted twice', async () => {
    const image = nativeLocalFiles.getStoredImage(await storeImage());

    nativeLocalFiles.deleteFile(image);
    nativeLocalFiles.deleteFile(image);

    expect(new File(image.uri).exists).toBe(false);
  });
});

describe('shareFile', () => {
  const photo = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    content: { uri: 'https://cinque.test/media/1', headers: { Authorization: 'Bearer token' } },
  };

  it('shares text as a local file', async () => {
    await nativeFileSharing.shareFile({ name: 'data.json', mimeType: 'application/json', content: '{}' });

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{}');
  });

  it('leaves a file that deleteSharedFiles deletes', async () => {
    await nativeFileSharing.shareFile({ name: 'data.json', mimeType: 'application/json', content: '{}' });

    nativeFileSharing.deleteSharedFiles();

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  it('downloads a remote file with its headers', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockResolvedValueOnce(undefined);

    await nativeFileSharing.shareFile(photo);

    expect(downloadFile).toHaveBeenLastCalledWith(photo.content.uri, expect.any(File), {
      headers: photo.content.headers,
    });
  });

  it('opens no share sheet when the download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('offline'));

    await expect(nativeFileSharing.shareFile(photo)).rejects.toThrow('offline');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
