import type { TextSharingAdapter } from '@cinque/mobile/adapters/textSharing';
import { Button } from '@cinque/mobile/components/ui/Button';
import { Card } from '@cinque/mobile/components/ui/Card';
import { Text } from '@cinque/mobile/components/ui/Text';

import { showSystemSheet } from '../systemLayers';

export const fakeTextSharing: TextSharingAdapter = {
  async shareText(text) {
    await showSystemSheet<void>('Share', (onClose) => (
      <>
        <Card>
          <Text selectable>{text}</Text>
        </Card>
        <Button
          variant="inverse"
          icon="copy-outline"
          label="Copy"
          onPress={() => void navigator.clipboard.writeText(text).then(onClose)}
        />
      </>
    ));
  },
};
