import type { ReactNode } from 'react';

import { LegalScreen } from '../components/legal/LegalScreen';

export default function PrivacyScreen(): ReactNode {
  return <LegalScreen name="privacy" />;
}
