export const media = {
  source: { camera: 'Take a photo', library: 'Choose from library' },
  deniedTitle: { camera: 'Camera access is off', library: 'Photo access is off' },
  deniedHint: {
    camera: 'Turn on the camera for Cinque in Settings to take a photo.',
    library: 'Turn on photos for Cinque in Settings. Only the ones you pick are sent.',
  },
  pickFailed: "Couldn't open that picture. Try another one.",
  uploading: 'Uploading',
  percent: '{{percent}}%',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  share: 'Share',
  shareFailed: "Couldn't share this photo. Check your connection.",
  viewer: 'Photo viewer',
  previous: 'Previous photo',
  next: 'Next photo',
  position: '{{position}} of {{count}}',
  positionOfMore: '{{position}} of {{count}}+',
};

export const mediaErrors = {
  FILE_TOO_LARGE: 'This file is larger than {{maxMegabytes}} MB.',
  IMAGE_TOO_LARGE: 'This picture is larger than {{maxMegapixels}} megapixels.',
  STORAGE_QUOTA_EXCEEDED:
    'Your uploads have reached {{maxGigabytes}} GB. Delete some of your photos to add more.',
  FILE_NOT_IMAGE: 'Only JPEG and PNG pictures can be sent.',
  FILE_NOT_PDF: "This file isn't a PDF.",
  FILE_CORRUPT: 'This file is damaged or incomplete. Try another copy.',
  MEDIA_NOT_FOUND: 'This file is no longer available.',
  MEDIA_NOT_ATTACHABLE: 'The upload has expired. Add the picture or file again.',
  MEDIA_LINK_INVALID: 'This link has expired. Open the file again.',
};
