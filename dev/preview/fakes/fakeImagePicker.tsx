import { IMAGE_ENCODINGS, type ImagePurpose } from '@cinque/core';
import type { ImagePickerAdapter } from '@cinque/mobile/adapters/imagePicker';
import type { LocalImage } from '@cinque/mobile/adapters/localFiles';
import { Button } from '@cinque/mobile/components/ui/Button';
import { Icon } from '@cinque/mobile/components/ui/Icon';
import { type ReactNode, useState } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { DEMO_PICTURES, type DemoPicture } from '../../pictures/demoPictures';
import { requestPermission } from '../permissions';
import { showSystemSheet } from '../systemLayers';

const CAMERA_PICTURES: Record<ImagePurpose, DemoPicture> = {
  profile_photo: DEMO_PICTURES.portrait,
  crest: DEMO_PICTURES.crest,
  gallery_photo: DEMO_PICTURES.teamPhoto,
  chat_image: DEMO_PICTURES.ball,
  document: DEMO_PICTURES.identityCard,
};

export const fakeImagePicker: ImagePickerAdapter = {
  requestPermission: (source) => requestPermission(source === 'camera' ? 'camera' : 'photos'),

  async pickImages(source, purpose, selectionLimit) {
    const pictures = await (source === 'camera'
      ? showSystemSheet<DemoPicture[]>('Camera', (onClose) => (
          <Camera picture={CAMERA_PICTURES[purpose]} onPick={onClose} />
        ))
      : showSystemSheet<DemoPicture[]>('Photos', (onClose) => (
          <Library selectionLimit={selectionLimit} onPick={onClose} />
        )));
    return Promise.all((pictures ?? []).map((picture) => rasterizePicture(picture, purpose)));
  },

  // A browser neither interrupts a pick nor writes its images to disk.
  recoverImages: () => Promise.resolve([]),
  clearCache: () => undefined,
};

interface PickerProps {
  onPick: (pictures: DemoPicture[]) => void;
}

function Camera({ picture, onPick }: PickerProps & { picture: DemoPicture }): ReactNode {
  return (
    <>
      <Image source={{ uri: getSvgUrl(picture) }} style={styles.viewfinder} />
      <Button variant="inverse" icon="camera" label="Use photo" onPress={() => onPick([picture])} />
    </>
  );
}

function Library({ selectionLimit, onPick }: PickerProps & { selectionLimit: number }): ReactNode {
  const [selection, setSelection] = useState<DemoPicture[]>([]);

  function selectPicture(picture: DemoPicture): void {
    if (selectionLimit === 1) {
      onPick([picture]);
    } else if (selection.includes(picture)) {
      setSelection(selection.filter((selectedPicture) => selectedPicture !== picture));
    } else {
      setSelection([...selection, picture].slice(0, selectionLimit));
    }
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.grid}>
        {Object.values(DEMO_PICTURES).map((picture) => (
          <Pressable
            key={picture.title}
            role="button"
            aria-label={picture.title}
            style={styles.cell}
            onPress={() => selectPicture(picture)}
          >
            <Image source={{ uri: getSvgUrl(picture) }} style={styles.thumbnail} />
            {selection.includes(picture) && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" size={26} color="on-dark" />
              </View>
            )}
          </Pressable>
        ))}
      </ScrollView>
      {selectionLimit > 1 && (
        <Button
          variant="inverse"
          label="Add"
          isDisabled={selection.length === 0}
          onPress={() => onPick(selection)}
        />
      )}
    </>
  );
}

function getSvgUrl(picture: DemoPicture): string {
  return `data:image/svg+xml;base64,${btoa(picture.drawSvg())}`;
}

async function rasterizePicture(picture: DemoPicture, purpose: ImagePurpose): Promise<LocalImage> {
  const image = Object.assign(document.createElement('img'), { src: getSvgUrl(picture) });
  await image.decode();
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0);

  const { format } = IMAGE_ENCODINGS[purpose];
  const mimeType = `image/${format}`;
  return {
    uri: canvas.toDataURL(mimeType, 0.85),
    name: `${crypto.randomUUID()}.${format}`,
    mimeType,
    width,
    height,
  };
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 4 / 3, borderRadius: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', aspectRatio: 1, padding: 2 },
  thumbnail: { flex: 1, borderRadius: 8 },
  checkmark: { position: 'absolute', right: 6, bottom: 6 },
});
