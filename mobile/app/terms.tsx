import type { ReactNode } from 'react';

import { LegalScreen } from '../components/legal/LegalScreen';

export default function TermsScreen(): ReactNode {
  return <LegalScreen name="terms" />;
}
