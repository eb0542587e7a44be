import type { DocumentType } from '@cinque/core';

import type { IconName } from '../ui/Icon';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  id_card: 'id-card',
  passport: 'globe-outline',
  licence: 'car',
};
