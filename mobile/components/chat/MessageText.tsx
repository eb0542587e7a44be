import { Fragment, type ReactNode } from 'react';

import { useOpenLink } from '../../hooks/useOpenLink';
import { findLinks } from '../../utils/links';
import { Text } from '../ui/Text';

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  /** A link takes the touch from its bubble, so it handles the long press too. */
  onLongPress: () => void;
}

/** A link has no role, because the bubble is one control to a screen reader. Its menu lists the links. */
export function MessageText({ text, isOwn, onLongPress }: MessageTextProps): ReactNode {
  const openLink = useOpenLink();
  const links = findLinks(text);

  return (
    <Text color={isOwn ? 'on-dark' : 'foreground'} className="px-3 py-2">
      {links.map((link, index) => (
        <Fragment key={link.start}>
          {text.slice(links[index - 1]?.end, link.start)}
          <Text
            color={isOwn ? 'on-dark' : 'accent-text'}
            className="underline"
            onPress={() => openLink(link.href)}
            onLongPress={onLongPress}
          >
            {link.value}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </Text>
  );
}
