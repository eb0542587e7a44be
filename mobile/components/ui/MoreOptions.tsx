import { type ReactNode, useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MoreOptionsProps {
  /** Opens the section, so that an invalid field in it is visible. */
  hasError?: boolean;
  children: ReactNode;
}

/** Hides a form's optional fields until the user asks for them. */
export function MoreOptions({ hasError = false, children }: MoreOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        className="min-h-11 flex-row items-center justify-between"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text weight="semibold">{t('common.moreOptions')}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="foreground-muted" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}
