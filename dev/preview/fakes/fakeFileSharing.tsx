import type { FileSharingAdapter } from '@cinque/mobile/adapters/fileSharing';
import { Button } from '@cinque/mobile/components/ui/Button';
import { Card } from '@cinque/mobile/components/ui/Card';
import { Text } from '@cinque/mobile/components/ui/Text';
import { Image } from 'react-native';

import { showSystemSheet } from '../systemLayers';

const sharedFileUrls: string[] = [];

export const fakeFileSharing: FileSharingAdapter = {
  async shareFile({ name, mimeType, content }) {
    const blob =
      typeof content === 'string' ? new Blob([content], { type: mimeType }) : await downloadFile(content);
    const url = URL.createObjectURL(blob);
    sharedFileUrls.push(url);

    await showSystemSheet<void>('Share', (onClose) => (
      <>
        <Card style={{ gap: 8 }}>
          <Text weight="semibold">{name}</Text>
          {typeof content === 'string' ? (
            <Text variant="caption" numberOfLines={12}>
              {content}
            </Text>
          ) : (
            <Image source={{ uri: url }} style={{ height: 180, borderRadius: 12 }} />
          )}
        </Card>
        <Button
          variant="inverse"
          icon="download-outline"
          label="Save"
          onPress={() => {
            Object.assign(document.createElement('a'), { href: url, download: name }).click();
            onClose();
          }}
        />
      </>
    ));
  },
  deleteSharedFiles: () => sharedFileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};

async function downloadFile({ uri, headers }: { uri: string; headers: HeadersInit }): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`download of ${uri} failed with status ${response.status}`);
  }
  return response.blob();
}
