export const galleries = {
  title: 'Gallery',
  add: 'Add photos',
  emptyTitle: 'No photos yet',
  emptyHint: 'The line-up, the winning goal, the pizza afterwards: keep them all here.',
  emptyViewerHint: 'Photos that the players add will appear here.',
  photoBy: 'Photo by {{name}}',
  notSent: 'Not sent',
  retryPhoto: 'Send this photo again',
  uploadsFailed_one: "1 photo wasn't sent. {{reason}}",
  uploadsFailed_other: "{{count}} photos weren't sent. {{reason}}",
  discard: 'Discard',
  delete: 'Delete photo',
  deleteTitle: 'Delete this photo?',
  deleteMessage: "It disappears from the gallery for everyone. This can't be undone.",
};

export const galleryErrors = {
  GALLERY_PARTICIPANTS_ONLY: 'Only participants can add photos.',
  PHOTO_NOT_FOUND: 'This photo was deleted.',
  PHOTO_NOT_DELETABLE: 'Only the organizer or whoever added a photo can delete it.',
};
