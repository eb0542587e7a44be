import type { ImagePurpose } from '@cinque/core';
import type { ReactNode } from 'react';

import type { Upload } from '../../hooks/media/useUpload';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Touchable } from '../ui/Touchable';
import { ImageSourceSheet } from './ImageSourceSheet';

interface PictureButtonProps {
  /** Read by screen readers, and the title of the sheet. */
  label: string;
  purpose: ImagePurpose;
  upload: Upload;
  hasPicture: boolean;
  onRemove: () => void;
  className?: string;
  children: ReactNode;
}

/** Adds, replaces or removes the one picture of a form. */
export function PictureButton({
  label,
  purpose,
  upload,
  hasPicture,
  onRemove,
  className,
  children,
}: PictureButtonProps): ReactNode {
  const sourceSheet = useDisclosure();

  function removePicture(): void {
    upload.resetUpload();
    onRemove();
  }

  return (
    <>
      <Touchable aria-label={label} className={className} onPress={sourceSheet.open}>
        {children}
      </Touchable>
      <ImageSourceSheet
        {...sourceSheet.props}
        title={label}
        purpose={purpose}
        onPicked={upload.startUpload}
        onRemove={hasPicture ? removePicture : undefined}
      />
    </>
  );
}
