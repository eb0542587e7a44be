import type { LocalFile } from '@cinque/mobile/adapters/localFiles';
import type { PdfPickerAdapter } from '@cinque/mobile/adapters/pdfPicker';
import { ListCard } from '@cinque/mobile/components/ui/Card';
import { IconTile } from '@cinque/mobile/components/ui/IconTile';
import { ListRow } from '@cinque/mobile/components/ui/ListRow';

import { showSystemSheet } from '../systemLayers';

const FILES = [
  { name: 'regolamento.pdf', description: '4 pages', uri: '/preview/rulebook.pdf' },
  {
    name: 'notes.pdf',
    description: 'A text file with the wrong extension',
    uri: 'data:text/plain,Bring the bibs',
  },
];

export const fakePdfPicker: PdfPickerAdapter = {
  pickPdf: () =>
    showSystemSheet<LocalFile>('Files', (onClose) => (
      <ListCard>
        {FILES.map(({ name, description, uri }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            leading={<IconTile icon="document-text" tone="neutral" />}
            onPress={() => onClose({ name, uri, mimeType: 'application/pdf' })}
          />
        ))}
      </ListCard>
    )),
};
