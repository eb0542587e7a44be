import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

interface ErrorTextProps {
  message: string;
  /** The name of the invalid field, which is announced before `message`. */
  label?: string;
  className?: string;
}

/** An error beside its control. A screen reader announces it. */
export function ErrorText({ message, label, className }: ErrorTextProps): ReactNode {
  useAnnouncement(label ? `${label}: ${message}` : message);
  return (
    <Text role="alert" variant="meta" color="danger-text" className={className}>
      {message}
    </Text>
  );
}
